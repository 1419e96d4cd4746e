import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTint, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: 'onAccent' },
  secondary: { backgroundColor: colors.raised, color: 'text' },
  tonal: { backgroundColor: getTint('primary'), color: 'primary' },
  danger: { backgroundColor: getTint('danger', 0.12), color: 'danger' },
  plain: { backgroundColor: 'transparent', color: 'primary' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** 'small' is a pill for headers and rows. */
  size?: 'large' | 'small';
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={isLarge ? 20 : 16} color={color} />}
      <Text
        variant={isLarge ? 'subheading' : 'smallLabel'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 54, gap: spacing.sm, borderRadius: radius.card },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
