import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing } from '../../src/theme';

/** `cardStyles.card` also serves a card that is a `Touchable`. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}
