// The stored form of an open workout. Monotonic times mean nothing after a relaunch, so a rest is
// stored by its end on the wall clock.
import { handleStall } from './deadlineRules';
import { pausePhase, scheduleRestCue } from './phaseRules';
import type { Time, Transition } from './transition';
import {
  createInterval,
  getRemainingMs,
  isResting,
  type Session,
  type WorkoutState,
} from './workoutState';

export interface LiveState extends Pick<
  WorkoutState,
  'phase' | 'exercise' | 'queue' | 'parameters' | 'loadKg' | 'setIndex' | 'progress'
> {
  session: Session;
  rest: {
    durationMs: number;
    remainingMs: number;
    pausedMs: number;
    /** Null while the rest is paused. */
    restEndsAt: number | null;
  } | null;
}

/** Returns null when no workout is open. */
export function toLiveState(state: WorkoutState, time: Time): LiveState | null {
  const { phase, exercise, queue, parameters, loadKg, setIndex, progress, session, interval } =
    state;
  if (!session) return null;

  const remainingMs = getRemainingMs(state, time.monotonicMs);
  const rest = {
    durationMs: interval.endMs - interval.startMs,
    remainingMs,
    pausedMs: interval.pausedMs,
    restEndsAt: phase === 'rest' ? Math.round(time.epochMs + remainingMs) : null,
  };
  return {
    phase,
    exercise,
    queue,
    parameters,
    loadKg,
    setIndex,
    progress,
    session,
    rest: isResting(state) ? rest : null,
  };
}

/** A running rest continues. Anything else that was underway waits, paused, for the user. */
export function restoreLiveState(transition: Transition, { rest, ...fields }: LiveState): void {
  const { state, context } = transition;
  const { monotonicMs, epochMs } = context.time;
  Object.assign(state, fields);
  state.isRecoveryPending = true;
  if (state.phase === 'idle') return;

  if (rest) {
    // The minimum keeps a system clock that was set back from lengthening the rest.
    const remainingMs = Math.min(rest.remainingMs, (rest.restEndsAt ?? Infinity) - epochMs);
    const startMs = monotonicMs + remainingMs - rest.durationMs;
    state.interval = { ...createInterval(startMs, rest.durationMs), pausedMs: rest.pausedMs };
    if (rest.restEndsAt === null) {
      scheduleRestCue(transition, monotonicMs);
      return pausePhase(transition, 'rest', 'user');
    }
  }
  handleStall(transition);
}
