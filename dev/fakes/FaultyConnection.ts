import type { SqlConnection, SqlValue } from '../../src/db/database';

export interface DatabaseFaults {
  failsReads: boolean;
  failsWrites: boolean;
}

/** Wraps a connection, and fails its statements while a flag in `faults` is set. */
export class FaultyConnection implements SqlConnection {
  constructor(
    private readonly connection: SqlConnection,
    private readonly faults: DatabaseFaults,
  ) {}

  execAsync(sql: string): Promise<void> {
    return this.connection.execAsync(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    if (this.faults.failsWrites) throw new Error('SQLITE_FULL: injected by failsWrites.');
    return this.connection.runAsync(sql, parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    if (this.faults.failsReads) throw new Error('SQLITE_IOERR: injected by failsReads.');
    return this.connection.getAllAsync<Row>(sql, parameters);
  }

  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null> {
    return this.connection.getFirstAsync<Row>(sql, parameters);
  }
}
