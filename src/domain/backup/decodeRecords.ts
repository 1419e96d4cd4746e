// Converts validated file records to the app's records, and fills in the optional fields.
import type { DatedEntry } from '../body/bodyRecords';
import type { CategoryRecord } from '../exercises/catalogRecords';
import { MUSCLE_GROUPS, type MuscleGroup } from '../exercises/exercise';
import { splitWords } from '../exercises/splitWords';
import type { SetRecord, Workout } from '../history/workoutRecords';
import type { Language } from '../language';
import { toLocalDate, type LocalDate } from '../localDate';
import type { BackupExercise, BackupSetting } from './backupData';
import {
  fileSettingsSchema,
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

export function decodeCategory(category: FileCategory): CategoryRecord {
  return {
    id: category.id,
    name: category.name,
    sortOrder: category.sortOrder,
    isDeleted: category.deleted,
    updatedAt: parseUpdatedAt(category.updatedAt),
  };
}

/** Muscles are free text in the file. "Upper back" matches `upperBack`. */
function selectKnownMuscles(names: string[] | null | undefined): MuscleGroup[] | null {
  const keys = names?.map((name) => splitWords(name).join(''));
  return (
    keys?.flatMap((key) => MUSCLE_GROUPS.filter((muscle) => muscle.toLowerCase() === key)) ?? null
  );
}

/** A rename is the same in every language, so differing names of a built-in are bundled ones. */
function decodeExerciseName({ names, builtIn }: FileExercise, language: Language): string | null {
  if (names === null) return null;
  const isTranslated = new Set(Object.values(names)).size > 1;
  return builtIn && isTranslated ? null : names[language];
}

export function decodeExercise(exercise: FileExercise, language: Language): BackupExercise {
  return {
    ...decodeCategory({ ...exercise, name: decodeExerciseName(exercise, language) }),
    categoryId: exercise.categoryId,
    steps: exercise.steps,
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
