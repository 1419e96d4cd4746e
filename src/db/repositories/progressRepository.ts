import { groupSetsByExercise } from '../../domain/history/groupSets';
import {
  calculateTrend,
  isBetterSet,
  selectBestSet,
  type ExerciseProgress,
} from '../../domain/history/progress';
import type { SetRecord } from '../../domain/history/workoutRecords';
import type { CountMode } from '../../domain/workout/parameters';
import type { SqlConnection } from '../database';
import { SETS_TABLE } from './setRepository';

const TREND_WORKOUT_COUNT = 12;

/** The ORDER BY clause is the order of `isBetterSet`, and of the index `sets_by_rank`. */
function findBestSet(
  connection: SqlConnection,
  exerciseId: string,
  countMode: CountMode,
  beforeEpochMs: number,
): Promise<SetRecord | null> {
  return connection.getFirstAsync<SetRecord>(
    `SELECT ${SETS_TABLE.selectList} FROM sets INDEXED BY sets_by_rank
     WHERE exercise_id = ? AND count_mode = ? AND reps_done > 0 AND ended_at < ?
     ORDER BY load_kg DESC, reps_done + IFNULL(second_side_reps_done, 0) DESC, ended_at LIMIT 1`,
    [exerciseId, countMode, beforeEpochMs],
  );
}

/** Resolves to null when the exercise has no set in `countMode`. */
export async function loadExerciseProgress(
  connection: SqlConnection,
  exerciseId: string,
  countMode: CountMode,
): Promise<ExerciseProgress | null> {
  const recentSets = await connection.getAllAsync<SetRecord>(
    `SELECT ${SETS_TABLE.selectList} FROM sets INDEXED BY sets_by_workout
     WHERE exercise_id = ? AND count_mode = ? AND workout_id IN (
       SELECT DISTINCT workout_id FROM sets INDEXED BY sets_by_exercise
       WHERE exercise_id = ? AND count_mode = ? ORDER BY ended_at DESC LIMIT ${TREND_WORKOUT_COUNT}
     ) ORDER BY ended_at, rowid`,
    [exerciseId, countMode, exerciseId, countMode],
  );
  const lastSet = recentSets.at(-1);
  if (!lastSet) return null;
  return {
    lastSets: recentSets.filter((set) => set.workoutId === lastSet.workoutId),
    bestSet: await findBestSet(connection, exerciseId, countMode, Number.MAX_SAFE_INTEGER),
    trend: calculateTrend(recentSets),
  };
}

/**
 * Returns the ids of the sets of one workout that beat every earlier workout, at most one per
 * exercise. The first workout with an exercise has nothing to beat.
 */
export async function listNewBestSetIds(
  connection: SqlConnection,
  workoutSets: readonly SetRecord[],
): Promise<string[]> {
  const setIds: string[] = [];
  for (const sets of groupSetsByExercise(workoutSets)) {
    const bestSet = selectBestSet(sets);
    if (!bestSet?.exerciseId) continue;
    const { exerciseId, countMode } = bestSet;
    const earlierBestSet = await findBestSet(connection, exerciseId, countMode, sets[0].endedAt);
    if (earlierBestSet && isBetterSet(bestSet, earlierBestSet)) setIds.push(bestSet.id);
  }
  return setIds;
}
