import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/db/database';

export interface MemoryConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database, which resets its pragmas. */
  exportBytes(): Uint8Array;
  close(): void;
}

/** Opens real SQLite in memory, for Jest and the benchmarks. `bytes` is a database file to load. */
export async function openMemoryConnection(bytes?: Uint8Array): Promise<MemoryConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);

  function selectRows<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(sql, parameters).at(0) ?? null,
    exportBytes: () => database.export(),
    close: () => database.close(),
  };
}
