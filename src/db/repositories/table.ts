import type { SqlConnection, SqlValue } from '../database';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMETER_COUNT = 32_766;

/** The right side of an IN operator for any number of ids. Bind `toIdListParameter` to it. */
export const ID_LIST = '(SELECT value FROM json_each(?))';

export function toIdListParameter(records: readonly { id: string }[]): string {
  return JSON.stringify(records.map(({ id }) => id));
}

type FlatRecord<Row> = { [Field in keyof Row]: SqlValue };

/** A table whose columns hold the fields of `Row` without conversion. */
export interface Table<Row> {
  name: string;
  columnsByField: Record<keyof Row, string>;
  /** A SELECT list that aliases each column to its field. */
  selectList: string;
}

export function defineTable<Row extends FlatRecord<Row>>(
  name: string,
  columnsByField: Record<keyof Row, string>,
): Table<Row> {
  const selectList = Object.entries<string>(columnsByField)
    .map(([field, column]) => `${name}.${column} AS ${field}`)
    .join(', ');
  return { name, columnsByField, selectList };
}

function listFields<Row>(table: Table<Row>): (keyof Row)[] {
  return Object.keys(table.columnsByField) as (keyof Row)[];
}

/**
 * A constraint violation rolls back the whole transaction. To undo one statement alone, SQLite
 * would journal every index page that each batch changes, which makes a large import quadratic.
 */
export async function insertRows<Row extends FlatRecord<Row>>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const fields = listFields(table);
  const columnList = fields.map((field) => table.columnsByField[field]).join(', ');
  const placeholders = `(${fields.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / fields.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const field of fields) parameters.push(row[field]);
    }
    const valueLists = batch.map(() => placeholders).join(',');
    await connection.runAsync(
      `INSERT OR ROLLBACK INTO ${table.name} (${columnList}) VALUES ${valueLists}`,
      parameters,
    );
  }
}

/** Deletes the rows with the same ids first, so that the deletion cascades. */
export async function replaceRows<Row extends FlatRecord<Row> & { id: string }>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id IN ${ID_LIST}`, [
    toIdListParameter(rows),
  ]);
  await insertRows(connection, table, rows);
}

/** Fields that are undefined in `changes` keep their value. */
export async function updateRow<Row extends FlatRecord<Row>>(
  connection: SqlConnection,
  table: Table<Row>,
  id: string,
  changes: Partial<Row>,
): Promise<void> {
  const fields = listFields(table).filter((field) => changes[field] !== undefined);
  if (fields.length === 0) return;
  const assignments = fields.map((field) => `${table.columnsByField[field]} = ?`).join(', ');
  const values = fields.map((field) => changes[field] as SqlValue);
  await connection.runAsync(`UPDATE ${table.name} SET ${assignments} WHERE id = ?`, [
    ...values,
    id,
  ]);
}
