// The commands that start, pause and end counting.
import {
  endRest,
  endSet,
  pauseBeforeCountdown,
  pausePhase,
  resumePhase,
  startAnnouncement,
} from './phaseRules';
import {
  closeSession,
  isSessionExpired,
  openSession,
  stopCounting,
  updateSession,
} from './session';
import { clearSpeech, refuseCommand, replyWithNotice, type Transition } from './transition';
import { countProgressReps, getRemainingSec, isResting, isSetUnderway } from './workoutState';

export function handleStart(transition: Transition): void {
  const { phase } = transition.state;
  if (phase === 'idle') beginExercise(transition);
  else if (phase === 'paused') handleResume(transition);
  else if (phase === 'rest') handleSkipRest(transition);
  else refuseCommand(transition, 'alreadyCounting');
}

export function handlePause(transition: Transition): void {
  const { phase } = transition.state;
  if (phase === 'idle') return refuseCommand(transition, 'notCounting');
  if (phase === 'paused') return refuseCommand(transition, 'alreadyPaused');

  if (phase === 'announcing') pauseBeforeCountdown(transition, 'user');
  else pausePhase(transition, phase, 'user');
  clearSpeech(transition);
  replyWithNotice(transition, 'paused');
}

export function handleResume(transition: Transition): void {
  const { pause } = transition.state;
  if (!pause) return refuseCommand(transition, 'notPaused');
  if (isSessionExpired(transition)) return beginExercise(transition);

  recordUserActivity(transition);
  resumePhase(transition, pause);
  replyWithNotice(transition, pause.phase === 'countdown' ? 'countdownStarted' : 'resumed');
}

export function handleStop(transition: Transition): void {
  if (transition.state.phase === 'idle') return refuseCommand(transition, 'notCounting');
  stopCounting(transition);
  clearSpeech(transition);
  replyWithNotice(transition, 'stopped');
}

export function handleSkipRest(transition: Transition): void {
  const { state, context } = transition;
  if (!isResting(state)) return refuseCommand(transition, 'notResting');
  if (isSessionExpired(transition)) return beginExercise(transition);

  recordUserActivity(transition);
  // Resuming makes the pause a part of the recorded rest.
  if (state.pause) resumePhase(transition, state.pause);
  endRest(transition, context.time.monotonicMs);
  clearSpeech(transition);
  replyWithNotice(transition, 'countdownStarted');
}

export function handleAdvanceSet(transition: Transition): void {
  const { state, context } = transition;
  if (isResting(state)) handleSkipRest(transition);
  else if (!isSetUnderway(state)) refuseCommand(transition, 'noSetUnderway');
  else if (isSessionExpired(transition)) beginExercise(transition);
  else endSet(transition, context.time.monotonicMs);
}

export function handleFinish(transition: Transition): void {
  const { state } = transition;
  if (!state.session) return refuseCommand(transition, 'noWorkout');

  const nextSetIndex = state.setIndex + (countProgressReps(state.progress) > 0 ? 1 : 0);
  const session = closeSession(transition, 'now');
  state.finished = session && { session, exerciseId: state.exercise?.id, setIndex: nextSetIndex };
  clearSpeech(transition);
  replyWithNotice(transition, session ? 'workoutSaved' : 'nothingToSave');
}

export function handleNewSession(transition: Transition): void {
  const session = closeSession(transition, 'now');
  clearSpeech(transition);
  if (session) replyWithNotice(transition, 'workoutSaved');
  replyWithNotice(transition, 'sessionStarted');
}

export function handleReportStatus({ state, context, announcements }: Transition): void {
  const restRemainingSec = getRemainingSec(state, context.time.monotonicMs);
  announcements.push({ type: 'status', state: { ...state }, restRemainingSec });
}

function beginExercise(transition: Transition): void {
  const { state } = transition;
  if (isSessionExpired(transition)) closeSession(transition, 'lastSet');
  if (!state.session) openSession(transition);
  recordUserActivity(transition);
  clearSpeech(transition);
  startAnnouncement(transition, { type: 'readBack', state: { ...state } });
}

function recordUserActivity(transition: Transition): void {
  updateSession(transition, { lastActivityAt: transition.context.time.epochMs });
  // iOS does not always report the end of a call, and the user has just asked for counting.
  transition.state.isCallActive = false;
}
