import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { getCountMode } from '../../src/domain/workout/workoutState';
import { useCounterDisplay } from '../../src/hooks/train/useCounterDisplay';
import { useCatalog } from '../../src/hooks/useAppStores';
import { colors } from '../../src/theme';
import { Glow } from '../ui/Glow';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { ExercisePreview } from './ExercisePreview';
import { ProgressRing } from './ProgressRing';

/** The numeral's font size as a share of the ring, by the number of characters. */
const NUMERAL_SCALES = [0.46, 0.46, 0.46, 0.42, 0.37, 0.31];

const COMPACT_RING_SIZE = 220;

/** The ring and the figure inside it: the only part of Train that renders on every rep. */
export function Counter({ size }: { size: number }): ReactNode {
  const { workout, color, phaseLabel, value, detail } = useCounterDisplay();
  const { exercisesById } = useCatalog();
  const previewExercise =
    workout.phase === 'idle' && workout.exercise
      ? exercisesById.get(workout.exercise.id)
      : undefined;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isPulsing =
    workout.phase === 'countdown' || (workout.phase === 'work' && getCountMode(workout) === 'reps');

  useEffect(() => {
    if (isPulsing)
      scale.set(withSequence(withTiming(1.1, { duration: 70 }), withTiming(1, { duration: 220 })));
  }, [isPulsing, scale, value]);

  const isCompact = size < COMPACT_RING_SIZE;
  // The ring does not grow with the system text size, so its text barely can.
  const maxFontScale = isCompact ? 1 : 1.2;
  const numeralSize = Math.round(size * NUMERAL_SCALES[value.length] * (isCompact ? 0.85 : 1));
  return (
    <View
      accessible
      role="timer"
      testID="counter"
      style={[styles.counter, { width: size, height: size }]}
    >
      <Glow color={color} />
      <ProgressRing workout={workout} color={colors[color]} />
      <Text
        testID="counter-phase"
        variant="overline"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={!isCompact && styles.largePhase}
      >
        {phaseLabel}
      </Text>
      {previewExercise ? (
        <ExercisePreview exercise={previewExercise} target={value} ringSize={size} />
      ) : (
        <Animated.View style={pulseStyle}>
          <Numeral testID="counter-value" size={numeralSize} allowFontScaling={false}>
            {value}
          </Numeral>
        </Animated.View>
      )}
      {/* A compact ring has no room for this line below the preview. */}
      {!(isCompact && previewExercise) && (
        <Text
          testID="counter-detail"
          variant={isCompact || previewExercise ? 'caption' : 'body'}
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={maxFontScale}
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center', justifyContent: 'center' },
  largePhase: { fontSize: 15, lineHeight: 18, letterSpacing: 1.5 },
  detail: { maxWidth: '76%', marginTop: -4 },
});
