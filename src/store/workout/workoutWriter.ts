import type { Database, SqlConnection } from '../../db/database';
import { replaceLiveState } from '../../db/repositories/liveStateRepository';
import { insertSet, updateSet } from '../../db/repositories/setRepository';
import {
  advanceWorkoutVersion,
  deleteWorkout,
  insertWorkout,
  updateWorkout,
} from '../../db/repositories/workoutRepository';
import type { LiveState } from '../../domain/workout/liveState';
import type { Write } from '../../domain/workout/transition';
import type { Clock } from '../../services/clock';

const RETRY_DELAY_MS = 2000;

interface WriterDependencies {
  database: Database;
  clock: Clock;
  onCommit(writes: readonly Write[]): void;
  onFailure(): void;
}

export type EnqueueWrites = (writes: readonly Write[], liveState: LiveState | null) => void;

/**
 * Commits the pending writes and the newest live state in one transaction, so that a kill never
 * separates a saved set from the state that follows it. A failed transaction is retried until it
 * succeeds; counting never waits for it.
 */
export function createWorkoutWriter({
  database,
  clock,
  onCommit,
  onFailure,
}: WriterDependencies): EnqueueWrites {
  let pending: { writes: readonly Write[]; liveState: LiveState | null } | null = null;
  let isFlushing = false;

  async function flushPending(): Promise<void> {
    isFlushing = true;
    while (pending) {
      const batch = pending;
      try {
        await database.write(async (connection) => {
          const updatedAt = clock.getEpochMs();
          for (const write of batch.writes) await applyWrite(connection, write, updatedAt);
          await replaceLiveState(connection, batch.liveState, updatedAt);
        });
      } catch {
        onFailure();
        await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, RETRY_DELAY_MS));
        continue;
      }
      // Writes enqueued during the transaction follow the committed ones.
      pending =
        pending === batch
          ? null
          : { ...pending, writes: pending.writes.slice(batch.writes.length) };
      onCommit(batch.writes);
    }
    isFlushing = false;
  }

  return (writes, liveState) => {
    pending = { writes: [...(pending?.writes ?? []), ...writes], liveState };
    if (!isFlushing) void flushPending();
  };
}

async function applyWrite(
  connection: SqlConnection,
  write: Write,
  updatedAt: number,
): Promise<void> {
  switch (write.type) {
    case 'insertWorkout':
      return insertWorkout(connection, write.workout);
    case 'updateWorkout':
      await updateWorkout(connection, write.workoutId, write.changes);
      return advanceWorkoutVersion(connection, write.workoutId, updatedAt);
    case 'deleteWorkout':
      return deleteWorkout(connection, write.workoutId);
    case 'insertSet':
      await insertSet(connection, write.set);
      return advanceWorkoutVersion(connection, write.set.workoutId, updatedAt);
    case 'updateSet':
      await updateSet(connection, write.set.id, write.set);
      return advanceWorkoutVersion(connection, write.set.workoutId, updatedAt);
  }
}
