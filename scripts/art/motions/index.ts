import type { MotionTable } from '../motion/motionFormat';
import { ARM_MOTIONS } from './arms';
import { BACK_MOTIONS } from './back';
import { CARDIO_MOTIONS } from './cardio';
import { CHEST_MOTIONS } from './chest';
import { CORE_MOTIONS } from './core';
import { FULL_BODY_MOTIONS } from './fullBody';
import { GLUTE_MOTIONS } from './glutes';
import { LEG_MOTIONS } from './legs';
import { SHOULDER_MOTIONS } from './shoulders';
import { STRETCHING_MOTIONS } from './stretching';

const MOTIONS_BY_CATEGORY_ID: Record<string, MotionTable> = {
  chest: CHEST_MOTIONS,
  back: BACK_MOTIONS,
  shoulders: SHOULDER_MOTIONS,
  arms: ARM_MOTIONS,
  legs: LEG_MOTIONS,
  glutes: GLUTE_MOTIONS,
  core: CORE_MOTIONS,
  'full-body': FULL_BODY_MOTIONS,
  cardio: CARDIO_MOTIONS,
  stretching: STRETCHING_MOTIONS,
};

export const MOTIONS: MotionTable = Object.assign({}, ...Object.values(MOTIONS_BY_CATEGORY_ID));

/** Expands exercise and category ids to exercise ids. No `selectors` selects every exercise. */
export function selectExerciseIds(selectors: readonly string[]): string[] {
  if (selectors.length === 0) return Object.keys(MOTIONS);
  return selectors.flatMap((selector) => {
    if (selector in MOTIONS) return [selector];
    if (selector in MOTIONS_BY_CATEGORY_ID) return Object.keys(MOTIONS_BY_CATEGORY_ID[selector]);
    throw new Error(`"${selector}" is neither an exercise id nor a category id`);
  });
}
