import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../../src/theme';
import { getLineHeightStyle, useFontStyle } from './Text';

const UNIT_SIZE_RATIO = 0.6;

interface NumeralProps extends TextProps {
  size?: number;
  color?: ColorName;
  /** Set smaller after the figure, as a word would crowd it. */
  unit?: string;
}

/** A large figure in the condensed typeface. It starts large, so it scales less than body text. */
export function Numeral({
  size = 26,
  color = 'text',
  unit,
  children,
  style,
  ...textProps
}: NumeralProps): ReactNode {
  const unitFontStyle = useFontStyle(600);
  const sizeStyle = {
    fontSize: size,
    color: colors[color],
    ...getLineHeightStyle(Math.round(size * 1.15), textProps),
  };
  return (
    <Text maxFontSizeMultiplier={1.4} {...textProps} style={[styles.numeral, sizeStyle, style]}>
      {children}
      {unit !== undefined && (
        <Text
          style={[unitFontStyle, { fontSize: Math.round(size * UNIT_SIZE_RATIO) }]}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  numeral: { fontFamily: fonts.numeral, fontVariant: ['tabular-nums'] },
});
