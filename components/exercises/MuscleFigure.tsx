import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MUSCLE_MAP_ASPECT_RATIO, MUSCLE_MAP_IMAGES } from '../../assets/muscles';
import type { Exercise, MuscleGroup } from '../../src/domain/exercises/exercise';

export const SECONDARY_MUSCLE_OPACITY = 0.45;

export const MUSCLE_MAP_SIDES = ['front', 'back'] as const;

export type TargetMuscles = Pick<Exercise, 'primaryMuscles' | 'secondaryMuscles'>;

export function hasTargetMuscles({ primaryMuscles, secondaryMuscles }: TargetMuscles): boolean {
  return primaryMuscles.length + secondaryMuscles.length > 0;
}

interface MuscleFigureProps {
  side: (typeof MUSCLE_MAP_SIDES)[number];
  muscles: TargetMuscles;
}

/** One view of the body with the target muscles lit. It fills the height of its parent. */
export function MuscleFigure({ side, muscles }: MuscleFigureProps): ReactNode {
  const { body, overlays } = MUSCLE_MAP_IMAGES[side];

  function renderOverlay(muscle: MuscleGroup, opacity: number): ReactNode {
    const source = overlays[muscle];
    if (source === undefined) return null;
    return (
      <Image
        key={muscle}
        source={source}
        alt=""
        contentFit="contain"
        style={[StyleSheet.absoluteFill, { opacity }]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.figure}>
      <Image source={body} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
      {muscles.secondaryMuscles.map((muscle) => renderOverlay(muscle, SECONDARY_MUSCLE_OPACITY))}
      {muscles.primaryMuscles.map((muscle) => renderOverlay(muscle, 1))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { height: '100%', aspectRatio: MUSCLE_MAP_ASPECT_RATIO },
});
