import fc from 'fast-check';
import { createDatabase, type SqlConnection } from '../../src/db/database';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { countChanges } from '../../src/domain/backup/planImport';
import { applyImport } from '../../src/services/backup/importBackup';
import { backupDataArbitrary } from './arbitraries';
import {
  createInstall,
  exportText,
  ignoreProgress,
  importText,
  readRecords,
  type Install,
} from './install';

const FAILURE = new Error('Injected failure');

/** Makes the statement or picture write with the index `failingIndex` throw. */
function injectFailure({ connection, services }: Install, failingIndex: number) {
  let operationIndex = -1;
  function wrapOperation<Operation extends (...parameters: never[]) => Promise<unknown>>(
    operation: Operation,
  ): Operation {
    return ((...parameters) => {
      operationIndex += 1;
      return operationIndex === failingIndex ? Promise.reject(FAILURE) : operation(...parameters);
    }) as Operation;
  }
  const execWithFailure = wrapOperation(connection.execAsync);
  const failingConnection: SqlConnection = {
    // A journal mode change is outside the transaction; database.test.ts covers its failure.
    execAsync: (sql) =>
      sql.startsWith('PRAGMA journal_mode') ? connection.execAsync(sql) : execWithFailure(sql),
    runAsync: wrapOperation(connection.runAsync),
    getAllAsync: wrapOperation(connection.getAllAsync),
    getFirstAsync: wrapOperation(connection.getFirstAsync),
  };
  const pictures = Object.assign(Object.create(services.pictures), {
    writeBase64: wrapOperation(services.pictures.writeBase64.bind(services.pictures)),
  });
  return { database: createDatabase(failingConnection), services: { ...services, pictures } };
}

async function takeSnapshot(install: Install) {
  return { ...(await readRecords(install)), files: install.services.pictures.listFileNames() };
}

test('export, then import into a fresh install, loses nothing', async () => {
  const property = fc.asyncProperty(backupDataArbitrary, async (data) => {
    const source = await createInstall(data);
    const target = await createInstall();
    await importText(target, await exportText(source));
    expect(await readRecords(target)).toEqual(await readRecords(source));
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});

test('a second import changes nothing', async () => {
  const property = fc.asyncProperty(backupDataArbitrary, backupDataArbitrary, async (a, b) => {
    const text = await exportText(await createInstall(a));
    const target = await createInstall(b);
    await importText(target, text);
    const expected = await takeSnapshot(target);
    expect(countChanges(await importText(target, text))).toBe(0);
    expect(await takeSnapshot(target)).toEqual(expected);
  });
  await fc.assert(property, { seed: 2, numRuns: 40 });
});

test('an import leaves exactly the picture files that are in use', async () => {
  const property = fc.asyncProperty(backupDataArbitrary, backupDataArbitrary, async (a, b) => {
    const target = await createInstall(b);
    await importText(target, await exportText(await createInstall(a)));
    const { exercises, files } = await takeSnapshot(target);
    expect(files).toHaveLength(exercises.filter((exercise) => exercise.pictureBase64).length);
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a failure at any statement or picture write leaves everything as it was', async () => {
  const property = fc.asyncProperty(backupDataArbitrary, backupDataArbitrary, async (a, b) => {
    const { data } = parseBackup(await exportText(await createInstall(a)), 'en');
    const target = await createInstall(b);
    const expected = await takeSnapshot(target);
    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      const dependencies = injectFailure(target, failingIndex);
      const error = await applyImport(dependencies, data, ignoreProgress).catch((cause) => cause);
      if (error === undefined) break;
      expect(error).toBe(FAILURE);
      expect(await takeSnapshot(target)).toEqual(expected);
    }
    expect(failingIndex).toBeGreaterThan(10);
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});
