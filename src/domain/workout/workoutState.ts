// `…Ms` times are on the monotonic clock. `…At` times are epoch milliseconds.
import type { Exercise } from '../exercises/exercise';
import type { SetRecord } from '../history/workoutRecords';
import type { CountMode, WorkoutParameters } from './parameters';

/** 'announcing' is the spoken sentence before a countdown: the read-back or "Switch sides". */
export type Phase = 'idle' | 'announcing' | 'countdown' | 'work' | 'rest' | 'paused';

/** A copy of the catalogue entry, so that editing or deleting it cannot disturb a running set. */
export interface LoadedExercise extends Pick<
  Exercise,
  'id' | 'categoryId' | 'names' | 'countMode' | 'isUnilateral' | 'equipment'
> {
  defaults: WorkoutParameters;
}

/** The exercises shown in the strip. */
export type ExerciseQueue =
  { kind: 'category'; categoryId: string } | { kind: 'plan'; exerciseIds: string[] };

/** The open workout. */
export interface Session {
  workoutId: string;
  startedAt: number;
  /** The last start, resume, skipped rest or rep. Changing a setting is not activity. */
  lastActivityAt: number;
  savedSetCount: number;
  lastSet: SetRecord | null;
  completedExerciseIds: string[];
}

/** The part of the current set that is done but not saved yet. */
export interface SetProgress {
  /** Reps reached on the current side. */
  repIndex: number;
  /** Non-null on the second side of a per-side set. */
  firstSideReps: number | null;
  workMs: number;
  lastRepAt: number;
}

/** The running announcement, countdown, rep or rest. */
export interface Interval {
  startMs: number;
  endMs: number;
  /** The next cue, or `endMs` when none remains. */
  deadlineMs: number;
  /** Time spent paused. `startMs` has already been moved later by this amount. */
  pausedMs: number;
}

export interface Pause {
  /** The phase that resuming enters. */
  phase: 'countdown' | 'work' | 'rest';
  startMs: number;
  reason: 'user' | 'call' | 'interruption';
}

export interface WorkoutState {
  phase: Phase;
  /** Null for the plain counter. */
  exercise: LoadedExercise | null;
  queue: ExerciseQueue | null;
  parameters: WorkoutParameters;
  loadKg: number | null;
  session: Session | null;
  /** Zero-based. During a rest it is already the index of the next set. */
  setIndex: number;
  progress: SetProgress;
  /** Meaningless while idle. */
  interval: Interval;
  /** Non-null exactly while `phase` is 'paused'. */
  pause: Pause | null;
  isCallActive: boolean;
  /** True from a relaunch until the user answers "Resume workout?". */
  isRecoveryPending: boolean;
  /** The workout that was just finished, kept so that a misheard "finish" can be undone. */
  finished: { session: Session; exerciseId: string | undefined; setIndex: number } | null;
}

export const EMPTY_PROGRESS: SetProgress = {
  repIndex: 0,
  firstSideReps: null,
  workMs: 0,
  lastRepAt: 0,
};

export function createInterval(startMs: number, durationMs: number): Interval {
  const endMs = startMs + durationMs;
  return { startMs, endMs, deadlineMs: endMs, pausedMs: 0 };
}

export function createIdleState(parameters: WorkoutParameters): WorkoutState {
  return {
    phase: 'idle',
    exercise: null,
    queue: null,
    parameters,
    loadKg: null,
    session: null,
    setIndex: 0,
    progress: EMPTY_PROGRESS,
    interval: createInterval(0, 0),
    pause: null,
    isCallActive: false,
    isRecoveryPending: false,
    finished: null,
  };
}

export function isRunning({ phase }: WorkoutState): boolean {
  return phase !== 'idle' && phase !== 'paused';
}

/** True during a rest, paused or not. */
export function isResting({ phase, pause }: WorkoutState): boolean {
  return (pause?.phase ?? phase) === 'rest';
}

/** True once counting of the current set has begun, paused or not. */
export function isSetUnderway({ phase, pause, progress }: WorkoutState): boolean {
  return (pause?.phase ?? phase) === 'work' || countProgressReps(progress) > 0;
}

export function countProgressReps({ repIndex, firstSideReps }: SetProgress): number {
  return repIndex + (firstSideReps ?? 0);
}

export function getCountMode({ exercise }: WorkoutState): CountMode {
  return exercise?.countMode ?? 'reps';
}

/** A set that has begun stays the last one when the user lowers the set count below it. */
export function getSetCount({ parameters, setIndex }: WorkoutState): number {
  return Math.max(parameters.sets, setIndex + 1);
}

/** Returns the time that the interval has reached, which stands still during a pause. */
export function getPositionMs({ pause }: WorkoutState, nowMs: number): number {
  return pause?.startMs ?? nowMs;
}

export function getRemainingMs(state: WorkoutState, nowMs: number): number {
  return Math.max(0, state.interval.endMs - getPositionMs(state, nowMs));
}

/** Rounds up, as a timer's display does. */
export function getRemainingSec(state: WorkoutState, nowMs: number): number {
  return Math.ceil(getRemainingMs(state, nowMs) / 1000);
}

/** Returns when the reducer next needs a 'timeout' event, or null when it needs none. */
export function getDeadlineMs(state: WorkoutState): number | null {
  return isRunning(state) ? state.interval.deadlineMs : null;
}
