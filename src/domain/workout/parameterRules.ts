// The commands that change a value. Each takes effect at once, also during a set.
import { roundTo } from '../units/roundTo';
import { toKilograms, type WeightUnit } from '../units/weight';
import type { Count } from './commands';
import { completeExercise } from './exerciseRules';
import { LOAD_LIMITS_KG, PARAMETER_LIMITS, SPEED_STEP_SEC, type ParameterName } from './parameters';
import { endSideEarly, resizeRest, startRest } from './phaseRules';
import {
  checkCountUnit,
  checkRange,
  clearSpeech,
  refuseCommand,
  replyWithNotice,
  type Transition,
} from './transition';
import { getCountMode, getRemainingSec, isResting, isSetUnderway } from './workoutState';

/** Replies with the new value, or with the range when `value` is outside it. */
export function changeParameter(transition: Transition, name: ParameterName, value: number): void {
  const { state } = transition;
  if (!checkRange(transition, name, value, PARAMETER_LIMITS[name])) return;

  const step = name === 'speedSec' ? SPEED_STEP_SEC : 1;
  const roundedValue = Math.round(value / step) * step;
  state.parameters = { ...state.parameters, [name]: roundedValue };
  transition.replies.push({
    type: 'parameterChanged',
    name,
    value: roundedValue,
    countMode: getCountMode(state),
  });
  if (name === 'restSec' && isResting(state)) resizeRest(transition, roundedValue * 1000);
}

/** Ends a side that has reached the count, or a rest that has no set left to follow it. */
export function enforceCountAndSets(transition: Transition): void {
  const { state } = transition;
  if (state.progress.repIndex >= state.parameters.reps) {
    endSideEarly(transition);
  } else if (isResting(state) && state.setIndex >= state.parameters.sets) {
    clearSpeech(transition);
    completeExercise(transition);
  }
}

export function changeRepCount(transition: Transition, count: Count): void {
  if (!checkCountUnit(transition, count, getCountMode(transition.state))) return;
  changeParameter(transition, 'reps', count.value);
}

/** The rep in progress keeps its deadline; the new speed applies from the next rep. */
export function changeRepDuration(transition: Transition, value: number): void {
  if (getCountMode(transition.state) === 'seconds') return refuseCommand(transition, 'speedFixed');
  changeParameter(transition, 'speedSec', value);
}

/** Lengthens the current rest only. */
export function extendRest(transition: Transition, extensionSec: number): void {
  const { state, context } = transition;
  const { monotonicMs } = context.time;
  // "Add 30 seconds", said during the ticks, is recognised only after the rest has ended.
  const hasRestJustEnded =
    state.phase === 'countdown' && state.setIndex > 0 && !isSetUnderway(state);
  if (!isResting(state) && !hasRestJustEnded) return refuseCommand(transition, 'notResting');

  const currentSec = hasRestJustEnded ? 0 : (state.interval.endMs - state.interval.startMs) / 1000;
  const durationSec = Math.round(currentSec + extensionSec);
  // Only the upper limit applies, since a rest that follows an ended one can be short.
  const limits = PARAMETER_LIMITS.restSec;
  if (!checkRange(transition, 'restSec', Math.max(durationSec, limits.min), limits)) return;

  if (hasRestJustEnded) startRest(transition, monotonicMs);
  resizeRest(transition, durationSec * 1000);
  transition.replies.push({
    type: 'timeRemaining',
    durationSec: getRemainingSec(state, monotonicMs),
  });
}

export function changeLoad(transition: Transition, value: number, unit?: WeightUnit): void {
  const loadKg = toKilograms(roundTo(value, 2), unit ?? transition.context.settings.unit);
  if (!checkRange(transition, 'loadKg', loadKg, LOAD_LIMITS_KG)) return;

  transition.state.loadKg = loadKg > 0 ? loadKg : null;
  if (loadKg > 0) transition.replies.push({ type: 'loadChanged', loadKg });
  else replyWithNotice(transition, 'loadRemoved');
}
