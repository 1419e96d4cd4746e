import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../src/theme';
import { Card } from './Card';
import { Numeral } from './Numeral';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** A card of figures side by side. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Card style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <Numeral numberOfLines={1} adjustsFontSizeToFit>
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
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
