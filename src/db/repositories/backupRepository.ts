import type { BackupSetting, ProgressListener, StoredData } from '../../domain/backup/backupData';
import type { LocalVersions, RecordVersion } from '../../domain/backup/planImport';
import type { SetRecord, Workout } from '../../domain/history/workoutRecords';
import type { SqlConnection } from '../database';
import { HEIGHTS_TABLE, loadBodyHistory, SHAPES_TABLE, WEIGHTS_TABLE } from './bodyRepository';
import {
  loadCatalogRecords,
  upsertCategoryRecord,
  upsertExerciseRecord,
} from './catalogRepository';
import { listSetsOfWorkouts, SETS_TABLE } from './setRepository';
import { listSettingRecords, upsertSettingRecord } from './settingsRepository';
import { ID_LIST, insertRows, replaceRows, toIdListParameter } from './table';
import { findActiveWorkout, WORKOUTS_TABLE } from './workoutRepository';

// Progress is reported after each batch.
const WORKOUTS_PER_READ = 100;
const SETS_PER_WRITE = 2000;

async function listSettings(connection: SqlConnection): Promise<BackupSetting[]> {
  const records = await listSettingRecords(connection);
  return records.map(({ key, value, updatedAt }) => ({ id: key, value, updatedAt }));
}

/** Loads every workout, oldest first, and every set. */
export async function loadAllWorkouts(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<Pick<StoredData, 'workouts' | 'sets'>> {
  const workouts = await connection.getAllAsync<Workout>(
    `SELECT ${WORKOUTS_TABLE.selectList} FROM workouts ORDER BY local_date, started_at, id`,
    [],
  );
  const setBatches: SetRecord[][] = [];
  for (let offset = 0; offset < workouts.length; offset += WORKOUTS_PER_READ) {
    const batch = workouts.slice(offset, offset + WORKOUTS_PER_READ);
    setBatches.push(await listSetsOfWorkouts(connection, batch));
    onProgress((offset + batch.length) / workouts.length);
  }
  return { workouts, sets: setBatches.flat() };
}

export async function loadStoredData(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<StoredData> {
  return {
    ...(await loadAllWorkouts(connection, onProgress)),
    ...(await loadBodyHistory(connection)),
    ...(await loadCatalogRecords(connection)),
    settings: await listSettings(connection),
  };
}

export async function loadLocalVersions(connection: SqlConnection): Promise<LocalVersions> {
  const listVersions = (tableName: string): Promise<RecordVersion[]> =>
    connection.getAllAsync(`SELECT id, updated_at AS updatedAt FROM ${tableName}`, []);
  return {
    workouts: await listVersions('workouts'),
    weights: await listVersions('weights'),
    heights: await listVersions('heights'),
    shapes: await listVersions('shapes'),
    categories: await listVersions('categories'),
    exercises: await listVersions('exercises'),
    settings: await listSettings(connection),
    activeWorkoutId: (await findActiveWorkout(connection))?.id ?? null,
  };
}

/** Returns an id of `sets` that a stored workout outside `workouts` already uses, if any. */
export async function findConflictingSetId(
  connection: SqlConnection,
  { workouts, sets }: Pick<StoredData, 'workouts' | 'sets'>,
): Promise<string | null> {
  // NOT INDEXED drives the query from the stored sets, of which a fresh install has none.
  const row = await connection.getFirstAsync<{ id: string }>(
    `SELECT id FROM sets NOT INDEXED
     WHERE workout_id NOT IN ${ID_LIST} AND id IN ${ID_LIST} LIMIT 1`,
    [toIdListParameter(workouts), toIdListParameter(sets)],
  );
  return row?.id ?? null;
}

/** Adds each record, or replaces the one with its id. A replaced workout loses its old sets. */
export async function writeStoredData(
  connection: SqlConnection,
  data: StoredData,
  onProgress: ProgressListener,
): Promise<void> {
  await replaceRows(connection, WORKOUTS_TABLE, data.workouts);
  for (let offset = 0; offset < data.sets.length; offset += SETS_PER_WRITE) {
    const batch = data.sets.slice(offset, offset + SETS_PER_WRITE);
    await insertRows(connection, SETS_TABLE, batch);
    onProgress((offset + batch.length) / data.sets.length);
  }
  await replaceRows(connection, WEIGHTS_TABLE, data.weights);
  await replaceRows(connection, HEIGHTS_TABLE, data.heights);
  await replaceRows(connection, SHAPES_TABLE, data.shapes);
  for (const category of data.categories) await upsertCategoryRecord(connection, category);
  for (const exercise of data.exercises) await upsertExerciseRecord(connection, exercise);
  for (const { id, value, updatedAt } of data.settings) {
    await upsertSettingRecord(connection, { key: id, value, updatedAt });
  }
}
