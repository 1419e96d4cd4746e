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
import { refuseCommand, replyWithNotice, type Transition } from './transition';
import { countProgressReps, getRemainingMs, isResting, isSetUnderway } from './workoutState';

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
  transition.cues.push({ type: 'clearSpeech' });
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
  transition.cues.push({ type: 'clearSpeech' });
  replyWithNotice(transition, 'stopped');
}

export function handleSkipRest(transition: Transition): void {
  if (!isResting(transition.state)) return refuseCommand(transition, 'notResting');
  if (isSessionExpired(transition)) return beginExercise(transition);

  recordUserActivity(transition);
  endRest(transition, transition.context.time.monotonicMs);
  transition.cues.push({ type: 'clearSpeech' });
  replyWithNotice(transition, 'countdownStarted');
}

export function handleAdvanceSet(transition: Transition): void {
  const { state, context } = transition;
  if (isResting(state)) handleSkipRest(transition);
  else if (isSetUnderway(state)) endSet(transition, context.time.monotonicMs);
  else refuseCommand(transition, 'noSetUnderway');
}

export function handleFinish(transition: Transition): void {
  const { state } = transition;
  if (!state.session) return refuseCommand(transition, 'noWorkout');

  const nextSetIndex = state.setIndex + (countProgressReps(state.progress) > 0 ? 1 : 0);
  const session = closeSession(transition, 'now');
  state.finished = session && { session, setIndex: nextSetIndex };
  transition.cues.push({ type: 'clearSpeech' });
  replyWithNotice(transition, session ? 'workoutSaved' : 'nothingToSave');
}

export function handleNewSession(transition: Transition): void {
  const session = closeSession(transition, 'now');
  transition.cues.push({ type: 'clearSpeech' });
  if (session) replyWithNotice(transition, 'workoutSaved');
  replyWithNotice(transition, 'sessionStarted');
}

export function handleReportStatus({ state, context, announcements }: Transition): void {
  const restRemainingSec = Math.ceil(getRemainingMs(state, context.time.monotonicMs) / 1000);
  announcements.push({ type: 'status', state: { ...state }, restRemainingSec });
}

function beginExercise(transition: Transition): void {
  const { state } = transition;
  if (isSessionExpired(transition)) closeSession(transition, 'lastSet');
  if (!state.session) openSession(transition);
  recordUserActivity(transition);
  startAnnouncement(transition, { type: 'readBack', state: { ...state } });
}

function recordUserActivity(transition: Transition): void {
  updateSession(transition, { lastActivityAt: transition.context.time.epochMs });
  // iOS does not always report the end of a call, and the user has just asked for counting.
  transition.state.isCallActive = false;
}
