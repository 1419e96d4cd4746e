import { useTranslation } from 'react-i18next';
import { isInRange, type Range } from '../../domain/range';
import { fromKilograms } from '../../domain/units/weight';
import { PARAMETER_COMMANDS, type WorkoutCommand } from '../../domain/workout/commands';
import {
  LOAD_LIMITS_KG,
  PARAMETER_LIMITS,
  type ParameterName,
} from '../../domain/workout/parameters';
import { getCountMode } from '../../domain/workout/workoutState';
import { useAppStores, useSetting } from '../useAppStores';

export type EntryName = ParameterName | 'load' | 'lastSet';

const PRESETS = {
  reps: [5, 8, 10, 12, 15, 20],
  time: [20, 30, 45, 60, 90, 120],
  speedSec: [1, 1.5, 2, 2.5, 3, 4],
  restSec: [30, 60, 90, 120, 180, 300],
  sets: [1, 2, 3, 4, 5, 6],
};

/** One plate pair, in each unit. */
const LOAD_STEPS = { kg: 2.5, lb: 5 };

/** One value that the user can type or pick directly. */
export interface ValueEntry {
  title: string;
  currentValue: number;
  range: Range;
  /** A duration is typed as minutes and seconds. */
  kind: 'integer' | 'decimal' | 'duration';
  suffix?: string;
  presets: number[];
  createCommand(value: number): WorkoutCommand;
}

/** Returns a function that describes the entry from the workout's current values. */
export function useValueEntry(): (name: EntryName) => ValueEntry {
  const { t } = useTranslation();
  const { workoutStore } = useAppStores();
  const unit = useSetting('unit');

  return (name) => {
    const { workout } = workoutStore.getState();
    if (name === 'load') {
      const currentValue = fromKilograms(workout.loadKg ?? 0, unit);
      const range = { min: 0, max: fromKilograms(LOAD_LIMITS_KG.max, unit) };
      const nearbyLoads =
        workout.loadKg === null
          ? [2, 4, 8, 16, 24].map((factor) => factor * LOAD_STEPS[unit])
          : listNeighbors(currentValue, LOAD_STEPS[unit], range);
      return {
        title: t('train.entry.load'),
        currentValue,
        range,
        kind: 'decimal',
        suffix: t(`common.units.${unit}`),
        presets: [0, ...nearbyLoads.filter((load) => load > 0)],
        createCommand: (value) => ({ type: 'changeLoad', value }),
      };
    }
    if (name === 'lastSet') {
      const { repsDone = 1, countMode = 'reps' } = workout.session?.lastSet ?? {};
      const isTimed = countMode === 'seconds';
      return {
        title: t('train.entry.lastSet'),
        currentValue: repsDone,
        range: PARAMETER_LIMITS.reps,
        kind: isTimed ? 'duration' : 'integer',
        presets: listNeighbors(repsDone, isTimed ? 5 : 1, PARAMETER_LIMITS.reps),
        createCommand: (value) => ({ type: 'correctLastSet', value, targetsSavedSet: true }),
      };
    }
    const isTime = name === 'reps' && getCountMode(workout) === 'seconds';
    const numberKind = name === 'speedSec' ? 'decimal' : 'integer';
    return {
      title: isTime ? t('train.time') : t(`common.parameters.${name}`),
      currentValue: workout.parameters[name],
      range: PARAMETER_LIMITS[name],
      kind: isTime || name === 'restSec' ? 'duration' : numberKind,
      suffix: name === 'speedSec' ? t('train.entry.secondsPerRep') : undefined,
      presets: PRESETS[isTime ? 'time' : name],
      createCommand: (value) => ({ type: PARAMETER_COMMANDS[name], value }),
    };
  };
}

function listNeighbors(value: number, step: number, range: Range): number[] {
  return [-2, -1, 0, 1, 2]
    .map((offset) => value + offset * step)
    .filter((neighbor) => isInRange(neighbor, range));
}
