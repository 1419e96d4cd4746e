import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { spacing } from '../../src/theme';
import { ExerciseAnimation } from '../exercises/ExerciseAnimation';
import { Numeral } from '../ui/Numeral';

/** Shares of the ring's diameter. */
const ANIMATION_WIDTH_RATIO = 0.62;
const ANIMATION_HEIGHT_RATIO = 0.44;
const NUMERAL_SIZE_RATIO = 0.13;

interface ExercisePreviewProps {
  exercise: Exercise;
  /** The count or the time of one set. */
  target: string;
  ringSize: number;
}

/** Demonstrates the loaded exercise inside the ring, while there is nothing to count. */
export function ExercisePreview({ exercise, target, ringSize }: ExercisePreviewProps): ReactNode {
  return (
    <View style={styles.preview}>
      <ExerciseAnimation
        exercise={exercise}
        style={{
          width: ringSize * ANIMATION_WIDTH_RATIO,
          height: ringSize * ANIMATION_HEIGHT_RATIO,
        }}
      />
      <Numeral
        testID="counter-value"
        size={Math.round(ringSize * NUMERAL_SIZE_RATIO)}
        allowFontScaling={false}
      >
        {target}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', marginVertical: spacing.xs } });
