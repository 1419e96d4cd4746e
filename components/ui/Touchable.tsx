import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePlatform } from '../../src/hooks/usePlatform';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button role, a pressed and a disabled look, and a haptic tap. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const { haptics } = usePlatform();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => {
        haptics.playTap('button');
        onPress?.();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
