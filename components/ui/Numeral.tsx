import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../../src/theme';
import { getLineHeightStyle } from './Text';

interface NumeralProps extends TextProps {
  size?: number;
  color?: ColorName;
}

/** A large figure in the condensed typeface. It starts large, so it scales less than body text. */
export function Numeral({
  size = 26,
  color = 'text',
  style,
  ...textProps
}: NumeralProps): ReactNode {
  const sizeStyle = {
    fontSize: size,
    color: colors[color],
    ...getLineHeightStyle(Math.round(size * 1.15), textProps),
  };
  return (
    <Text maxFontSizeMultiplier={1.4} {...textProps} style={[styles.numeral, sizeStyle, style]} />
  );
}

const styles = StyleSheet.create({
  numeral: { fontFamily: fonts.numeral, fontVariant: ['tabular-nums'] },
});
