import type { WorkoutCommand } from './commands';
import {
  handleAdvanceSet,
  handleFinish,
  handleNewSession,
  handlePause,
  handleReportStatus,
  handleResume,
  handleSkipRest,
  handleStart,
  handleStop,
} from './controlRules';
import { advanceExercise, loadCounter, loadExercise } from './exerciseRules';
import {
  changeLoad,
  changeRepCount,
  changeRepDuration,
  changeRestDuration,
  changeSetCount,
  correctLastSet,
  extendRest,
} from './parameterRules';
import { SPEED_STEP_SEC } from './parameters';
import type { Transition } from './transition';

const EXERCISE_COMMANDS: WorkoutCommand['type'][] = [
  'loadExercise',
  'advanceExercise',
  'loadCounter',
];

const SETTING_COMMANDS: WorkoutCommand['type'][] = [
  'changeRepCount',
  'changeSetCount',
  'changeRepDuration',
  'changeRestDuration',
  'changeLoad',
  'decreaseRepDuration',
  'increaseRepDuration',
];

/**
 * Applies the exercise first, then the settings, then the controls, so that the numbers in
 * "3 sets of 12 squats" override the exercise's defaults.
 */
export function applyCommands(transition: Transition, commands: readonly WorkoutCommand[]): void {
  const orderedCommands = [
    ...commands.filter(({ type }) => EXERCISE_COMMANDS.includes(type)),
    ...commands.filter(({ type }) => SETTING_COMMANDS.includes(type)),
    ...commands.filter(
      ({ type }) => !EXERCISE_COMMANDS.includes(type) && !SETTING_COMMANDS.includes(type),
    ),
  ];
  for (const command of orderedCommands) applyCommand(transition, command);
}

function applyCommand(transition: Transition, command: WorkoutCommand): void {
  const { speedSec } = transition.state.parameters;
  switch (command.type) {
    case 'loadExercise':
      return loadExercise(transition, command.exerciseId);
    case 'advanceExercise':
      return advanceExercise(transition);
    case 'loadCounter':
      return loadCounter(transition);
    case 'changeRepCount':
      return changeRepCount(transition, command.value);
    case 'changeSetCount':
      return changeSetCount(transition, command.value);
    case 'changeRepDuration':
      return changeRepDuration(transition, command.value);
    case 'changeRestDuration':
      return changeRestDuration(transition, command.value);
    case 'changeLoad':
      return changeLoad(transition, command.value, command.unit);
    case 'decreaseRepDuration':
      return changeRepDuration(transition, speedSec - SPEED_STEP_SEC);
    case 'increaseRepDuration':
      return changeRepDuration(transition, speedSec + SPEED_STEP_SEC);
    case 'correctLastSet':
      return correctLastSet(transition, command.value);
    case 'extendRest':
      return extendRest(transition, command.value);
    case 'startCounting':
      return handleStart(transition);
    case 'pauseCounting':
      return handlePause(transition);
    case 'resumeCounting':
      return handleResume(transition);
    case 'stopCounting':
      return handleStop(transition);
    case 'skipRest':
      return handleSkipRest(transition);
    case 'advanceSet':
      return handleAdvanceSet(transition);
    case 'reportStatus':
      return handleReportStatus(transition);
    case 'startNewSession':
      return handleNewSession(transition);
    case 'finishWorkout':
      return handleFinish(transition);
  }
}
