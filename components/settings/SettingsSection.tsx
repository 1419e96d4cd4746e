import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  /** Each child is one row of the card. */
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.outerText}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.outerText}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
  outerText: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});
