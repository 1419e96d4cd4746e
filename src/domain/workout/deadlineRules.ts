// What happens when time passes.
import { FINAL_SECOND_COUNT, findTimedSetMessage } from './cueSchedule';
import {
  endRest,
  endSide,
  pauseBeforeCountdown,
  scheduleRestCue,
  startCountdown,
  startRep,
} from './phaseRules';
import { updateSession } from './session';
import { announceNotice, type Transition } from './transition';
import { getCountMode, isRunning } from './workoutState';

/** A deadline handled later than this means that the process was frozen. */
const STALL_THRESHOLD_MS = 2000;

/** A cue later than this would mislead, so it is dropped. */
const STALE_CUE_THRESHOLD_MS = 500;

/** Keeps floating-point error from making a deadline that is due look as if it were still ahead. */
const TOLERANCE_MS = 0.001;

/** Handles every deadline up to the current time, in order. */
export function handleDueDeadlines(transition: Transition): void {
  const { state, context } = transition;
  while (isRunning(state)) {
    // Only a rest runs during a call, whichever deadline or command has ended it.
    if (state.isCallActive && state.phase !== 'rest')
      return pauseBeforeCountdown(transition, 'call');

    const latenessMs = context.time.monotonicMs - state.interval.deadlineMs;
    if (latenessMs < -TOLERANCE_MS) return;

    const isOnTime = latenessMs <= STALE_CUE_THRESHOLD_MS;
    if (latenessMs > STALL_THRESHOLD_MS) {
      handleStall(transition);
      // With the phone in a pocket, a silent pause cannot be told from a crash.
      if (state.pause) announceNotice(transition, 'paused');
    } else if (state.phase === 'announcing') startCountdown(transition, context.time.monotonicMs);
    else if (state.phase === 'countdown') handleCountdownDeadline(transition, isOnTime);
    else if (state.phase === 'work') handleRepDeadline(transition, isOnTime);
    else handleRestDeadline(transition, isOnTime);
  }
}

/** A rest runs on through a stall. Reps are never credited for it, and counting never restarts. */
export function handleStall(transition: Transition): void {
  const { state, context } = transition;
  const { monotonicMs } = context.time;
  if (state.phase === 'rest') {
    if (monotonicMs < state.interval.endMs) return scheduleRestCue(transition, monotonicMs);
    endRest(transition, monotonicMs);
  }
  pauseBeforeCountdown(transition, 'interruption');
}

function getSecondsAfterDeadline({ state }: Transition): number {
  return Math.round((state.interval.endMs - state.interval.deadlineMs) / 1000);
}

function handleCountdownDeadline(transition: Transition, isOnTime: boolean): void {
  const { state, cues } = transition;
  const remainingSec = getSecondsAfterDeadline(transition);
  if (remainingSec === 0) {
    if (isOnTime) cues.push({ type: 'sound', name: 'start' });
    return startRep(transition, state.interval.endMs);
  }
  if (isOnTime) cues.push({ type: 'number', value: remainingSec });
  state.interval = { ...state.interval, deadlineMs: state.interval.deadlineMs + 1000 };
}

function handleRepDeadline(transition: Transition, isOnTime: boolean): void {
  const { state, context } = transition;
  const { startMs, endMs } = state.interval;
  const { epochMs } = context.time;
  state.progress = {
    ...state.progress,
    repIndex: state.progress.repIndex + 1,
    workMs: state.progress.workMs + endMs - startMs,
    lastRepAt: epochMs,
  };
  updateSession(transition, { lastActivityAt: epochMs });
  if (isOnTime) addRepCues(transition);

  if (state.progress.repIndex >= state.parameters.reps) endSide(transition, endMs);
  else startRep(transition, endMs);
}

function addRepCues({ state, cues, announcements }: Transition): void {
  const { repIndex } = state.progress;
  if (getCountMode(state) === 'reps') {
    cues.push({ type: 'number', value: repIndex }, { type: 'haptic' });
    return;
  }
  const remainingSec = state.parameters.reps - repIndex;
  const message = findTimedSetMessage(repIndex, state.parameters.reps);
  if (message) announcements.push(message);
  if (remainingSec > 0 && remainingSec <= FINAL_SECOND_COUNT) {
    cues.push({ type: 'number', value: remainingSec }, { type: 'haptic' });
  }
}

function handleRestDeadline(transition: Transition, isOnTime: boolean): void {
  const { state, cues, announcements } = transition;
  const remainingSec = getSecondsAfterDeadline(transition);
  if (remainingSec === 0) {
    endRest(transition, state.interval.endMs);
    if (state.isRecoveryPending) pauseBeforeCountdown(transition, 'interruption');
    return;
  }
  if (isOnTime && remainingSec <= FINAL_SECOND_COUNT) cues.push({ type: 'sound', name: 'tick' });
  else if (isOnTime) announcements.push({ type: 'timeRemaining', durationSec: remainingSec });
  scheduleRestCue(transition, state.interval.deadlineMs);
}
