import type { Catalog } from '../exercises/exercise';
import type { SetRecord, Workout } from '../history/workoutRecords';
import { isInRange, type Range } from '../range';
import type { Settings } from '../settings';
import type { Count } from './commands';
import type { Message, Notice, Refusal } from './messages';
import type { CountMode, ParameterName } from './parameters';
import type { WorkoutState } from './workoutState';

export interface Time {
  monotonicMs: number;
  epochMs: number;
}

/** Everything outside the state that a transition depends on. */
export interface WorkoutContext {
  time: Time;
  settings: Settings;
  catalog: Catalog;
  /** The load of each exercise's most recent set. */
  latestLoadsKg: ReadonlyMap<string, number>;
  createId(): string;
}

export type Cue =
  | { type: 'number'; value: number }
  | { type: 'sound'; name: 'tick' | 'start' }
  | { type: 'haptic' }
  | { type: 'clearSpeech' };

export type Write =
  | { type: 'insertWorkout'; workout: Workout }
  | { type: 'updateWorkout'; workoutId: string; changes: Partial<Workout> }
  | { type: 'deleteWorkout'; workoutId: string }
  | { type: 'insertSet'; set: SetRecord }
  | { type: 'updateSet'; set: SetRecord };

export interface WorkoutEffects {
  cues: Cue[];
  /** Spoken whatever caused them. */
  announcements: Message[];
  /** Answers to commands. Spoken only when the commands were spoken. */
  replies: Message[];
  /** Committed together, in order. */
  writes: Write[];
}

/**
 * The working copy for one `reduceWorkout` call. The rules assign to the fields of `state` and
 * append to the effects; they replace nested objects and never mutate them.
 */
export interface Transition extends WorkoutEffects {
  state: WorkoutState;
  context: WorkoutContext;
}

export function replyWithNotice(transition: Transition, notice: Notice): void {
  transition.replies.push({ type: 'notice', notice });
}

export function refuseCommand(transition: Transition, refusal: Refusal): void {
  transition.replies.push({ type: 'refusal', refusal });
}

/** Returns false, after replying with `range`, when `value` is outside it. */
export function checkRange(
  transition: Transition,
  name: ParameterName | 'loadKg',
  value: number,
  range: Range,
): boolean {
  if (isInRange(value, range)) return true;
  transition.replies.push({ type: 'outOfRange', name, range });
  return false;
}

/** Returns false, after a refusal, when `count` is a duration and `countMode` is reps. */
export function checkCountUnit(
  transition: Transition,
  count: Count,
  countMode: CountMode,
): boolean {
  if (count.unit !== 'seconds' || countMode === 'seconds') return true;
  refuseCommand(transition, 'countedInReps');
  return false;
}

export function announceNotice(transition: Transition, notice: Notice): void {
  transition.announcements.push({ type: 'notice', notice });
}

/** Stops the current sentence and drops the queued ones, which this transition has made wrong. */
export function clearSpeech(transition: Transition): void {
  transition.cues.push({ type: 'clearSpeech' });
}
