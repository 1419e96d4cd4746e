import { createDatabase, type Database, type SqlConnection } from './database';
import { INITIAL_SCHEMA } from './migrations/001InitialSchema';

/** Entry n upgrades schema version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Four times the default: the indexes of a long history are shallower and split less often. */
const PAGE_SIZE_BYTES = 16 * 1024;
const PAGE_CACHE_KIB = 32 * 1024;

/** Configures `connection` and migrates it to the current schema. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // The page cache grows on demand. With the default of 2 MB, a large import rewrites the same
  // index pages many times. `page_size` must precede `journal_mode`, which creates the file.
  await connection.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA page_size = ${PAGE_SIZE_BYTES};
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -${PAGE_CACHE_KIB};
  `);
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}.`,
    );
  }

  const database = createDatabase(connection);
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.write((transaction) =>
      transaction.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
  return database;
}
