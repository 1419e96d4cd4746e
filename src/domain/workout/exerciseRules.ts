// Loading, completing and leaving an exercise.
import type { Exercise } from '../exercises/exercise';
import { findNextExercise } from './exerciseQueue';
import { stopCounting, updateSession } from './session';
import {
  announceNotice,
  clearSpeech,
  refuseCommand,
  replyWithNotice,
  type Transition,
} from './transition';
import type { LoadedExercise } from './workoutState';

export function loadExercise(transition: Transition, exerciseId: string): void {
  const { state, context } = transition;
  const exercise = context.catalog.exercisesById.get(exerciseId);
  if (!exercise) return refuseCommand(transition, 'unknownExercise');

  // An exercise outside a plan day is a detour: the rest of the day stays in the strip.
  if (state.queue?.kind !== 'plan')
    state.queue = { kind: 'category', categoryId: exercise.categoryId };
  const isAlreadyUnderway = state.exercise?.id === exerciseId && state.phase !== 'idle';
  if (!isAlreadyUnderway) {
    clearSpeech(transition);
    replaceExercise(transition, exercise);
  }
  transition.replies.push({ type: 'exerciseLoaded', names: exercise.names });
}

export function advanceExercise(transition: Transition): void {
  const nextExercise = findNextExercise(transition.state, transition.context.catalog);
  if (!nextExercise) return refuseCommand(transition, 'noNextExercise');
  loadExercise(transition, nextExercise.id);
}

export function loadCounter(transition: Transition): void {
  const { state, context } = transition;
  if (state.exercise) {
    clearSpeech(transition);
    stopCounting(transition);
    state.exercise = null;
    state.queue = null;
    state.loadKg = null;
    state.parameters = context.settings.counterParameters;
  }
  replyWithNotice(transition, 'counterLoaded');
}

/** Ends the exercise after its last set, and loads the next one of the queue. */
export function completeExercise(transition: Transition): void {
  const { state, context } = transition;
  stopCounting(transition);
  if (state.exercise && state.session) {
    const completedIds = new Set(state.session.completedExerciseIds).add(state.exercise.id);
    updateSession(transition, { completedExerciseIds: [...completedIds] });
  }

  const nextExercise = findNextExercise(state, context.catalog);
  if (!nextExercise) return announceNotice(transition, state.queue ? 'queueDone' : 'exerciseDone');
  replaceExercise(transition, nextExercise);
  transition.announcements.push({ type: 'nextExercise', names: nextExercise.names });
}

/** Follows an edit or a deletion of the loaded exercise. A running set only takes the new name. */
export function refreshExercise(transition: Transition): void {
  const { state, context } = transition;
  if (!state.exercise) return;
  const exercise = context.catalog.exercisesById.get(state.exercise.id);
  if (!exercise) {
    if (state.phase === 'idle') loadCounter(transition);
    return;
  }

  state.exercise = { ...state.exercise, names: exercise.names };
  // Loading resets the user's values, which a new name alone must not do.
  const isEdited = JSON.stringify(copyExercise(exercise)) !== JSON.stringify(state.exercise);
  if (isEdited && state.phase === 'idle') loadExercise(transition, exercise.id);
}

function replaceExercise(transition: Transition, exercise: Exercise): void {
  const { state, context } = transition;
  stopCounting(transition);
  state.exercise = copyExercise(exercise);
  state.parameters = state.exercise.defaults;
  state.loadKg = context.latestLoadsKg.get(exercise.id) ?? null;
}

function copyExercise(exercise: Exercise): LoadedExercise {
  const { id, categoryId, names, countMode, isUnilateral, equipment, reps, restSec, sets } =
    exercise;
  const speedSec = countMode === 'seconds' ? 1 : exercise.speedSec;
  return {
    id,
    categoryId,
    names,
    countMode,
    isUnilateral,
    equipment,
    defaults: { reps, speedSec, restSec, sets },
  };
}
