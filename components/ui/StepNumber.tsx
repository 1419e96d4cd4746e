import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, spacing } from '../../src/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepNumberProps {
  number: number;
  /** Shows a check in place of the number. */
  isCompleted?: boolean;
}

export function StepNumber({ number, isCompleted = false }: StepNumberProps): ReactNode {
  return (
    <View style={styles.circle}>
      {isCompleted ? (
        <Icon name="checkmark" size={16} color="primary" />
      ) : (
        <Text variant="smallLabel" color="primary">
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: getTint('primary'),
  },
});
