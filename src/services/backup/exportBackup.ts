import { loadAllWorkouts, loadStoredData } from '../../db/repositories/backupRepository';
import type { BackupExercise, ProgressListener } from '../../domain/backup/backupData';
import { createSetsCsv, type CsvOptions } from '../../domain/backup/createSetsCsv';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import type { NamingContext } from '../../domain/history/workoutName';
import { toLocalDate } from '../../domain/localDate';
import type { BackupDependencies } from './backupDependencies';

export interface ExportFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Rejects with a `BackupError` when an import would refuse the file. */
export async function createBackupFile(
  { database, services }: BackupDependencies,
  naming: NamingContext,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const stored = await database.read((connection) => loadStoredData(connection, onProgress));
  const exercises: BackupExercise[] = [];
  for (const { pictureFileName, ...exercise } of stored.exercises) {
    const pictureBase64 = pictureFileName && (await services.pictures.readBase64(pictureFileName));
    // An empty picture file counts as a missing one, since import refuses empty base64.
    exercises.push({ ...exercise, pictureBase64: pictureBase64 || null });
  }
  const exportedAt = services.clock.getEpochMs();
  return {
    fileName: `repcall-backup-${toLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ ...stored, exercises }, exportedAt, naming),
  };
}

export async function createCsvFile(
  { database, services }: BackupDependencies,
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const { workouts, sets } = await database.read((connection) =>
    loadAllWorkouts(connection, onProgress),
  );
  return {
    fileName: `repcall-sets-${toLocalDate(services.clock.getEpochMs())}.csv`,
    mimeType: 'text/csv',
    text: createSetsCsv(workouts, sets, options),
  };
}
