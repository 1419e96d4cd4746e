import type { Catalog, Exercise } from '../exercises/exercise';
import type { ExerciseQueue, WorkoutState } from './workoutState';

/** Returns the queue's exercises in order, without the deleted ones. */
export function listQueueExercises(queue: ExerciseQueue | null, catalog: Catalog): Exercise[] {
  if (!queue) return [];
  if (queue.kind === 'category') return catalog.exercisesByCategoryId.get(queue.categoryId) ?? [];
  return queue.exerciseIds.flatMap((exerciseId) => catalog.exercisesById.get(exerciseId) ?? []);
}

/** Returns the first unfinished exercise after the loaded one, wrapping round to skipped ones. */
export function findNextExercise(state: WorkoutState, catalog: Catalog): Exercise | undefined {
  const exercises = listQueueExercises(state.queue, catalog);
  const currentIndex = exercises.findIndex(({ id }) => id === state.exercise?.id);
  const candidates = [
    ...exercises.slice(currentIndex + 1),
    ...exercises.slice(0, Math.max(0, currentIndex)),
  ];
  return candidates.find(({ id }) => !state.session?.completedExerciseIds.includes(id));
}
