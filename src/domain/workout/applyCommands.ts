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
import { correctLastSet } from './correctionRules';
import { advanceExercise, loadCounter, loadExercise } from './exerciseRules';
import {
  changeLoad,
  changeParameter,
  changeRepCount,
  changeRepDuration,
  enforceCountAndSets,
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

const SET_ENDING_COMMANDS: WorkoutCommand['type'][] = ['advanceSet', 'stopCounting'];

/**
 * Applies the exercise first, then the settings, then the controls, so that the numbers in
 * "3 sets of 12 squats" override the exercise's defaults.
 */
export function applyCommands(transition: Transition, commands: readonly WorkoutCommand[]): void {
  const exerciseCommands = commands.filter(({ type }) => EXERCISE_COMMANDS.includes(type));
  const settingCommands = commands.filter(({ type }) => SETTING_COMMANDS.includes(type));
  const controlCommands = commands.filter(
    (command) => !exerciseCommands.includes(command) && !settingCommands.includes(command),
  );
  for (const command of [...exerciseCommands, ...settingCommands])
    applyCommand(transition, command);
  // After all the settings, or the later ones would apply to the next set or the next exercise.
  if (settingCommands.length > 0) enforceCountAndSets(transition);
  for (const command of orderControls(controlCommands)) applyCommand(transition, command);
}

/** Keeps the spoken order, except that "I did 8, next set" ends the set before correcting it. */
function orderControls(commands: WorkoutCommand[]): WorkoutCommand[] {
  const corrections = commands.filter(({ type }) => type === 'correctLastSet');
  const others = commands.filter(({ type }) => type !== 'correctLastSet');
  const index = others.findIndex(({ type }) => SET_ENDING_COMMANDS.includes(type)) + 1;
  return [...others.slice(0, index), ...corrections, ...others.slice(index)];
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
      return changeRepCount(transition, command);
    case 'changeSetCount':
      return changeParameter(transition, 'sets', command.value);
    case 'changeRepDuration':
      return changeRepDuration(transition, command.value);
    case 'changeRestDuration':
      return changeParameter(transition, 'restSec', command.value);
    case 'changeLoad':
      return changeLoad(transition, command.value, command.unit);
    case 'decreaseRepDuration':
      return changeRepDuration(transition, speedSec - SPEED_STEP_SEC);
    case 'increaseRepDuration':
      return changeRepDuration(transition, speedSec + SPEED_STEP_SEC);
    case 'correctLastSet':
      return correctLastSet(transition, command, command.targetsSavedSet);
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
