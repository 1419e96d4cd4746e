import type { UseQueryResult } from '@tanstack/react-query';
import { loadStreak } from '../../db/repositories/historyRepository';
import { listNewBestSetIds, loadExerciseProgress } from '../../db/repositories/progressRepository';
import { listSets } from '../../db/repositories/setRepository';
import { findWorkout } from '../../db/repositories/workoutRepository';
import type { Exercise } from '../../domain/exercises/exercise';
import type { WorkoutWithSets } from '../../domain/history/historyPage';
import type { ExerciseProgress } from '../../domain/history/progress';
import type { StreakSummary } from '../../domain/history/streakSummary';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';

export interface WorkoutDetails extends WorkoutWithSets {
  newBestSetIds: string[];
}

export function useStreak(): UseQueryResult<StreakSummary> {
  const today = useToday();
  return useDatabaseQuery(['history', 'streak', today], (connection) =>
    loadStreak(connection, today),
  );
}

/** The data is null when the workout does not exist. */
export function useWorkoutDetails(workoutId: string): UseQueryResult<WorkoutDetails | null> {
  return useDatabaseQuery(['history', 'workout', workoutId], async (connection) => {
    const workout = await findWorkout(connection, workoutId);
    if (!workout) return null;
    const sets = await listSets(connection, workoutId);
    return { workout, sets, newBestSetIds: await listNewBestSetIds(connection, sets) };
  });
}

export function useExerciseProgress({
  id,
  countMode,
}: Exercise): UseQueryResult<ExerciseProgress | null> {
  return useDatabaseQuery(['history', 'progress', id, countMode], (connection) =>
    loadExerciseProgress(connection, id, countMode),
  );
}
