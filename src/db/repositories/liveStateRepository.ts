import type { LiveState } from '../../domain/workout/liveState';
import type { SqlConnection } from '../database';

export async function findLiveState(connection: SqlConnection): Promise<LiveState | null> {
  const row = await connection.getFirstAsync<{ state_json: string }>(
    'SELECT state_json FROM live_state',
    [],
  );
  return row && (JSON.parse(row.state_json) as LiveState);
}

/** Null deletes the row. */
export async function replaceLiveState(
  connection: SqlConnection,
  liveState: LiveState | null,
  updatedAt: number,
): Promise<void> {
  if (!liveState) return connection.execAsync('DELETE FROM live_state');
  await connection.runAsync(
    'INSERT OR REPLACE INTO live_state (id, workout_id, state_json, updated_at) VALUES (1, ?, ?, ?)',
    [liveState.session.workoutId, JSON.stringify(liveState), updatedAt],
  );
}
