import weekPlansJson from '../../../assets/data/weekPlans.json';
import type { Catalog, Exercise } from '../exercises/exercise';
import { listQueueExercises } from '../workout/exerciseQueue';
import type { Goal } from './goal';

export const PLACES = ['gym', 'home'] as const;

export type Place = (typeof PLACES)[number];

/** A 'recovery' day has light movement and stretches. A 'rest' day has no exercises. */
export const DAY_FOCUSES = [
  'fullBody',
  'upperBody',
  'lowerBody',
  'push',
  'pull',
  'core',
  'cardioCore',
  'recovery',
  'rest',
] as const;

export type DayFocus = (typeof DAY_FOCUSES)[number];

export interface PlanDay {
  focus: DayFocus;
  exercises: Exercise[];
  /** The sum of the exercises' rounded minutes, so that a day's figures add up on screen. */
  minutes: number;
}

type WeekPlans = Record<Goal, Record<Place, { focus: DayFocus; exerciseIds: string[] }[]>>;

/** Seven days, Monday first. A JSON import widens `focus` to `string`; the tests validate it. */
export const WEEK_PLANS = weekPlansJson as WeekPlans;

/** Counts a rest after the last set too, which is the time to set up the next exercise. */
export function estimateMinutes(exercise: Exercise): number {
  const sideCount = exercise.isUnilateral ? 2 : 1;
  const setSec = sideCount * exercise.reps * exercise.speedSec + exercise.restSec;
  return Math.round((exercise.sets * setSec) / 60);
}

/** Returns seven days, Monday first, with the user's edits and without deleted exercises. */
export function buildWeekPlan(goal: Goal, place: Place, catalog: Catalog): PlanDay[] {
  return WEEK_PLANS[goal][place].map(({ focus, exerciseIds }) => {
    const exercises = listQueueExercises({ kind: 'plan', exerciseIds }, catalog);
    const minutes = exercises.reduce((total, exercise) => total + estimateMinutes(exercise), 0);
    return { focus, exercises, minutes };
  });
}
