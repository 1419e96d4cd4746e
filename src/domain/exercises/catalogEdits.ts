// Each edit returns the records to write. The caller sets their `updatedAt`.
import type { Language } from '../language';
import { buildCatalog } from './buildCatalog';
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
import type { Catalog, Exercise } from './exercise';

/** The editable fields of an exercise, with its text in one language. */
export interface ExerciseDraft extends Omit<
  Exercise,
  'id' | 'names' | 'aliases' | 'steps' | 'isBuiltIn'
> {
  name: string;
  steps: string[];
}

export type CatalogChanges = Partial<CatalogRecords>;

export function applyCategoryName(
  records: CatalogRecords,
  id: string,
  name: string,
  language: Language,
): CatalogChanges {
  const bundled = BUNDLED_CATEGORIES_BY_ID.get(id);
  const record = getCategoryRecord(records, id);
  const isNew = !bundled && record.name === null;
  return {
    categories: [
      {
        ...record,
        name: getOverride(name, bundled?.names[language]),
        sortOrder: isNew
          ? getNextSortOrder(records.categories, BUNDLED_CATEGORIES.length)
          : record.sortOrder,
      },
    ],
  };
}

/** Adds or edits an exercise. For a built-in one it stores only the fields that differ. */
export function applyExerciseDraft(
  records: CatalogRecords,
  id: string,
  draft: ExerciseDraft,
  language: Language,
): CatalogChanges {
  const bundled = BUNDLED_EXERCISES_BY_ID.get(id);
  const record = getExerciseRecord(records, id);
  const isSameCategory = draft.categoryId === (record.categoryId ?? bundled?.categoryId);
  return {
    exercises: [
      {
        ...record,
        sortOrder: isSameCategory
          ? record.sortOrder
          : getNextSortOrder(records.exercises, BUNDLED_EXERCISES.length),
        name: getOverride(draft.name, bundled?.names[language]),
        steps: getOverride(draft.steps, bundled?.steps[language]),
        categoryId: getOverride(draft.categoryId, bundled?.categoryId),
        primaryMuscles: getOverride(draft.primaryMuscles, bundled?.primaryMuscles),
        secondaryMuscles: getOverride(draft.secondaryMuscles, bundled?.secondaryMuscles),
        equipment: getOverride(draft.equipment, bundled?.equipment),
        countMode: getOverride(draft.countMode, bundled?.countMode),
        isUnilateral: getOverride(draft.isUnilateral, bundled?.isUnilateral),
        reps: getOverride(draft.reps, bundled?.reps),
        speedSec: getOverride(draft.speedSec, bundled?.speedSec),
        restSec: getOverride(draft.restSec, bundled?.restSec),
        sets: getOverride(draft.sets, bundled?.sets),
        pictureFileName: draft.pictureFileName,
      },
    ],
  };
}

export function applyCategoryOrder(records: CatalogRecords, ids: string[]): CatalogChanges {
  return {
    categories: ids.map((id, sortOrder) => ({ ...getCategoryRecord(records, id), sortOrder })),
  };
}

/** `ids` holds the exercises of one category. */
export function applyExerciseOrder(records: CatalogRecords, ids: string[]): CatalogChanges {
  return {
    exercises: ids.map((id, sortOrder) => ({ ...getExerciseRecord(records, id), sortOrder })),
  };
}

/** The record stays, so that importing an older export does not bring the exercise back. */
export function applyExerciseDeletion(records: CatalogRecords, ids: string[]): CatalogChanges {
  return {
    exercises: ids.map((id) => {
      const record = getExerciseRecord(records, id);
      // Only a built-in exercise can be restored, so only it keeps its picture.
      const pictureFileName = BUNDLED_EXERCISES_BY_ID.has(id) ? record.pictureFileName : null;
      return { ...record, isDeleted: true, pictureFileName };
    }),
  };
}

export function applyCategoryDeletion(records: CatalogRecords, id: string): CatalogChanges {
  const exercises = buildCatalog(records).exercisesByCategoryId.get(id) ?? [];
  return {
    categories: [{ ...getCategoryRecord(records, id), isDeleted: true }],
    ...applyExerciseDeletion(
      records,
      exercises.map((exercise) => exercise.id),
    ),
  };
}

/** Brings back every hidden built-in item, with the user's edits. */
export function applyBuiltInRestoration(records: CatalogRecords): CatalogChanges {
  const { exercisesById, exercisesByCategoryId } = buildCatalog(records);
  const isCategoryAvailable = (id: string | null): boolean =>
    id === null || BUNDLED_CATEGORIES_BY_ID.has(id) || exercisesByCategoryId.has(id);
  return {
    categories: records.categories
      .filter(({ id, isDeleted }) => isDeleted && BUNDLED_CATEGORIES_BY_ID.has(id))
      .map((record) => ({ ...record, isDeleted: false })),
    exercises: records.exercises
      .filter(({ id }) => BUNDLED_EXERCISES_BY_ID.has(id) && !exercisesById.has(id))
      .map((record) => ({
        ...record,
        isDeleted: false,
        categoryId: isCategoryAvailable(record.categoryId) ? record.categoryId : null,
      })),
  };
}

/** Counts categories and exercises together. */
export function countDeletedBuiltIns({ categories, exercises }: Catalog): number {
  const visibleCount = [...categories, ...exercises].filter((item) => item.isBuiltIn).length;
  return BUNDLED_CATEGORIES.length + BUNDLED_EXERCISES.length - visibleCount;
}

function getCategoryRecord(records: CatalogRecords, id: string): CategoryRecord {
  return records.categories.find((record) => record.id === id) ?? createCategoryRecord(id);
}

function getExerciseRecord(records: CatalogRecords, id: string): ExerciseRecord {
  return records.exercises.find((record) => record.id === id) ?? createExerciseRecord(id);
}

/** Returns a sort order after those of all `records` and of `bundledCount` untouched items. */
function getNextSortOrder(records: CategoryRecord[], bundledCount: number): number {
  return records.reduce(
    (next, { sortOrder }) => Math.max(next, (sortOrder ?? 0) + 1),
    bundledCount,
  );
}

function getOverride<Value>(value: Value, bundledValue: Value | undefined): Value | null {
  return JSON.stringify(value) === JSON.stringify(bundledValue) ? null : value;
}
