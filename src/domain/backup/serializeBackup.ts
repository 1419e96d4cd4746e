import type { DatedEntry } from '../body/bodyRecords';
import { BUNDLED_CATEGORIES_BY_ID, BUNDLED_EXERCISES_BY_ID } from '../exercises/bundledCatalog';
import type { CategoryRecord } from '../exercises/catalogRecords';
import { groupSetsByWorkout } from '../history/groupSets';
import { getWorkoutName, type NamingContext } from '../history/workoutName';
import type { SetRecord, Workout } from '../history/workoutRecords';
import {
  BACKUP_APP_ID,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  type BackupData,
  type BackupExercise,
} from './backupData';
import { BackupError } from './backupError';
import {
  fileSettingsSchema,
  type FileCatalogItem,
  type FileCategory,
  type FileDatedEntry,
  type FileExercise,
  type FileSet,
  type FileWorkout,
} from './fileSchemas';
import { decodeBackup } from './parseBackup';

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** An active workout is written as finished at its last set, and omitted while it has none. */
function encodeWorkouts({ workouts, sets }: BackupData, naming: NamingContext): FileWorkout[] {
  const setsByWorkoutId = groupSetsByWorkout(sets);
  return workouts
    .filter((workout) => workout.status === 'finished' || setsByWorkoutId.has(workout.id))
    .map((workout) => encodeWorkout(workout, setsByWorkoutId.get(workout.id) ?? [], naming));
}

function encodeWorkout(workout: Workout, sets: SetRecord[], naming: NamingContext): FileWorkout {
  return {
    id: workout.id,
    startedAt: toIsoTime(workout.startedAt),
    endedAt: toIsoTime(workout.endedAt ?? sets.at(-1)?.endedAt ?? workout.startedAt),
    name: getWorkoutName(workout, sets, naming),
    nameEdited: workout.customName !== null,
    notes: workout.notes,
    status: 'finished',
    localDate: workout.localDate,
    updatedAt: toIsoTime(workout.updatedAt),
  };
}

function encodeSet(set: SetRecord): FileSet {
  return { ...set, endedAt: toIsoTime(set.endedAt) };
}

function encodeDatedEntry(entry: DatedEntry): FileDatedEntry {
  return { ...entry, updatedAt: toIsoTime(entry.updatedAt) };
}

function encodeCatalogItem(item: CategoryRecord, isBuiltIn: boolean): FileCatalogItem {
  return {
    id: item.id,
    sortOrder: item.sortOrder,
    builtIn: isBuiltIn,
    deleted: item.isDeleted,
    updatedAt: toIsoTime(item.updatedAt),
  };
}

// An imported record of a built-in item that this version lacks is recognised by its null fields.
function encodeCategory(category: CategoryRecord): FileCategory {
  const { id, name } = category;
  const isBuiltIn = BUNDLED_CATEGORIES_BY_ID.has(id) || name === null;
  return { ...encodeCatalogItem(category, isBuiltIn), name };
}

function encodeExercise(exercise: BackupExercise): FileExercise {
  const { id, name, categoryId } = exercise;
  const isBuiltIn = BUNDLED_EXERCISES_BY_ID.has(id) || name === null || categoryId === null;
  return {
    ...encodeCatalogItem(exercise, isBuiltIn),
    categoryId,
    names: name === null ? null : { en: name, id: name, zh: name },
    steps: exercise.steps,
    muscles: exercise.primaryMuscles,
    secondaryMuscles: exercise.secondaryMuscles,
    equipment: exercise.equipment,
    countMode: exercise.countMode,
    isUnilateral: exercise.isUnilateral,
    reps: exercise.reps,
    speedSec: exercise.speedSec,
    restSec: exercise.restSec,
    sets: exercise.sets,
    pictureBase64: exercise.pictureBase64,
  };
}

function exceedsSizeLimit(text: string): boolean {
  // A UTF-16 code unit takes at most three bytes, so most files need no encoding pass.
  if (text.length * 3 <= MAX_BACKUP_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
}

/** Throws a `BackupError` in place of returning a file that an import would refuse. */
export function serializeBackup(
  data: BackupData,
  exportedAt: number,
  naming: NamingContext,
): string {
  const settings = data.settings.filter(({ id }) => id in fileSettingsSchema.shape);
  const document = {
    app: BACKUP_APP_ID,
    version: BACKUP_VERSION,
    exportedAt: toIsoTime(exportedAt),
    settings: Object.fromEntries(settings.map(({ id, value }) => [id, value])),
    settingsUpdatedAt: Object.fromEntries(
      settings.map(({ id, updatedAt }) => [id, toIsoTime(updatedAt)]),
    ),
    workouts: encodeWorkouts(data, naming),
    sets: data.sets.map(encodeSet),
    weights: data.weights.map(encodeDatedEntry),
    heights: data.heights.map(encodeDatedEntry),
    shapes: data.shapes.map(encodeDatedEntry),
    categories: data.categories.map(encodeCategory),
    exercises: data.exercises.map(encodeExercise),
  };
  decodeBackup(document, naming.language);

  // Import takes a raw U+FFFD as the sign of a wrong encoding, so the user's own is escaped.
  const text = JSON.stringify(document).replace(/\uFFFD/g, '\\ufffd');
  if (exceedsSizeLimit(text)) throw new BackupError({ type: 'tooLarge' });
  return text;
}
