import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakePictureStore } from '../../dev/fakes/FakePictureStore';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import type { SqlConnection } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import { loadStoredData, writeStoredData } from '../../src/db/repositories/backupRepository';
import type { BackupData } from '../../src/domain/backup/backupData';
import type { BackupDependencies } from '../../src/services/backup/backupDependencies';
import { createBackupFile } from '../../src/services/backup/exportBackup';
import { applyImport, previewImport } from '../../src/services/backup/importBackup';
import type { PickedFile } from '../../src/services/files';
import { ENGLISH_NAMING, START_MS } from '../history/records';

export const EMPTY_DATA: BackupData = {
  workouts: [],
  sets: [],
  weights: [],
  heights: [],
  shapes: [],
  categories: [],
  exercises: [],
  settings: [],
};

export function ignoreProgress(): void {}

export type Install = Awaited<ReturnType<typeof openInstall>>;

async function openInstall(connection: SqlConnection) {
  const clock = new FakeClock(START_MS);
  const services = { clock, createId: randomUUID, pictures: new FakePictureStore() };
  return { connection, database: await openDatabase(connection), services };
}

/** Returns an installation of the app that holds `records`, written without the import path. */
export async function createInstall(records: Partial<BackupData> = {}): Promise<Install> {
  const install = await openInstall(await openMemoryConnection());
  const data = { ...EMPTY_DATA, ...records };
  const exercises = data.exercises.map(({ pictureBase64, ...exercise }) => {
    if (pictureBase64 === null) return { ...exercise, pictureFileName: null };
    const pictureFileName = `${randomUUID()}.jpg`;
    void install.services.pictures.writeBase64(pictureFileName, pictureBase64);
    return { ...exercise, pictureFileName };
  });
  await writeStoredData(install.connection, { ...data, exercises }, ignoreProgress);
  return install;
}

/** Returns every stored record, with pictures by content. */
export async function readRecords({ connection, services }: Install): Promise<BackupData> {
  const stored = await loadStoredData(connection, ignoreProgress);
  const exercises = stored.exercises.map(async ({ pictureFileName, ...exercise }) => ({
    ...exercise,
    pictureBase64: pictureFileName && (await services.pictures.readBase64(pictureFileName)),
  }));
  return { ...stored, exercises: await Promise.all(exercises) };
}

export function toPickedFile(text: string): PickedFile {
  return { name: 'backup.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export async function exportText(install: BackupDependencies): Promise<string> {
  return (await createBackupFile(install, ENGLISH_NAMING, ignoreProgress)).text;
}

export async function importText(install: BackupDependencies, text: string) {
  const { data, counts } = await previewImport(install, toPickedFile(text), 'en');
  await applyImport(install, data, ignoreProgress);
  return counts;
}
