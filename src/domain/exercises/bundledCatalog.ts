import categoriesJson from '../../../assets/data/categories.json';
import exercisesJson from '../../../assets/data/exercises.json';
import type { BundledCategory, BundledExercise } from './exercise';
import { indexById } from './indexById';

export const BUNDLED_CATEGORIES: readonly BundledCategory[] = categoriesJson;

// A JSON import widens string unions to `string`. The tests validate the values, so that start-up
// does not have to.
export const BUNDLED_EXERCISES = exercisesJson as readonly BundledExercise[];

export const BUNDLED_CATEGORIES_BY_ID = indexById(BUNDLED_CATEGORIES);

export const BUNDLED_EXERCISES_BY_ID = indexById(BUNDLED_EXERCISES);
