import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../src/theme';

/** Fills its parent with a soft radial light, behind a figure or a numeral. */
export function Glow({
  color = 'primary',
  opacity = 0.14,
}: {
  color?: ColorName;
  opacity?: number;
}): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
