import type {
  CatalogRecords,
  CategoryRecord,
  ExerciseRecord,
} from '../../domain/exercises/catalogRecords';
import type { CountMode } from '../../domain/workout/parameters';
import type { SqlConnection } from '../database';

interface CategoryRow {
  id: string;
  name: string | null;
  sort_order: number | null;
  is_deleted: number;
  updated_at: number;
}

interface ExerciseRow extends CategoryRow {
  category_id: string | null;
  steps_json: string | null;
  primary_muscles_json: string | null;
  secondary_muscles_json: string | null;
  equipment_json: string | null;
  count_mode: CountMode | null;
  is_unilateral: number | null;
  reps: number | null;
  speed_sec: number | null;
  rest_sec: number | null;
  sets: number | null;
  picture_file_name: string | null;
}

/** Includes the records of deleted items. */
export async function loadCatalogRecords(connection: SqlConnection): Promise<CatalogRecords> {
  const categoryRows = await connection.getAllAsync<CategoryRow>(
    'SELECT * FROM categories ORDER BY id',
    [],
  );
  const exerciseRows = await connection.getAllAsync<ExerciseRow>(
    'SELECT * FROM exercises ORDER BY id',
    [],
  );
  return {
    categories: categoryRows.map(parseCategoryRow),
    exercises: exerciseRows.map(parseExerciseRow),
  };
}

export async function upsertCategoryRecord(
  connection: SqlConnection,
  record: CategoryRecord,
): Promise<void> {
  await upsertRow(connection, 'categories', serializeCategoryRecord(record));
}

export async function upsertExerciseRecord(
  connection: SqlConnection,
  record: ExerciseRecord,
): Promise<void> {
  await upsertRow(connection, 'exercises', serializeExerciseRecord(record));
}

async function upsertRow(
  connection: SqlConnection,
  tableName: 'categories' | 'exercises',
  row: CategoryRow | ExerciseRow,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

function parseCategoryRow(row: CategoryRow): CategoryRecord {
  return {
    id: row.id,
    name: row.name,
    sortOrder: row.sort_order,
    isDeleted: row.is_deleted === 1,
    updatedAt: row.updated_at,
  };
}

function parseExerciseRow(row: ExerciseRow): ExerciseRecord {
  return {
    ...parseCategoryRow(row),
    categoryId: row.category_id,
    steps: parseList(row.steps_json),
    primaryMuscles: parseList(row.primary_muscles_json),
    secondaryMuscles: parseList(row.secondary_muscles_json),
    equipment: parseList(row.equipment_json),
    countMode: row.count_mode,
    isUnilateral: row.is_unilateral === null ? null : row.is_unilateral === 1,
    reps: row.reps,
    speedSec: row.speed_sec,
    restSec: row.rest_sec,
    sets: row.sets,
    pictureFileName: row.picture_file_name,
  };
}

function serializeCategoryRecord(record: CategoryRecord): CategoryRow {
  return {
    id: record.id,
    name: record.name,
    sort_order: record.sortOrder,
    is_deleted: Number(record.isDeleted),
    updated_at: record.updatedAt,
  };
}

function serializeExerciseRecord(record: ExerciseRecord): ExerciseRow {
  return {
    ...serializeCategoryRecord(record),
    category_id: record.categoryId,
    steps_json: serializeList(record.steps),
    primary_muscles_json: serializeList(record.primaryMuscles),
    secondary_muscles_json: serializeList(record.secondaryMuscles),
    equipment_json: serializeList(record.equipment),
    count_mode: record.countMode,
    is_unilateral: record.isUnilateral === null ? null : Number(record.isUnilateral),
    reps: record.reps,
    speed_sec: record.speedSec,
    rest_sec: record.restSec,
    sets: record.sets,
    picture_file_name: record.pictureFileName,
  };
}

function parseList<Item extends string>(json: string | null): Item[] | null {
  return json === null ? null : (JSON.parse(json) as Item[]);
}

function serializeList(items: string[] | null): string | null {
  return items === null ? null : JSON.stringify(items);
}
