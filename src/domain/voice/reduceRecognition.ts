import type { Vocabulary } from './parser/createVocabulary';
import {
  clearFailures,
  disableRecognition,
  getRecoveryDeadlineMs,
  handleSessionEnd,
  handleSessionError,
  handleSessionTimeout,
} from './recognitionFailures';
import {
  abortSession,
  getSessionDeadlineMs,
  reconcileSession,
  setSessionStatus,
} from './recognitionSession';
import {
  reportOutcome,
  restartIdleTimeout,
  type RecognitionDraft,
  type RecognitionEffect,
  type RecognitionEvent,
  type RecognitionState,
} from './recognitionState';
import { commitUtterance, handleResult } from './recognitionUtterance';
import type { InputRoute } from './recognizerEvents';

const IDLE_TIMEOUT_MS = 15 * 60_000;
/** How long rep numbers stay muted for the answer to a request to repeat. */
const ANSWER_MUTE_MS = 5000;

interface RecognitionContext {
  /** Monotonic. */
  nowMs: number;
  /** Called only for a result, so that the vocabulary is not built while the microphone is off. */
  getVocabulary: () => Vocabulary;
}

/**
 * The listening loop. The caller runs `effects` in order, and sends a 'timeout' event at
 * `getNextDeadlineMs(state)`.
 */
export function reduceRecognition(
  previousState: RecognitionState,
  event: RecognitionEvent,
  { nowMs, getVocabulary }: RecognitionContext,
): { state: RecognitionState; effects: RecognitionEffect[] } {
  const draft: RecognitionDraft = { state: { ...previousState }, effects: [], nowMs };
  applyEvent(draft, event, getVocabulary);
  reconcileSession(draft);
  return { state: draft.state, effects: draft.effects };
}

export function getNextDeadlineMs(state: RecognitionState): number | null {
  const deadlines = [
    state.utterance?.commitAtMs ?? null,
    state.numbersMutedUntilMs,
    state.remindersHeldUntilMs,
    state.retryAtMs,
    getRecoveryDeadlineMs(state),
    getSessionDeadlineMs(state),
    getIdleDeadlineMs(state),
  ].filter((deadlineMs) => deadlineMs !== null);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

function applyEvent(
  draft: RecognitionDraft,
  event: RecognitionEvent,
  getVocabulary: () => Vocabulary,
): void {
  const { state, nowMs } = draft;
  switch (event.type) {
    case 'enable':
      return enableRecognition(draft, event.languageTags);
    case 'disable':
      return disableRecognition(draft, event.problem);
    case 'start':
      return openSession(draft);
    case 'result':
      // Any other status means that the result is a late one from an aborted session.
      if (state.sessionStatus !== 'open') return;
      if (event.transcripts.length > 0) {
        state.hasSessionResult = true;
        clearFailures(draft);
      }
      return handleResult(draft, event, getVocabulary());
    case 'error':
      return handleSessionError(draft, event.code);
    case 'end':
      return handleSessionEnd(draft);
    case 'routeChange':
      return changeRoute(draft, event.route);
    case 'callChange':
      state.isCallActive = event.isActive;
      state.retryAtMs = null;
      return restartIdleTimeout(draft);
    case 'foreground':
      state.retryAtMs = null;
      return;
    case 'workoutChange':
      state.idleSinceMs = event.isCounting ? null : nowMs;
      return;
    case 'sentenceStart':
      state.isAppSpeaking = true;
      state.lastSentence = { text: event.text, endMs: Infinity };
      return;
    case 'sentenceEnd':
      return finishSentence(draft);
    case 'numberStart':
      if (!state.isEnabled) return;
      state.spokenNumbers = [...state.spokenNumbers, { value: event.value, startMs: nowMs }];
      return;
    case 'timeout':
      return handleDeadlines(draft);
  }
}

/** Also applies a change of language while enabled. */
function enableRecognition(draft: RecognitionDraft, languageTags: string[]): void {
  const { state } = draft;
  state.isEnabled = true;
  state.languageTags = languageTags;
  state.retryAtMs = null;
  state.spokenMissCount = 0;
  restartIdleTimeout(draft);
  clearFailures(draft);
  abortSession(draft);
}

function openSession(draft: RecognitionDraft): void {
  // 'closed' is accepted too: a late 'end' of the previous session can precede this 'start'.
  if (draft.state.sessionStatus === 'closing') return;
  draft.state.retryAtMs = null;
  setSessionStatus(draft, 'open');
}

function changeRoute(draft: RecognitionDraft, route: InputRoute): void {
  const { state } = draft;
  if (!state.isEnabled || route === state.route) return;
  if (state.route !== null) reportOutcome(draft, { type: 'routeChange', route });
  state.route = route;
  state.retryAtMs = null;
  // A session can die without any event when its microphone changes.
  abortSession(draft);
}

function finishSentence({ state, nowMs }: RecognitionDraft): void {
  state.isAppSpeaking = false;
  // The next session starts too late to hear a number that preceded the sentence.
  state.spokenNumbers = [];
  if (state.lastSentence) state.lastSentence = { ...state.lastSentence, endMs: nowMs };
  if (state.isRequestingRepeat) state.numbersMutedUntilMs = nowMs + ANSWER_MUTE_MS;
  state.isRequestingRepeat = false;
}

/** Null during a call, when the app could not say that it turns the microphone off. */
function getIdleDeadlineMs({
  isEnabled,
  isCallActive,
  idleSinceMs,
}: RecognitionState): number | null {
  return isEnabled && !isCallActive && idleSinceMs !== null ? idleSinceMs + IDLE_TIMEOUT_MS : null;
}

function handleDeadlines(draft: RecognitionDraft): void {
  const { state, nowMs } = draft;
  const isDue = (deadlineMs: number | null): boolean => deadlineMs !== null && deadlineMs <= nowMs;

  if (isDue(state.utterance?.commitAtMs ?? null)) commitUtterance(draft);
  if (isDue(state.numbersMutedUntilMs)) state.numbersMutedUntilMs = null;
  if (isDue(state.remindersHeldUntilMs)) state.remindersHeldUntilMs = null;
  if (isDue(state.retryAtMs)) state.retryAtMs = null;
  if (isDue(getRecoveryDeadlineMs(state))) clearFailures(draft);
  if (isDue(getSessionDeadlineMs(state))) handleSessionTimeout(draft);
  if (isDue(getIdleDeadlineMs(state))) {
    disableRecognition(draft, null);
    reportOutcome(draft, { type: 'idleTimeout' });
  }
}
