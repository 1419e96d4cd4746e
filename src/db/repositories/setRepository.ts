// A caller that changes a set also advances its workout's `updatedAt`, which import compares.
import type { SetRecord } from '../../domain/history/workoutRecords';
import type { SqlConnection } from '../database';
import { defineTable, ID_LIST, insertRows, toIdListParameter, updateRow } from './table';

export const SETS_TABLE = defineTable<SetRecord>('sets', {
  id: 'id',
  workoutId: 'workout_id',
  exerciseId: 'exercise_id',
  exerciseName: 'exercise_name',
  setIndex: 'set_index',
  countMode: 'count_mode',
  repsTarget: 'reps_target',
  repsDone: 'reps_done',
  secondSideRepsDone: 'second_side_reps_done',
  loadKg: 'load_kg',
  tempoSec: 'tempo_sec',
  workSec: 'work_sec',
  restSec: 'rest_sec',
  endedAt: 'ended_at',
  localDate: 'local_date',
});

const SELECT_SETS = `SELECT ${SETS_TABLE.selectList} FROM sets`;

export function insertSet(connection: SqlConnection, set: SetRecord): Promise<void> {
  return insertRows(connection, SETS_TABLE, [set]);
}

export function updateSet(
  connection: SqlConnection,
  id: string,
  changes: Partial<SetRecord>,
): Promise<void> {
  return updateRow(connection, SETS_TABLE, id, changes);
}

export async function deleteSet(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM sets WHERE id = ?', [id]);
}

/** Returns the workout's sets in the order they were done. */
export function listSets(connection: SqlConnection, workoutId: string): Promise<SetRecord[]> {
  return connection.getAllAsync<SetRecord>(
    `${SELECT_SETS} WHERE workout_id = ? ORDER BY ended_at, rowid`,
    [workoutId],
  );
}

/** Returns the sets grouped by workout, each group in the order it was done. */
export function listSetsOfWorkouts(
  connection: SqlConnection,
  workouts: readonly { id: string }[],
): Promise<SetRecord[]> {
  return connection.getAllAsync<SetRecord>(
    `${SELECT_SETS} WHERE workout_id IN ${ID_LIST} ORDER BY workout_id, ended_at, rowid`,
    [toIdListParameter(workouts)],
  );
}
