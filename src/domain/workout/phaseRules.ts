// Entering each phase. `startMs` is the deadline that caused the change, or the current time for
// a command, so that timer latency never accumulates.
import { findRestDeadlineMs } from './cueSchedule';
import { completeExercise } from './exerciseRules';
import type { Message } from './messages';
import { isSessionExpired, recordRest, saveSet, stopCounting } from './session';
import { clearSpeech, type Transition } from './transition';
import {
  createInterval,
  getPositionMs,
  type Interval,
  type Pause,
  type Phase,
} from './workoutState';

/** The countdown starts after this long even if the announcement never reports completion. */
const ANNOUNCEMENT_TIMEOUT_MS = 15_000;

function enterPhase({ state }: Transition, phase: Phase, interval: Interval): void {
  state.phase = phase;
  state.interval = interval;
  state.pause = null;
}

export function startAnnouncement(transition: Transition, message: Message): void {
  const { monotonicMs } = transition.context.time;
  enterPhase(transition, 'announcing', createInterval(monotonicMs, ANNOUNCEMENT_TIMEOUT_MS));
  transition.announcements.push(message);
}

/** The first digit is due at `startMs`. */
export function startCountdown(transition: Transition, startMs: number): void {
  const interval = createInterval(startMs, transition.context.settings.countdownSec * 1000);
  enterPhase(transition, 'countdown', { ...interval, deadlineMs: startMs });
}

export function startRep(transition: Transition, startMs: number): void {
  enterPhase(
    transition,
    'work',
    createInterval(startMs, transition.state.parameters.speedSec * 1000),
  );
}

/** Ends the counting of one side: the other side follows, or the set ends. */
export function endSide(transition: Transition, endMs: number): void {
  const { state } = transition;
  const { progress } = state;
  if (!state.exercise?.isUnilateral || progress.firstSideReps !== null)
    return endSet(transition, endMs);
  state.progress = { ...progress, firstSideReps: progress.repIndex, repIndex: 0 };
  startAnnouncement(transition, { type: 'notice', notice: 'switchSides' });
}

/** Ends the side on a command. A set left paused until its workout expired is only saved. */
export function endSideEarly(transition: Transition): void {
  if (isSessionExpired(transition)) stopCounting(transition);
  else endSide(transition, transition.context.time.monotonicMs);
}

export function endSet(transition: Transition, endMs: number): void {
  const { state } = transition;
  saveSet(transition);
  state.setIndex += 1;
  if (state.setIndex >= state.parameters.sets) return completeExercise(transition);

  startRest(transition, endMs);
  transition.announcements.push({ type: 'restStarted', durationSec: state.parameters.restSec });
}

export function startRest(transition: Transition, startMs: number): void {
  const durationMs = transition.state.parameters.restSec * 1000;
  enterPhase(transition, 'rest', createInterval(startMs, durationMs));
  scheduleRestCue(transition, startMs);
}

export function scheduleRestCue({ state, context }: Transition, afterMs: number): void {
  const deadlineMs = findRestDeadlineMs(state.interval, afterMs, context.settings.reminderEverySec);
  state.interval = { ...state.interval, deadlineMs };
}

export function endRest(transition: Transition, endMs: number): void {
  recordRest(transition);
  startCountdown(transition, endMs);
}

/** Moves the end of the current rest. The rest ends now if that much has already elapsed. */
export function resizeRest(transition: Transition, durationMs: number): void {
  const { state, context } = transition;
  const positionMs = getPositionMs(state, context.time.monotonicMs);
  const endMs = state.interval.startMs + durationMs;
  clearSpeech(transition);
  if (endMs > positionMs) {
    state.interval = { ...state.interval, endMs };
    return scheduleRestCue(transition, positionMs);
  }
  const { pause } = state;
  endRest(transition, context.time.monotonicMs);
  if (pause) pauseBeforeCountdown(transition, pause.reason);
}

export function pausePhase(
  { state, context }: Transition,
  phase: Pause['phase'],
  reason: Pause['reason'],
): void {
  state.phase = 'paused';
  state.pause = { phase, reason, startMs: context.time.monotonicMs };
}

/** Pauses so that resuming gives a full countdown and then continues with the next rep. */
export function pauseBeforeCountdown(transition: Transition, reason: Pause['reason']): void {
  startCountdown(transition, transition.context.time.monotonicMs);
  pausePhase(transition, 'countdown', reason);
}

export function resumePhase(transition: Transition, pause: Pause): void {
  const { startMs, endMs, deadlineMs, pausedMs } = transition.state.interval;
  const offsetMs = transition.context.time.monotonicMs - pause.startMs;
  enterPhase(transition, pause.phase, {
    startMs: startMs + offsetMs,
    endMs: endMs + offsetMs,
    deadlineMs: deadlineMs + offsetMs,
    pausedMs: pausedMs + offsetMs,
  });
}
