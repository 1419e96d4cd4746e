// The command that corrects how many reps were done.
import type { Count } from './commands';
import { PARAMETER_LIMITS } from './parameters';
import { endSideEarly } from './phaseRules';
import { updateLastSet } from './session';
import { checkCountUnit, checkRange, refuseCommand, type Transition } from './transition';
import { countProgressReps, getCountMode } from './workoutState';

/** "I did 8" at rep 9 comes from a user who has given up this set. At rep 2 it means the previous one. */
export function correctLastSet(
  transition: Transition,
  count: Count,
  targetsSavedSet = false,
): void {
  if (!checkRange(transition, 'reps', count.value, PARAMETER_LIMITS.reps)) return;
  const { state } = transition;
  const repCount = Math.round(count.value);
  const isCurrentSet = !targetsSavedSet && repCount <= state.progress.repIndex;
  const countMode = isCurrentSet ? getCountMode(state) : state.session?.lastSet?.countMode;
  if (countMode && !checkCountUnit(transition, count, countMode)) return;
  if (isCurrentSet) endSideAtRep(transition, repCount);
  else correctSavedSet(transition, repCount);
}

function endSideAtRep(transition: Transition, repIndex: number): void {
  const { state } = transition;
  const { progress } = state;
  const meanRepMs = progress.workMs / countProgressReps(progress);
  const workMs = progress.workMs - (progress.repIndex - repIndex) * meanRepMs;
  state.progress = { ...progress, repIndex, workMs };
  transition.replies.push({
    type: 'setCorrected',
    value: repIndex,
    countMode: getCountMode(state),
  });
  endSideEarly(transition);
}

/** For a per-side set, `repsDone` applies to each side that was begun. */
function correctSavedSet(transition: Transition, repsDone: number): void {
  const lastSet = transition.state.session?.lastSet;
  if (!lastSet) return refuseCommand(transition, 'noSetToCorrect');

  const { countMode } = lastSet;
  const secondSideRepsDone = lastSet.secondSideRepsDone ? repsDone : lastSet.secondSideRepsDone;
  const workSec = countMode === 'seconds' ? repsDone + (secondSideRepsDone ?? 0) : lastSet.workSec;
  updateLastSet(transition, { repsDone, secondSideRepsDone, workSec });
  transition.replies.push({ type: 'setCorrected', value: repsDone, countMode });
}
