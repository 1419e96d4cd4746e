import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import type { SqlConnection } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import { insertSet } from '../../src/db/repositories/setRepository';
import { insertWorkout } from '../../src/db/repositories/workoutRepository';
import type { NamingContext } from '../../src/domain/history/workoutName';
import type { SetRecord, Workout } from '../../src/domain/history/workoutRecords';

export const ENGLISH_NAMING: NamingContext = { language: 'en', counterName: 'Counter' };

export const START_MS = Date.UTC(2027, 0, 10, 9);

export function createWorkout(fields: Partial<Workout> = {}): Workout {
  return {
    id: 'workout',
    startedAt: START_MS,
    localDate: '2027-01-10',
    endedAt: START_MS + 600_000,
    customName: null,
    notes: '',
    status: 'finished',
    updatedAt: START_MS + 600_000,
    ...fields,
  };
}

export function createSet(fields: Partial<SetRecord> = {}): SetRecord {
  return {
    id: 'set',
    workoutId: 'workout',
    exerciseId: 'squat',
    exerciseName: 'Squats',
    setIndex: 0,
    countMode: 'reps',
    repsTarget: 10,
    repsDone: 10,
    secondSideRepsDone: null,
    loadKg: null,
    tempoSec: 2,
    workSec: 20,
    restSec: 0,
    endedAt: START_MS + 20_000,
    localDate: '2027-01-10',
    ...fields,
  };
}

export async function openMigratedConnection(): Promise<SqlConnection> {
  const connection = await openMemoryConnection();
  await openDatabase(connection);
  return connection;
}

/** Inserts a workout whose id is its date, with sets named `<date>/<index>`. */
export async function insertWorkoutOn(
  connection: SqlConnection,
  localDate: string,
  setFields: Partial<SetRecord>[] = [{}],
): Promise<void> {
  const startedAt = Date.parse(localDate);
  await insertWorkout(connection, createWorkout({ id: localDate, localDate, startedAt }));
  for (const [index, fields] of setFields.entries()) {
    const identity = { id: `${localDate}/${index}`, workoutId: localDate, localDate };
    const endedAt = startedAt + (index + 1) * 60_000;
    await insertSet(connection, createSet({ ...identity, endedAt, ...fields }));
  }
}
