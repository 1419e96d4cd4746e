import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { ListCard } from '../ui/ListCard';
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
      <ListCard>{children}</ListCard>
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
});
