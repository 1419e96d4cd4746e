import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../src/theme';
import { Card } from './Card';

/** A card with a divider between its children, each of which is one row. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});
