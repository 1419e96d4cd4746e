import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon: IconName;
  color: ColorName;
  size?: 'small' | 'large';
  testID?: string;
}

/** A tinted status label that cannot be pressed. */
export function Badge({ label, icon, color, size = 'small', testID }: BadgeProps): ReactNode {
  const isSmall = size === 'small';
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: getTint(color, 0.12) }]}>
      <Icon name={icon} size={isSmall ? 12 : 18} color={color} />
      <Text
        testID={testID}
        variant="smallLabel"
        color={color}
        style={[styles.label, isSmall && styles.smallLabel]}
      >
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
    borderRadius: radius.pill,
  },
  small: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  large: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 10 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 12 },
});
