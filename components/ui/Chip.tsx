import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTint, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  isSelected: boolean;
  /** 'radio' when exactly one chip of the group is selected. */
  role?: 'radio' | 'checkbox';
  accent?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  accent = 'primary',
  icon,
  iconColor,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const color = isSelected ? accent : 'text';
  const selectedStyle = { borderColor: colors[accent], backgroundColor: getTint(accent, 0.12) };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.chip, isSelected && selectedStyle, style]}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <Text variant="smallLabel" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
