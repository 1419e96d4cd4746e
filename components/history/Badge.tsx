import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BadgeProps {
  label: string;
  icon: IconName;
  color: ColorName;
}

export function Badge({ label, icon, color }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={12} color={color} />
      <Text variant="smallLabel" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
