import { LANGUAGES, type Localized } from '../language';
import { DEFAULT_PARAMETERS } from '../workout/parameters';
import {
  BUNDLED_CATEGORIES,
  BUNDLED_CATEGORIES_BY_ID,
  BUNDLED_EXERCISES,
  BUNDLED_EXERCISES_BY_ID,
} from './bundledCatalog';
import {
  createCategoryRecord,
  createExerciseRecord,
  type CatalogRecords,
  type CategoryRecord,
  type ExerciseRecord,
} from './catalogRecords';
import type { BundledExercise, Catalog, Category, Exercise } from './exercise';
import { indexById } from './indexById';

/** Supplies the fields that the record of a custom exercise leaves null. */
const CUSTOM_EXERCISE_DEFAULTS: Omit<BundledExercise, 'id'> = {
  categoryId: '',
  names: localizeValue(''),
  aliases: localizeValue([]),
  steps: localizeValue([]),
  primaryMuscles: [],
  secondaryMuscles: [],
  equipment: [],
  countMode: 'reps',
  isUnilateral: false,
  ...DEFAULT_PARAMETERS,
};

/** Applies the user's records to the bundled content. */
export function buildCatalog(records: CatalogRecords): Catalog {
  const categories = listVisibleRecords(
    BUNDLED_CATEGORIES,
    restoreUsedCategories(records),
    createCategoryRecord,
  ).map(buildCategory);

  const exercisesByCategoryId = new Map<string, Exercise[]>(categories.map(({ id }) => [id, []]));
  for (const record of listVisibleRecords(
    BUNDLED_EXERCISES,
    records.exercises,
    createExerciseRecord,
  )) {
    const exercise = buildExercise(record);
    // A deleted category has no entry, which hides its exercises.
    exercisesByCategoryId.get(exercise.categoryId)?.push(exercise);
  }

  const exercises = [...exercisesByCategoryId.values()].flat();
  return { categories, exercises, exercisesById: indexById(exercises), exercisesByCategoryId };
}

/**
 * An import can delete a custom category without the exercises that the other phone never had.
 * Nothing else restores such a category, so it stays for as long as it holds one.
 */
function restoreUsedCategories({ categories, exercises }: CatalogRecords): CategoryRecord[] {
  const usedIds = new Set(
    exercises.filter(({ isDeleted }) => !isDeleted).map(({ categoryId }) => categoryId),
  );
  return categories.map((record) =>
    usedIds.has(record.id) && !BUNDLED_CATEGORIES_BY_ID.has(record.id)
      ? { ...record, isDeleted: false }
      : record,
  );
}

/**
 * Returns one record per item that is not deleted, in display order. A built-in item without a
 * `sortOrder` sorts by its index in `bundledItems`.
 */
function listVisibleRecords<ItemRecord extends CategoryRecord>(
  bundledItems: readonly { id: string }[],
  records: readonly ItemRecord[],
  createRecord: (id: string) => ItemRecord,
): ItemRecord[] {
  const recordsById = indexById([...bundledItems.map(({ id }) => createRecord(id)), ...records]);
  const bundledIds = new Set(bundledItems.map(({ id }) => id));
  return (
    [...recordsById.values()]
      .map((record, index) => ({ record, sortOrder: record.sortOrder ?? index }))
      // An imported edit of a built-in item that this version lacks has no name to show.
      .filter(({ record }) => !record.isDeleted && (bundledIds.has(record.id) || record.name))
      .sort((left, right) => left.sortOrder - right.sortOrder)
      .map(({ record }) => record)
  );
}

function buildCategory({ id, name }: CategoryRecord): Category {
  const bundled = BUNDLED_CATEGORIES_BY_ID.get(id);
  return {
    id,
    names: bundled && name === null ? bundled.names : localizeValue(name ?? ''),
    isBuiltIn: bundled !== undefined,
  };
}

function buildExercise(record: ExerciseRecord): Exercise {
  const bundled = BUNDLED_EXERCISES_BY_ID.get(record.id);
  const base = bundled ?? CUSTOM_EXERCISE_DEFAULTS;
  const countMode = record.countMode ?? base.countMode;
  return {
    id: record.id,
    categoryId: record.categoryId ?? base.categoryId,
    names: record.name === null ? base.names : localizeValue(record.name),
    aliases: bundled && record.name !== null ? addNamesToAliases(bundled) : base.aliases,
    steps: record.steps === null ? base.steps : localizeValue(record.steps),
    primaryMuscles: record.primaryMuscles ?? base.primaryMuscles,
    secondaryMuscles: record.secondaryMuscles ?? base.secondaryMuscles,
    equipment: record.equipment ?? base.equipment,
    countMode,
    isUnilateral: record.isUnilateral ?? base.isUnilateral,
    reps: record.reps ?? base.reps,
    speedSec: countMode === 'seconds' ? 1 : (record.speedSec ?? base.speedSec),
    restSec: record.restSec ?? base.restSec,
    sets: record.sets ?? base.sets,
    isBuiltIn: bundled !== undefined,
    pictureFileName: record.pictureFileName,
  };
}

/** Keeps a renamed exercise reachable by its original name, in speech and in search. */
function addNamesToAliases({ names, aliases }: BundledExercise): Localized<string[]> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, [names[language], ...aliases[language]]]),
  ) as Localized<string[]>;
}

/** The user's own text shows in every language. */
function localizeValue<Value>(value: Value): Localized<Value> {
  return { en: value, id: value, zh: value };
}
