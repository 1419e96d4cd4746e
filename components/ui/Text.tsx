import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, fonts, typography, type ColorName } from '../../src/theme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

/** Inter has no Chinese glyphs, and a fallback font would lose the weight. */
export function useFontStyle(weight: 400 | 600 | 700): TextStyle {
  return useLanguage() === 'zh' ? { fontWeight: weight } : { fontFamily: fonts[weight] };
}

/** On iOS, text with a fixed line height that shrinks to fit can collapse to 4 pt. */
export function getLineHeightStyle(
  lineHeight: number,
  { adjustsFontSizeToFit }: NativeTextProps,
): TextStyle {
  return adjustsFontSizeToFit ? {} : { lineHeight };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { fontSize, lineHeight, weight } = typography[variant];
  const fontStyle = useFontStyle(weight);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        fontStyle,
        { fontSize, color: colors[color] },
        getLineHeightStyle(lineHeight, textProps),
        variant === 'overline' && styles.overline,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overline: { letterSpacing: 1, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});
