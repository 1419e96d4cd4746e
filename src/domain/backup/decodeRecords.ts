// Converts validated file records to the app's records, and fills in the optional fields.
import type { DatedEntry } from '../body/bodyRecords';
import { BUNDLED_CATEGORIES_BY_ID, BUNDLED_EXERCISES_BY_ID } from '../exercises/bundledCatalog';
import type { CategoryRecord } from '../exercises/catalogRecords';
import { MUSCLE_GROUPS, type MuscleGroup } from '../exercises/exercise';
import { splitWords } from '../exercises/splitWords';
import type { SetRecord, Workout } from '../history/workoutRecords';
import { LANGUAGES, type Language, type Localized } from '../language';
import { toLocalDate, type LocalDate } from '../localDate';
import type { BackupExercise, BackupSetting } from './backupData';
import {
  fileSettingsSchema,
  type FileCatalogItem,
  type FileCategory,
  type FileDatedEntry,
  type FileEnvelope,
  type FileExercise,
  type FileSet,
  type FileWorkout,
} from './fileSchemas';

/** A record without any date loses against every local edit. */
function parseUpdatedAt(time: string | undefined): number {
  return time === undefined ? 0 : Date.parse(time);
}

/** A time with an offset states its own local date. A UTC time is read in the phone's zone. */
function inferLocalDate(time: string): LocalDate {
  return time.endsWith('Z') ? toLocalDate(Date.parse(time)) : time.slice(0, 10);
}

export function decodeWorkout(workout: FileWorkout): Workout {
  return {
    id: workout.id,
    startedAt: Date.parse(workout.startedAt),
    localDate: workout.localDate ?? inferLocalDate(workout.startedAt),
    endedAt: Date.parse(workout.endedAt ?? workout.startedAt),
    customName: workout.nameEdited && workout.name.trim() !== '' ? workout.name : null,
    notes: workout.notes,
    status: 'finished',
    updatedAt: Date.parse(workout.updatedAt ?? workout.endedAt ?? workout.startedAt),
  };
}

export function decodeSet(set: FileSet): SetRecord {
  return {
    id: set.id,
    workoutId: set.workoutId,
    exerciseId: set.exerciseId ?? null,
    exerciseName: set.exerciseName,
    setIndex: set.setIndex,
    countMode: set.countMode ?? 'reps',
    repsTarget: set.repsTarget,
    repsDone: set.repsDone,
    secondSideRepsDone: set.secondSideRepsDone ?? null,
    loadKg: set.loadKg || null,
    tempoSec: set.tempoSec,
    workSec: set.workSec,
    restSec: set.restSec,
    endedAt: Date.parse(set.endedAt),
    localDate: set.localDate ?? inferLocalDate(set.endedAt),
  };
}

export function decodeDatedEntry<Entry extends FileDatedEntry>(
  entry: Entry,
): Omit<Entry, 'updatedAt'> & DatedEntry {
  return { ...entry, updatedAt: Date.parse(entry.updatedAt ?? entry.date) };
}

function decodeCatalogItem(item: FileCatalogItem): Omit<CategoryRecord, 'name'> {
  return {
    id: item.id,
    sortOrder: item.sortOrder,
    isDeleted: item.deleted,
    updatedAt: parseUpdatedAt(item.updatedAt),
  };
}

/**
 * A record without `updatedAt` spells out the bundled text in one language. Stored as an edit,
 * that text would replace its translations, so it becomes null.
 */
function omitBundledText<Text>(
  item: FileCatalogItem,
  text: Text,
  bundledTexts: Localized<Text> | undefined,
): Text | null {
  if (item.updatedAt !== undefined || !bundledTexts) return text;
  const json = JSON.stringify(text);
  return LANGUAGES.some((code) => JSON.stringify(bundledTexts[code]) === json) ? null : text;
}

export function decodeCategory(category: FileCategory): CategoryRecord {
  const bundledNames = BUNDLED_CATEGORIES_BY_ID.get(category.id)?.names;
  return {
    ...decodeCatalogItem(category),
    name: omitBundledText(category, category.name, bundledNames),
  };
}

/**
 * Muscles are free text in the file. "Upper back" matches `upperBack`. A list of only unknown
 * names gives null, so that a built-in exercise keeps its muscles.
 */
function selectKnownMuscles(names: string[] | null | undefined): MuscleGroup[] | null {
  if (!names) return null;
  const muscles = names
    .map((name) => splitWords(name).join(''))
    .flatMap((key) => MUSCLE_GROUPS.filter((muscle) => muscle.toLowerCase() === key));
  return names.length > 0 && muscles.length === 0 ? null : muscles;
}

/** A rename is the same in every language, so differing names of a built-in are bundled ones. */
function decodeExerciseName({ names, builtIn }: FileExercise, language: Language): string | null {
  if (names === null) return null;
  const isTranslated = new Set(Object.values(names)).size > 1;
  return builtIn && isTranslated ? null : names[language];
}

export function decodeExercise(exercise: FileExercise, language: Language): BackupExercise {
  return {
    ...decodeCatalogItem(exercise),
    name: decodeExerciseName(exercise, language),
    categoryId: exercise.categoryId,
    steps: omitBundledText(
      exercise,
      exercise.steps,
      BUNDLED_EXERCISES_BY_ID.get(exercise.id)?.steps,
    ),
    primaryMuscles: selectKnownMuscles(exercise.muscles),
    secondaryMuscles: selectKnownMuscles(exercise.secondaryMuscles),
    equipment: exercise.equipment ?? null,
    countMode: exercise.countMode ?? null,
    isUnilateral: exercise.isUnilateral ?? null,
    reps: exercise.reps,
    speedSec: exercise.speedSec,
    restSec: exercise.restSec,
    sets: exercise.sets,
    pictureBase64: exercise.pictureBase64 ?? null,
  };
}

export function decodeSettings({ settings, settingsUpdatedAt }: FileEnvelope): BackupSetting[] {
  return fileSettingsSchema.keyof().options.flatMap((id) => {
    const value = settings[id];
    if (value === undefined) return [];
    return { id, value, updatedAt: parseUpdatedAt(settingsUpdatedAt[id]) };
  });
}
