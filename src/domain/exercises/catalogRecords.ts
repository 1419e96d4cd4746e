// The database stores only what the user made or changed. In the record of a built-in item, null
// means "use the bundled value", so a content update never overwrites an edit.
import type { CountMode } from '../workout/parameters';
import type { Equipment, MuscleGroup } from './exercise';

export interface CategoryRecord {
  id: string;
  name: string | null;
  sortOrder: number | null;
  isDeleted: boolean;
  updatedAt: number;
}

export interface ExerciseRecord extends CategoryRecord {
  categoryId: string | null;
  steps: string[] | null;
  primaryMuscles: MuscleGroup[] | null;
  secondaryMuscles: MuscleGroup[] | null;
  equipment: Equipment[] | null;
  countMode: CountMode | null;
  isUnilateral: boolean | null;
  reps: number | null;
  speedSec: number | null;
  restSec: number | null;
  sets: number | null;
  pictureFileName: string | null;
}

export interface CatalogRecords {
  categories: CategoryRecord[];
  exercises: ExerciseRecord[];
}

/** Returns the record that overrides nothing. */
export function createCategoryRecord(id: string): CategoryRecord {
  return { id, name: null, sortOrder: null, isDeleted: false, updatedAt: 0 };
}

/** Returns the record that overrides nothing. */
export function createExerciseRecord(id: string): ExerciseRecord {
  return {
    ...createCategoryRecord(id),
    categoryId: null,
    steps: null,
    primaryMuscles: null,
    secondaryMuscles: null,
    equipment: null,
    countMode: null,
    isUnilateral: null,
    reps: null,
    speedSec: null,
    restSec: null,
    sets: null,
    pictureFileName: null,
  };
}
