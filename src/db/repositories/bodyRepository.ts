import type { BodyHistory } from '../../domain/body/bodyHistory';
import type { HeightEntry, ShapeEntry, WeightEntry } from '../../domain/body/bodyRecords';
import type { SqlConnection } from '../database';

// Oldest first. Of several entries on one date, the one saved last is in force.
const ENTRY_ORDER = 'ORDER BY date, updated_at, rowid';

export function listWeights(connection: SqlConnection): Promise<WeightEntry[]> {
  return connection.getAllAsync(
    `SELECT id, date, kg, updated_at AS updatedAt FROM weights ${ENTRY_ORDER}`,
    [],
  );
}

export function listHeights(connection: SqlConnection): Promise<HeightEntry[]> {
  return connection.getAllAsync(
    `SELECT id, date, cm, updated_at AS updatedAt FROM heights ${ENTRY_ORDER}`,
    [],
  );
}

export function listShapes(connection: SqlConnection): Promise<ShapeEntry[]> {
  return connection.getAllAsync(
    `SELECT id, date, sex, shape_index AS shapeIndex, body_fat_pct AS bodyFatPct,
       updated_at AS updatedAt
     FROM shapes ${ENTRY_ORDER}`,
    [],
  );
}

export async function loadBodyHistory(connection: SqlConnection): Promise<BodyHistory> {
  return {
    weights: await listWeights(connection),
    heights: await listHeights(connection),
    shapes: await listShapes(connection),
  };
}

export async function upsertWeight(connection: SqlConnection, entry: WeightEntry): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO weights (id, date, kg, updated_at) VALUES (?, ?, ?, ?)',
    [entry.id, entry.date, entry.kg, entry.updatedAt],
  );
}

export async function upsertHeight(connection: SqlConnection, entry: HeightEntry): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO heights (id, date, cm, updated_at) VALUES (?, ?, ?, ?)',
    [entry.id, entry.date, entry.cm, entry.updatedAt],
  );
}

export async function upsertShape(connection: SqlConnection, entry: ShapeEntry): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO shapes (id, date, sex, shape_index, body_fat_pct, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [entry.id, entry.date, entry.sex, entry.shapeIndex, entry.bodyFatPct, entry.updatedAt],
  );
}

export async function deleteWeight(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM weights WHERE id = ?', [id]);
}

export async function deleteHeight(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM heights WHERE id = ?', [id]);
}

export async function deleteShape(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM shapes WHERE id = ?', [id]);
}
