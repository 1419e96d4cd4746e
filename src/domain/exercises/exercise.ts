import type { Localized } from '../language';
import type { CountMode, WorkoutParameters } from '../workout/parameters';

export const MUSCLE_GROUPS = [
  'chest',
  'deltoids',
  'biceps',
  'triceps',
  'forearms',
  'trapezius',
  'upperBack',
  'lats',
  'lowerBack',
  'abs',
  'obliques',
  'hipFlexors',
  'glutes',
  'quadriceps',
  'hamstrings',
  'adductors',
  'calves',
] as const;

export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EQUIPMENT_TYPES = [
  'dumbbell',
  'barbell',
  'kettlebell',
  'cable',
  'machine',
  'bench',
  'pullUpBar',
  'dipBars',
  'box',
  'band',
  'jumpRope',
] as const;

export type Equipment = (typeof EQUIPMENT_TYPES)[number];

/** An entry of assets/data/exercises.json. */
export interface BundledExercise extends WorkoutParameters {
  id: string;
  categoryId: string;
  names: Localized;
  /** Other names that load the exercise by voice or find it in search. */
  aliases: Localized<string[]>;
  steps: Localized<string[]>;
  primaryMuscles: MuscleGroup[];
  secondaryMuscles: MuscleGroup[];
  /** Empty for a body-weight exercise. */
  equipment: Equipment[];
  countMode: CountMode;
  isUnilateral: boolean;
}

/** A built-in or custom exercise with the user's edits applied. */
export interface Exercise extends BundledExercise {
  isBuiltIn: boolean;
  /** The user's picture, as a file name in `PictureStore`. */
  pictureFileName: string | null;
}

/** An entry of assets/data/categories.json. */
export interface BundledCategory {
  id: string;
  names: Localized;
}

export interface Category extends BundledCategory {
  isBuiltIn: boolean;
}

/** The categories and exercises that are not deleted, in the user's order. */
export interface Catalog {
  categories: Category[];
  exercises: Exercise[];
  exercisesById: ReadonlyMap<string, Exercise>;
  /** Has an entry for every category, including an empty one. */
  exercisesByCategoryId: ReadonlyMap<string, Exercise[]>;
}
