import type { RecognitionDraft, RecognitionState } from './recognitionState';

const START_TIMEOUT_MS = 5000;
/** One iOS failure omits the 'end' event. */
const END_TIMEOUT_MS = 1000;
/** Apple ends a session after a minute. A restart also revives a session that died silently. */
const SESSION_DURATION_MS = 50_000;
const SESSION_DURATION_WHILE_HEARING_MS = 58_000;
/** A number that started this recently can still be audible, or still be in the recogniser. */
export const NUMBER_ECHO_WINDOW_MS = 1500;

export function isSessionRunning({ sessionStatus }: RecognitionState): boolean {
  return sessionStatus === 'starting' || sessionStatus === 'open';
}

/** Returns the time at which the session leaves its current status, unless an event comes first. */
export function getSessionDeadlineMs(state: RecognitionState): number | null {
  const sinceMs = state.sessionStatusSinceMs;
  switch (state.sessionStatus) {
    case 'starting':
      return sinceMs + START_TIMEOUT_MS;
    case 'open':
      return sinceMs + (state.utterance ? SESSION_DURATION_WHILE_HEARING_MS : SESSION_DURATION_MS);
    case 'closing':
      return sinceMs + END_TIMEOUT_MS;
    case 'closed':
      return null;
  }
}

export function setSessionStatus(
  draft: RecognitionDraft,
  sessionStatus: RecognitionState['sessionStatus'],
): void {
  draft.state.sessionStatus = sessionStatus;
  draft.state.sessionStatusSinceMs = draft.nowMs;
  draft.state.hasSessionResult = false;
  clearTranscript(draft);
}

/** Forgets the transcript so far, and the app's numbers that only it could contain. */
export function clearTranscript({ state, nowMs }: RecognitionDraft): void {
  state.utterance = null;
  state.remindersHeldUntilMs = null;
  state.spokenNumbers = state.spokenNumbers.filter(
    ({ startMs }) => startMs > nowMs - NUMBER_ECHO_WINDOW_MS,
  );
}

/** `reconcileSession` starts the next session once this one has ended. */
export function abortSession(draft: RecognitionDraft): void {
  if (!isSessionRunning(draft.state)) return;
  setSessionStatus(draft, 'closing');
  draft.effects.push({ type: 'abortRecognizer' });
}

/** Runs after every event, and is the only place that starts the recogniser. */
export function reconcileSession(draft: RecognitionDraft): void {
  const { state } = draft;
  const shouldListen =
    state.isEnabled && state.route !== null && !state.isAppSpeaking && !state.isCallActive;
  if (!shouldListen) {
    abortSession(draft);
  } else if (state.sessionStatus === 'closed' && state.retryAtMs === null) {
    setSessionStatus(draft, 'starting');
    draft.effects.push({ type: 'startRecognizer', languageTag: state.languageTags[0] });
  }
}
