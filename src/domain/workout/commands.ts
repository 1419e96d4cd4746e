import type { WeightUnit } from '../units/weight';
import type { ParameterName } from './parameters';

/** Commands without an argument. */
export type ControlCommandType =
  | 'startCounting'
  | 'pauseCounting'
  | 'resumeCounting'
  | 'stopCounting'
  | 'decreaseRepDuration'
  | 'increaseRepDuration'
  | 'skipRest'
  | 'advanceSet'
  | 'advanceExercise'
  | 'loadCounter'
  | 'reportStatus'
  | 'startNewSession'
  | 'finishWorkout';

/** Commands with a number. Durations are in seconds. The reducer checks the range. */
export type ValueCommandType =
  'changeRepCount' | 'changeSetCount' | 'changeRepDuration' | 'changeRestDuration' | 'extendRest';

/** A number of reps or seconds. `unit` is set when the number was spoken as a duration. */
export interface Count {
  value: number;
  unit?: 'seconds';
}

/** What a button press or a spoken phrase asks for. Both produce the same values. */
export type WorkoutCommand =
  | { type: ControlCommandType }
  | { type: Exclude<ValueCommandType, 'changeRepCount'>; value: number }
  | ({ type: 'changeRepCount' } & Count)
  /** Without `unit`, `value` is in the user's unit. A `value` of 0 removes the load. */
  | { type: 'changeLoad'; value: number; unit?: WeightUnit }
  /** During a set that has reached `value`, it means that set, unless `targetsSavedSet` is true. */
  | ({ type: 'correctLastSet'; targetsSavedSet?: boolean } & Count)
  | { type: 'loadExercise'; exerciseId: string };

export const PARAMETER_COMMANDS: Record<ParameterName, ValueCommandType> = {
  reps: 'changeRepCount',
  speedSec: 'changeRepDuration',
  restSec: 'changeRestDuration',
  sets: 'changeSetCount',
};
