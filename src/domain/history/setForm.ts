import { z } from 'zod';
import type { Exercise } from '../exercises/exercise';
import { isInRange, type Range } from '../range';
import { parseDecimal } from '../units/parseDecimal';
import { fromKilograms, toKilograms, type WeightUnit } from '../units/weight';
import { LOAD_LIMITS_KG, PARAMETER_LIMITS } from '../workout/parameters';
import { getTotalCount } from './totals';
import type { SetRecord, Workout } from './workoutRecords';

/** The text of each field. `load` is in the user's unit. */
export type SetFormValues = Record<'count' | 'secondSideCount' | 'load' | 'tempo' | 'rest', string>;

export interface SetFormOptions {
  unit: WeightUnit;
  formatNumber(value: number): string;
  describeRange(range: Range, isInteger: boolean): string;
}

const SECOND_SIDE_LIMITS: Range = { min: 0, max: PARAMETER_LIMITS.reps.max };

/** The rest that was taken can be skipped, extended or paused, so it is wider than the setting. */
const REST_LIMITS_SEC: Range = { min: 0, max: 3600 };

export function toSetFormValues(set: SetRecord, options: SetFormOptions): SetFormValues {
  return {
    count: String(set.repsDone),
    secondSideCount: String(set.secondSideRepsDone ?? ''),
    load: set.loadKg === null ? '' : options.formatNumber(fromKilograms(set.loadKg, options.unit)),
    tempo: options.formatNumber(set.tempoSec),
    rest: String(set.restSec),
  };
}

/** Validates the form of `set` and outputs the edited set. An untouched field keeps its value. */
export function createSetFormSchema(
  set: SetRecord,
  options: SetFormOptions,
): z.ZodType<SetRecord, SetFormValues> {
  const initialValues = toSetFormValues(set, options);

  /** Outputs undefined for an untouched field. An empty field counts as 0. */
  function createFieldSchema(
    name: keyof SetFormValues,
    range: Range,
    isInteger: boolean,
  ): z.ZodType<number | undefined, string> {
    return z.string().transform((text, context) => {
      if (text === initialValues[name]) return undefined;
      const value = text.trim() === '' ? 0 : parseDecimal(text);
      if (value !== null && isInRange(value, range) && (!isInteger || Number.isInteger(value))) {
        return value;
      }
      context.addIssue({ code: 'custom', message: options.describeRange(range, isInteger) });
      return z.NEVER;
    });
  }

  const loadLimits = { min: 0, max: Math.floor(fromKilograms(LOAD_LIMITS_KG.max, options.unit)) };
  return z
    .object({
      count: createFieldSchema('count', PARAMETER_LIMITS.reps, true),
      secondSideCount: createFieldSchema('secondSideCount', SECOND_SIDE_LIMITS, true),
      load: createFieldSchema('load', loadLimits, false),
      tempo: createFieldSchema('tempo', PARAMETER_LIMITS.speedSec, false),
      rest: createFieldSchema('rest', REST_LIMITS_SEC, true),
    })
    .transform(({ count, secondSideCount, load, tempo, rest }) => {
      const editedSet: SetRecord = {
        ...set,
        repsDone: count ?? set.repsDone,
        secondSideRepsDone: secondSideCount ?? set.secondSideRepsDone,
        loadKg: load === undefined ? set.loadKg : toKilograms(load, options.unit) || null,
        tempoSec: tempo ?? set.tempoSec,
        restSec: rest ?? set.restSec,
      };
      const isWorkChanged = [count, secondSideCount, tempo].some((value) => value !== undefined);
      return isWorkChanged ? { ...editedSet, workSec: estimateWorkSec(editedSet) } : editedSet;
    });
}

function estimateWorkSec(
  set: Pick<SetRecord, 'repsDone' | 'secondSideRepsDone' | 'tempoSec'>,
): number {
  return Math.round(getTotalCount(set) * set.tempoSec);
}

/** Returns a copy that sorts directly after `previousSet`, on the same day. */
export function createFollowingSet(previousSet: SetRecord, id: string): SetRecord {
  return {
    ...previousSet,
    id,
    setIndex: previousSet.setIndex + 1,
    restSec: 0,
    endedAt: previousSet.endedAt + 1,
  };
}

/** Returns a set with the exercise's defaults that sorts after all `workoutSets`. */
export function createExerciseSet(
  exercise: Exercise,
  identity: Pick<SetRecord, 'id' | 'exerciseName'>,
  workout: Workout,
  workoutSets: readonly SetRecord[],
): SetRecord {
  const lastSet = workoutSets.at(-1);
  const work = {
    repsDone: exercise.reps,
    secondSideRepsDone: exercise.isUnilateral ? exercise.reps : null,
    tempoSec: exercise.speedSec,
  };
  return {
    ...identity,
    ...work,
    workoutId: workout.id,
    exerciseId: exercise.id,
    setIndex: 0,
    countMode: exercise.countMode,
    repsTarget: exercise.reps,
    loadKg: null,
    workSec: estimateWorkSec(work),
    restSec: 0,
    endedAt: (lastSet?.endedAt ?? workout.startedAt) + 1,
    localDate: lastSet?.localDate ?? workout.localDate,
  };
}
