import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, spacing } from '../../src/theme';
import { Card } from './Card';
import { Numeral } from './Numeral';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** A card of figures side by side. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.row}>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, isLargeText ? styles.halfWidth : index > 0 && styles.divider]}
        >
          <Numeral unit={unit} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Numeral>
          <Text variant="caption" color="textMuted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  stat: { flexGrow: 1, flexBasis: 0, alignItems: 'center', paddingHorizontal: spacing.xs },
  halfWidth: { flexBasis: '50%' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
