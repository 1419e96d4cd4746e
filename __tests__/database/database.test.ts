import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import { createDatabase, type SqlConnection } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import { insertSet } from '../../src/db/repositories/setRepository';
import { insertWorkout } from '../../src/db/repositories/workoutRepository';
import { createSet, createWorkout } from '../history/records';

const insertSetting = (connection: SqlConnection) =>
  connection.runAsync("INSERT INTO settings VALUES ('unit', '\"lb\"', 1)", []);
const listSettingKeys = (connection: SqlConnection) =>
  connection.getAllAsync('SELECT key FROM settings', []);
const getJournalMode = (connection: SqlConnection) =>
  connection.getFirstAsync('PRAGMA journal_mode', []);

test('a read waits for an earlier write', async () => {
  const database = await openDatabase(await openMemoryConnection());
  void database.write(insertSetting);
  expect(await database.read(listSettingKeys)).toEqual([{ key: 'unit' }]);
});

test('a write that throws is rolled back, and later tasks run', async () => {
  const database = await openDatabase(await openMemoryConnection());
  const failingWrite = database.write(async (connection) => {
    await insertSetting(connection);
    throw new Error('injected');
  });
  await expect(failingWrite).rejects.toThrow('injected');
  expect(await database.read(listSettingKeys)).toEqual([]);
});

test('opening a current database keeps its data', async () => {
  const connection = await openMemoryConnection();
  await (await openDatabase(connection)).write(insertSetting);
  expect(await (await openDatabase(connection)).read(listSettingKeys)).toHaveLength(1);
});

test('a database from a newer release is refused', async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync('PRAGMA user_version = 2');
  await expect(openDatabase(connection)).rejects.toThrow('Schema version 2 is newer');
});

test('a write with a set that has no workout is rolled back', async () => {
  const database = await openDatabase(await openMemoryConnection());
  const failingWrite = database.write(async (connection) => {
    await insertSetting(connection);
    await insertSet(connection, createSet({ workoutId: 'missing' }));
  });
  await expect(failingWrite).rejects.toThrow('FOREIGN KEY constraint failed');
  expect(await database.read(listSettingKeys)).toEqual([]);
});

test('a write with a duplicate id is rolled back, and reports the constraint', async () => {
  const database = await openDatabase(await openMemoryConnection());
  const failingWrite = database.write(async (connection) => {
    await insertSetting(connection);
    await insertWorkout(connection, createWorkout());
    await insertWorkout(connection, createWorkout());
  });
  await expect(failingWrite).rejects.toThrow('UNIQUE constraint failed');
  expect(await database.read(listSettingKeys)).toEqual([]);
});

describe('a bulk write', () => {
  test('runs with a rollback journal', async () => {
    const database = await openDatabase(await openMemoryConnection());
    expect(await database.writeBulk(getJournalMode)).toEqual({ journal_mode: 'delete' });
  });

  test('returns to WAL mode after its commit', async () => {
    const database = await openDatabase(await openMemoryConnection());
    await database.writeBulk(insertSetting);
    expect(await database.read(getJournalMode)).toEqual({ journal_mode: 'wal' });
  });

  test('returns to WAL mode after its rollback', async () => {
    const database = await openDatabase(await openMemoryConnection());
    const failingWrite = database.writeBulk(() => Promise.reject(new Error('injected')));
    await expect(failingWrite).rejects.toThrow('injected');
    expect(await database.read(getJournalMode)).toEqual({ journal_mode: 'wal' });
  });

  test.each(['DELETE', 'WAL'])('commits when journal_mode = %s is refused', async (journalMode) => {
    const connection = await openMemoryConnection();
    await openDatabase(connection);
    const database = createDatabase({
      ...connection,
      execAsync: (sql) =>
        sql === `PRAGMA journal_mode = ${journalMode}`
          ? Promise.reject(new Error('database is locked'))
          : connection.execAsync(sql),
    });
    await database.writeBulk(insertSetting);
    expect(await database.read(listSettingKeys)).toEqual([{ key: 'unit' }]);
  });
});
