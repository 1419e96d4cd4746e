import { applyCommands } from './applyCommands';
import type { WorkoutCommand } from './commands';
import { handleResume } from './controlRules';
import { handleDueDeadlines } from './deadlineRules';
import { loadExercise, refreshExercise } from './exerciseRules';
import { restoreLiveState, type LiveState } from './liveState';
import { pauseBeforeCountdown, scheduleRestCue, startCountdown } from './phaseRules';
import { closeSession, reopenSession } from './session';
import type { Transition, WorkoutContext, WorkoutEffects } from './transition';
import { getPositionMs, isResting, type ExerciseQueue, type WorkoutState } from './workoutState';

export type WorkoutEvent =
  | { type: 'timeout' }
  | { type: 'commands'; commands: readonly WorkoutCommand[] }
  | { type: 'queueSelected'; queue: ExerciseQueue; exerciseId: string }
  | { type: 'announcementEnded' }
  | { type: 'callChanged'; isActive: boolean }
  | { type: 'catalogChanged' }
  | { type: 'reminderIntervalChanged' }
  | { type: 'counterParametersImported' }
  | { type: 'relaunched'; liveState: LiveState }
  | { type: 'recoveryAccepted' }
  | { type: 'recoveryDeclined' }
  | { type: 'finishUndone' };

/** Holds every workout rule. It does not change `previousState` and performs no I/O. */
export function reduceWorkout(
  previousState: WorkoutState,
  event: WorkoutEvent,
  context: WorkoutContext,
): { state: WorkoutState; effects: WorkoutEffects } {
  const effects: WorkoutEffects = { cues: [], announcements: [], replies: [], writes: [] };
  const transition: Transition = { ...effects, state: { ...previousState }, context };
  // An event can arrive ahead of an overdue timeout, and can itself make a cue due.
  handleDueDeadlines(transition);
  applyEvent(transition, event);
  handleDueDeadlines(transition);
  return {
    state: transition.state,
    effects: transition.state.isCallActive ? silenceEffects(effects) : effects,
  };
}

/** Nothing sounds during a call. The replies remain, for the caption of a button. */
function silenceEffects(effects: WorkoutEffects): WorkoutEffects {
  return { ...effects, cues: [{ type: 'clearSpeech' }], announcements: [] };
}

function applyEvent(transition: Transition, event: WorkoutEvent): void {
  const { state, context } = transition;
  switch (event.type) {
    case 'timeout':
      return;
    case 'commands':
      state.isRecoveryPending = false;
      return applyCommands(transition, event.commands);
    case 'queueSelected':
      state.queue = event.queue;
      return loadExercise(transition, event.exerciseId);
    case 'announcementEnded':
      if (state.phase === 'announcing') startCountdown(transition, context.time.monotonicMs);
      return;
    case 'callChanged':
      return handleCall(transition, event.isActive);
    case 'catalogChanged':
      return refreshExercise(transition);
    case 'reminderIntervalChanged':
      if (isResting(state))
        scheduleRestCue(transition, getPositionMs(state, context.time.monotonicMs));
      return;
    case 'counterParametersImported':
      if (state.phase === 'idle' && !state.exercise)
        state.parameters = context.settings.counterParameters;
      return;
    case 'relaunched':
      return restoreLiveState(transition, event.liveState);
    case 'recoveryAccepted':
      state.isRecoveryPending = false;
      if (state.phase === 'paused') handleResume(transition);
      return;
    case 'recoveryDeclined':
      state.isRecoveryPending = false;
      closeSession(transition, 'lastSet');
      return;
    case 'finishUndone':
      return reopenSession(transition);
  }
}

/** After a call, a set continues with a countdown, even if the user had already paused it. */
function handleCall(transition: Transition, isActive: boolean): void {
  const { state } = transition;
  state.isCallActive = isActive;
  if (isActive && state.phase !== 'idle' && !isResting(state))
    pauseBeforeCountdown(transition, 'call');
}
