import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, type ColorName } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
