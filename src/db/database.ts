export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task must not wait for another task. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in one transaction, which rolls back if `task` throws. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Like `write`, for a task that may add megabytes. It is slower for a few rows. */
  writeBulk<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    // The caller receives the rejection through `result`; the queue only needs the completion.
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
    writeBulk: (task) => enqueueTask(() => runBulkTransaction(connection, task)),
  };
}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL and on a failed INSERT OR ROLLBACK. ROLLBACK then
    // fails too, and that failure must not replace `error`.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

/**
 * In WAL mode SQLite writes each new page twice, to the log and then to the database, and the log
 * file keeps its size. With a rollback journal it writes a new page once.
 */
async function runBulkTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await requestJournalMode(connection, 'DELETE');
  try {
    return await runTransaction(connection, task);
  } finally {
    await requestJournalMode(connection, 'WAL');
  }
}

/**
 * Never rejects, because a transaction is atomic in both modes. SQLite refuses to leave WAL mode
 * while another connection is open, as one may be after a retried launch.
 */
async function requestJournalMode(
  connection: SqlConnection,
  journalMode: 'DELETE' | 'WAL',
): Promise<void> {
  await Promise.allSettled([connection.execAsync(`PRAGMA journal_mode = ${journalMode}`)]);
}
