import type { Workout } from '../../domain/history/workoutRecords';
import type { SqlConnection } from '../database';
import { defineTable, insertRows, updateRow } from './table';

export const WORKOUTS_TABLE = defineTable<Workout>('workouts', {
  id: 'id',
  startedAt: 'started_at',
  localDate: 'local_date',
  endedAt: 'ended_at',
  customName: 'custom_name',
  notes: 'notes',
  status: 'status',
  updatedAt: 'updated_at',
});

const SELECT_WORKOUTS = `SELECT ${WORKOUTS_TABLE.selectList} FROM workouts`;

export function insertWorkout(connection: SqlConnection, workout: Workout): Promise<void> {
  return insertRows(connection, WORKOUTS_TABLE, [workout]);
}

export function findWorkout(connection: SqlConnection, id: string): Promise<Workout | null> {
  return connection.getFirstAsync<Workout>(`${SELECT_WORKOUTS} WHERE id = ?`, [id]);
}

export function findActiveWorkout(connection: SqlConnection): Promise<Workout | null> {
  return connection.getFirstAsync<Workout>(`${SELECT_WORKOUTS} WHERE status = 'active'`, []);
}

export function updateWorkout(
  connection: SqlConnection,
  id: string,
  changes: Partial<Workout>,
): Promise<void> {
  return updateRow(connection, WORKOUTS_TABLE, id, changes);
}

/** Makes an edit win over the version that it replaces, even after the clock was set back. */
export async function advanceWorkoutVersion(
  connection: SqlConnection,
  id: string,
  epochMs: number,
): Promise<void> {
  await connection.runAsync(
    'UPDATE workouts SET updated_at = MAX(updated_at + 1, ?) WHERE id = ?',
    [epochMs, id],
  );
}

/** Also deletes the workout's sets and live state, by cascade. */
export async function deleteWorkout(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM workouts WHERE id = ?', [id]);
}
