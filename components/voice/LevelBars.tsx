import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../src/theme';

const BAR_HEIGHTS = [7, 13, 18, 11, 7];
const BASE_DURATION_MS = 220;
const DURATION_STEP_MS = 45;

interface LevelBarsProps {
  /** The bars move only while words are being heard, which saves power in a long workout. */
  isMoving: boolean;
}

/** The sign that the microphone is open. */
export function LevelBars({ isMoving }: LevelBarsProps): ReactNode {
  return (
    <View style={styles.bars} aria-hidden>
      {BAR_HEIGHTS.map((height, index) => (
        <LevelBar
          key={index}
          height={height}
          durationMs={BASE_DURATION_MS + index * DURATION_STEP_MS}
          isMoving={isMoving}
        />
      ))}
    </View>
  );
}

interface LevelBarProps extends LevelBarsProps {
  height: number;
  durationMs: number;
}

function LevelBar({ height, durationMs, isMoving }: LevelBarProps): ReactNode {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(isMoving ? withRepeat(withTiming(0.45, { duration: durationMs }), -1, true) : 1);
  }, [scale, isMoving, durationMs]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.bar, { height }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.success },
});
