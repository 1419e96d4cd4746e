import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, getTint, radius, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';

/** The animation waits for the screen transition, which would hide it. */
const ANIMATION_DELAY_MS = 200;

/** A check or a trophy that springs in. With Reduce Motion, Reanimated jumps to the end state. */
export function SummaryEmblem({ hasNewBest }: { hasNewBest: boolean }): ReactNode {
  const color = hasNewBest ? 'caution' : 'success';
  const iconScale = useSharedValue(0);
  const rippleProgress = useSharedValue(0);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - rippleProgress.get(),
    transform: [{ scale: 1 + 0.3 * rippleProgress.get() }],
  }));

  useEffect(() => {
    iconScale.set(
      withDelay(ANIMATION_DELAY_MS, withSpring(1, { duration: 400, dampingRatio: 0.55 })),
    );
    rippleProgress.set(
      withDelay(
        ANIMATION_DELAY_MS,
        withTiming(1, { duration: 600, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [iconScale, rippleProgress]);

  return (
    <View style={[styles.emblem, { backgroundColor: getTint(color) }]}>
      <Animated.View style={[styles.ripple, { borderColor: colors[color] }, rippleStyle]} />
      <Animated.View style={iconStyle}>
        <Icon name={hasNewBest ? 'trophy' : 'checkmark-sharp'} size={36} color={color} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  ripple: { ...StyleSheet.absoluteFill, borderWidth: 2, borderRadius: radius.pill },
});
