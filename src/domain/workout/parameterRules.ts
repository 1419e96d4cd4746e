// The commands that change a value. Each takes effect at once, also during a set.
import { isInRange, type Range } from '../range';
import { roundTo } from '../units/roundTo';
import { toKilograms, type WeightUnit } from '../units/weight';
import { completeExercise } from './exerciseRules';
import { LOAD_LIMITS_KG, PARAMETER_LIMITS, SPEED_STEP_SEC, type ParameterName } from './parameters';
import { endSide, resizeRest } from './phaseRules';
import { updateLastSet } from './session';
import { refuseCommand, replyWithNotice, type Transition } from './transition';
import { getCountMode, getRemainingMs, isResting } from './workoutState';

export function changeRepCount(transition: Transition, value: number): void {
  const { state, context } = transition;
  if (!changeParameter(transition, 'reps', value)) return;
  if (state.progress.repIndex >= state.parameters.reps)
    endSide(transition, context.time.monotonicMs);
}

export function changeSetCount(transition: Transition, value: number): void {
  const { state } = transition;
  if (!changeParameter(transition, 'sets', value)) return;
  if (isResting(state) && state.setIndex >= state.parameters.sets) completeExercise(transition);
}

/** The rep in progress keeps its deadline; the new speed applies from the next rep. */
export function changeRepDuration(transition: Transition, value: number): void {
  if (getCountMode(transition.state) === 'seconds') return refuseCommand(transition, 'speedFixed');
  changeParameter(transition, 'speedSec', value);
}

export function changeRestDuration(transition: Transition, value: number): void {
  const { state } = transition;
  if (!changeParameter(transition, 'restSec', value)) return;
  if (isResting(state)) resizeRest(transition, state.parameters.restSec * 1000);
}

/** Lengthens the current rest only. */
export function extendRest(transition: Transition, extensionSec: number): void {
  const { state, context } = transition;
  if (!isResting(state)) return refuseCommand(transition, 'notResting');
  const durationSec = Math.round(
    (state.interval.endMs - state.interval.startMs) / 1000 + extensionSec,
  );
  if (!checkRange(transition, 'restSec', durationSec, PARAMETER_LIMITS.restSec)) return;

  resizeRest(transition, durationSec * 1000);
  const remainingSec = Math.ceil(getRemainingMs(state, context.time.monotonicMs) / 1000);
  transition.replies.push({ type: 'timeRemaining', durationSec: remainingSec });
}

export function changeLoad(transition: Transition, value: number, unit?: WeightUnit): void {
  const loadKg = toKilograms(roundTo(value, 2), unit ?? transition.context.settings.unit);
  if (!checkRange(transition, 'loadKg', loadKg, LOAD_LIMITS_KG)) return;

  transition.state.loadKg = loadKg > 0 ? loadKg : null;
  if (loadKg > 0) transition.replies.push({ type: 'loadChanged', loadKg });
  else replyWithNotice(transition, 'loadRemoved');
}

/** For a per-side set, `value` applies to each side that was begun. */
export function correctLastSet(transition: Transition, value: number): void {
  const lastSet = transition.state.session?.lastSet;
  if (!lastSet) return refuseCommand(transition, 'noSetToCorrect');
  if (!checkRange(transition, 'reps', value, PARAMETER_LIMITS.reps)) return;

  const { countMode } = lastSet;
  const repsDone = Math.round(value);
  const secondSideRepsDone = lastSet.secondSideRepsDone ? repsDone : lastSet.secondSideRepsDone;
  const workSec = countMode === 'seconds' ? repsDone + (secondSideRepsDone ?? 0) : lastSet.workSec;
  updateLastSet(transition, { repsDone, secondSideRepsDone, workSec });
  transition.replies.push({ type: 'setCorrected', value: repsDone, countMode });
}

/** Returns false, after replying with the range, when `value` is outside it. */
function changeParameter(transition: Transition, name: ParameterName, value: number): boolean {
  const { state } = transition;
  if (!checkRange(transition, name, value, PARAMETER_LIMITS[name])) return false;

  const step = name === 'speedSec' ? SPEED_STEP_SEC : 1;
  const roundedValue = Math.round(value / step) * step;
  state.parameters = { ...state.parameters, [name]: roundedValue };
  transition.replies.push({
    type: 'parameterChanged',
    name,
    value: roundedValue,
    countMode: getCountMode(state),
  });
  return true;
}

function checkRange(
  transition: Transition,
  name: ParameterName | 'loadKg',
  value: number,
  range: Range,
): boolean {
  if (isInRange(value, range)) return true;
  transition.replies.push({ type: 'outOfRange', name, range });
  return false;
}
