import type { SqlConnection } from '../../db/database';
import {
  findConflictingSetId,
  loadLocalVersions,
  writeStoredData,
} from '../../db/repositories/backupRepository';
import { loadCatalogRecords } from '../../db/repositories/catalogRepository';
import {
  MAX_BACKUP_BYTES,
  type BackupData,
  type ProgressListener,
} from '../../domain/backup/backupData';
import { BackupError } from '../../domain/backup/backupError';
import { parseBackup, type ParsedBackup } from '../../domain/backup/parseBackup';
import { planImport, type ImportCounts } from '../../domain/backup/planImport';
import type { ExerciseRecord } from '../../domain/exercises/catalogRecords';
import type { Language } from '../../domain/language';
import type { PickedFile } from '../files';
import type { BackupDependencies } from './backupDependencies';

export interface ImportPreview extends ParsedBackup {
  fileName: string;
  counts: ImportCounts;
}

/** Validates the whole file and changes nothing. Rejects with a `BackupError` for a bad file. */
export async function previewImport(
  { database }: BackupDependencies,
  file: PickedFile,
  language: Language,
): Promise<ImportPreview> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ type: 'tooLarge' });
  const text = await file.readText().catch(() => {
    throw new BackupError({ type: 'unreadable' });
  });
  const backup = parseBackup(text, language);
  const counts = await database.read((connection) => checkMerge(connection, backup.data));
  return { ...backup, fileName: file.name, counts };
}

/** Returns what a merge of `data` would change. Rejects when one of its set ids is in use. */
async function checkMerge(connection: SqlConnection, data: BackupData): Promise<ImportCounts> {
  const { changes, counts } = planImport(data, await loadLocalVersions(connection));
  const id = await findConflictingSetId(connection, changes);
  if (id === null) return counts;
  const index = data.sets.findIndex((set) => set.id === id);
  throw new BackupError({ type: 'duplicateId', record: { collection: 'sets', index, id } });
}

/** Merges `data` in one transaction. A failure leaves the database and the pictures unchanged. */
export async function applyImport(
  { database, services }: BackupDependencies,
  data: BackupData,
  onProgress: ProgressListener,
): Promise<void> {
  // Pictures get new file names, so the stored ones stay intact until the commit.
  const writtenFileNames: string[] = [];

  async function storePicture(base64: string): Promise<string> {
    const fileName = `${services.createId()}.jpg`;
    writtenFileNames.push(fileName);
    await services.pictures.writeBase64(fileName, base64);
    return fileName;
  }

  // A file that cannot be deleted only takes up space, so it does not change the outcome.
  async function deletePictures(fileNames: string[]): Promise<void> {
    await Promise.allSettled(fileNames.map((name) => services.pictures.deletePicture(name)));
  }

  try {
    const replacedFileNames = await database.writeBulk(async (connection) => {
      // The plan is made again, because the database may have changed since the preview.
      const { changes } = planImport(data, await loadLocalVersions(connection));
      const exercises: ExerciseRecord[] = [];
      for (const { pictureBase64, ...exercise } of changes.exercises) {
        const pictureFileName = pictureBase64 && (await storePicture(pictureBase64));
        exercises.push({ ...exercise, pictureFileName });
      }
      const fileNames = await listPictureFileNames(connection, exercises);
      await writeStoredData(connection, { ...changes, exercises }, onProgress);
      return fileNames;
    });
    await deletePictures(replacedFileNames);
  } catch (error) {
    await deletePictures(writtenFileNames);
    throw error;
  }
}

/** Returns the pictures of the stored exercises that have an id in `exercises`. */
async function listPictureFileNames(
  connection: SqlConnection,
  exercises: readonly ExerciseRecord[],
): Promise<string[]> {
  const ids = new Set(exercises.map(({ id }) => id));
  const stored = await loadCatalogRecords(connection);
  return stored.exercises
    .filter(({ id }) => ids.has(id))
    .flatMap(({ pictureFileName }) => pictureFileName ?? []);
}
