import type { BodyHistory } from '../body/bodyHistory';
import type { CategoryRecord, ExerciseRecord } from '../exercises/catalogRecords';
import type { SetRecord, Workout } from '../history/workoutRecords';
import type { Settings } from '../settings';

export const BACKUP_APP_ID = 'repcall';

export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;

export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The file embeds the picture, so it holds no file name that could point outside the store. */
export interface BackupExercise extends Omit<ExerciseRecord, 'pictureFileName'> {
  pictureBase64: string | null;
}

export interface BackupSetting {
  /** The key in `Settings`. */
  id: keyof Settings;
  value: Settings[keyof Settings];
  updatedAt: number;
}

/** The contents of a backup, as the app's own records. */
export interface BackupData extends BodyHistory {
  workouts: Workout[];
  sets: SetRecord[];
  categories: CategoryRecord[];
  exercises: BackupExercise[];
  settings: BackupSetting[];
}

/** The same contents as the database holds them, with pictures by file name. */
export interface StoredData extends Omit<BackupData, 'exercises'> {
  exercises: ExerciseRecord[];
}

/** Receives the completed part of an export or import, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type CollectionName = keyof BackupData;
