import { clampToRange, type Range } from '../range';

/** 'seconds' marks a timed set: the count is a duration and the speed is fixed at 1. */
export const COUNT_MODES = ['reps', 'seconds'] as const;

export type CountMode = (typeof COUNT_MODES)[number];

/** The four values that the user sets before or during an exercise. */
export interface WorkoutParameters {
  reps: number;
  speedSec: number;
  restSec: number;
  sets: number;
}

export type ParameterName = keyof WorkoutParameters;

export const PARAMETER_LIMITS: Record<ParameterName, Range> = {
  reps: { min: 1, max: 999 },
  speedSec: { min: 1, max: 10 },
  restSec: { min: 30, max: 900 },
  sets: { min: 1, max: 50 },
};

export const SPEED_STEP_SEC = 0.5;

export const LOAD_LIMITS_KG: Range = { min: 0, max: 1000 };

export const DEFAULT_PARAMETERS: WorkoutParameters = {
  reps: 10,
  speedSec: 2,
  restSec: 60,
  sets: 3,
};

/** Returns the value after one press of a stepper: the next multiple of the parameter's step. */
export function stepParameter(
  name: ParameterName,
  value: number,
  direction: -1 | 1,
  countMode: CountMode,
): number {
  const step = {
    reps: countMode === 'seconds' ? 5 : 1,
    speedSec: SPEED_STEP_SEC,
    restSec: 15,
    sets: 1,
  }[name];
  const stepCount = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return clampToRange(stepCount * step, PARAMETER_LIMITS[name]);
}
