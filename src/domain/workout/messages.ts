import type { Localized } from '../language';
import type { Range } from '../range';
import type { CountMode, ParameterName } from './parameters';
import type { WorkoutState } from './workoutState';

/** A fixed sentence. */
export type Notice =
  | 'paused'
  | 'resumed'
  | 'stopped'
  | 'countdownStarted'
  | 'counterLoaded'
  | 'loadRemoved'
  | 'workoutSaved'
  | 'nothingToSave'
  | 'sessionStarted'
  | 'switchSides'
  | 'halfway'
  | 'exerciseDone'
  | 'queueDone';

/** Why a command does not apply. */
export type Refusal =
  | 'alreadyCounting'
  | 'alreadyPaused'
  | 'notCounting'
  | 'notPaused'
  | 'notResting'
  | 'noSetUnderway'
  | 'noWorkout'
  | 'noSetToCorrect'
  | 'noNextExercise'
  | 'speedFixed'
  | 'countedInReps'
  | 'unknownExercise';

/** Something to tell the user, independent of language. src/i18n/formatMessage.ts words it. */
export type Message =
  | { type: 'notice'; notice: Notice }
  | { type: 'refusal'; refusal: Refusal }
  | { type: 'outOfRange'; name: ParameterName | 'loadKg'; range: Range }
  | { type: 'parameterChanged'; name: ParameterName; value: number; countMode: CountMode }
  | { type: 'loadChanged'; loadKg: number }
  | { type: 'setCorrected'; value: number; countMode: CountMode }
  | { type: 'exerciseLoaded' | 'nextExercise'; names: Localized }
  | { type: 'restStarted' | 'timeRemaining' | 'timeElapsed'; durationSec: number }
  | { type: 'readBack'; state: WorkoutState }
  | { type: 'status'; state: WorkoutState; restRemainingSec: number };

export function isRejection({ type }: Message): boolean {
  return type === 'refusal' || type === 'outOfRange';
}
