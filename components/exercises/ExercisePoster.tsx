import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXERCISE_IMAGES } from '../../assets/exercises';
import { BUNDLED_EXERCISES_BY_ID } from '../../src/domain/exercises/bundledCatalog';
import { useCatalog } from '../../src/hooks/useAppStores';
import { colors, radius } from '../../src/theme';
import { Glow } from '../ui/Glow';
import { ExercisePlaceholder } from './ExercisePlaceholder';
import { UserPicture } from './UserPicture';

interface ExercisePosterProps {
  /** Null, and the id of a deleted or unknown exercise, are valid. */
  exerciseId: string | null;
  size: number;
}

/** A decorative tile with a still image of the exercise. */
export function ExercisePoster({ exerciseId, size }: ExercisePosterProps): ReactNode {
  const { exercisesById } = useCatalog();
  const exercise = exerciseId === null ? undefined : exercisesById.get(exerciseId);
  // A deleted built-in exercise keeps its poster in past workouts.
  const poster =
    exerciseId !== null && BUNDLED_EXERCISES_BY_ID.has(exerciseId)
      ? EXERCISE_IMAGES[exerciseId]?.poster
      : undefined;

  function renderImage(): ReactNode {
    if (exercise?.pictureFileName)
      return <UserPicture fileName={exercise.pictureFileName} contentFit="cover" />;
    if (poster === undefined)
      return <ExercisePlaceholder muscles={exercise} iconSize={size * 0.45} />;
    return <Image source={poster} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />;
  }

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Glow opacity={0.1} />
      {renderImage()}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.raised, borderRadius: radius.control },
});
