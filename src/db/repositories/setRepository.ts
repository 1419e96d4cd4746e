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

const REAL_COLUMNS = ['load_kg', 'tempo_sec'];

/** SQLite's JSON rounds a REAL to 15 digits, which changes a load in pounds. `quote` is exact. */
function toJsonValueSql(column: string): string {
  return REAL_COLUMNS.includes(column) ? `json(NULLIF(quote(${column}), 'NULL'))` : column;
}

const SET_JSON_SQL = `json_object(${Object.entries(SETS_TABLE.columnsByField)
  .map(([field, column]) => `'${field}', ${toJsonValueSql(column)}`)
  .join(', ')})`;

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
  return listSetsOfWorkouts(connection, [{ id: workoutId }]);
}

/** Returns the sets grouped by workout, each group in the order it was done. */
export async function listSetsOfWorkouts(
  connection: SqlConnection,
  workouts: readonly { id: string }[],
): Promise<SetRecord[]> {
  // One JSON text crosses from SQLite to JavaScript about twice as fast as its separate values.
  const row = await connection.getFirstAsync<{ setsJson: string }>(
    `SELECT json_group_array(${SET_JSON_SQL} ORDER BY workout_id, ended_at, rowid) AS setsJson
     FROM sets WHERE workout_id IN ${ID_LIST}`,
    [toIdListParameter(workouts)],
  );
  return JSON.parse(row?.setsJson ?? '[]') as SetRecord[];
}
