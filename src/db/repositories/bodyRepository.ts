import type { BodyHistory } from '../../domain/body/bodyHistory';
import type { HeightEntry, ShapeEntry, WeightEntry } from '../../domain/body/bodyRecords';
import type { SqlConnection } from '../database';
import { defineTable, replaceRows, type Table } from './table';

const ENTRY_COLUMNS = { id: 'id', date: 'date', updatedAt: 'updated_at' };

export const WEIGHTS_TABLE = defineTable<WeightEntry>('weights', { ...ENTRY_COLUMNS, kg: 'kg' });

export const HEIGHTS_TABLE = defineTable<HeightEntry>('heights', { ...ENTRY_COLUMNS, cm: 'cm' });

export const SHAPES_TABLE = defineTable<ShapeEntry>('shapes', {
  ...ENTRY_COLUMNS,
  sex: 'sex',
  shapeIndex: 'shape_index',
  bodyFatPct: 'body_fat_pct',
});

/** Oldest first. Of several entries on one date, the one saved last is in force. */
function listRows<Entry>(connection: SqlConnection, table: Table<Entry>): Promise<Entry[]> {
  return connection.getAllAsync(
    `SELECT ${table.selectList} FROM ${table.name} ORDER BY date, updated_at, rowid`,
    [],
  );
}

export async function loadBodyHistory(connection: SqlConnection): Promise<BodyHistory> {
  return {
    weights: await listRows(connection, WEIGHTS_TABLE),
    heights: await listRows(connection, HEIGHTS_TABLE),
    shapes: await listRows(connection, SHAPES_TABLE),
  };
}

export function upsertWeight(connection: SqlConnection, entry: WeightEntry): Promise<void> {
  return replaceRows(connection, WEIGHTS_TABLE, [entry]);
}

export function upsertHeight(connection: SqlConnection, entry: HeightEntry): Promise<void> {
  return replaceRows(connection, HEIGHTS_TABLE, [entry]);
}

export function upsertShape(connection: SqlConnection, entry: ShapeEntry): Promise<void> {
  return replaceRows(connection, SHAPES_TABLE, [entry]);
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
