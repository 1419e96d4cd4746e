import { abortSession, isSessionRunning, setSessionStatus } from './recognitionSession';
import {
  reportOutcome,
  type RecognitionDraft,
  type RecognitionProblem,
  type RecognitionState,
} from './recognitionState';
import { commitUtterance, reportMiss } from './recognitionUtterance';
import type { RecognizerErrorCode } from './recognizerEvents';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** The user is told at this many failures in a row, while the retries go on. */
const REPORTED_FAILURE_COUNT = 3;
/** The microphone turns off at this many failures in a row, after about two minutes. */
const MAX_FAILURE_COUNT = 10;
/** A silent session that ends sooner has failed. Restarting it at once would spin. */
const MIN_SILENT_SESSION_MS = 2000;
/** A session that stays open this long shows that the service works again. */
const RECOVERY_MS = 10_000;

export function disableRecognition(
  { state }: RecognitionDraft,
  problem: RecognitionProblem | null,
): void {
  state.isEnabled = false;
  state.route = null;
  state.problem = problem;
  state.failureCount = 0;
  state.retryAtMs = null;
  state.numbersMutedUntilMs = null;
  state.isRequestingRepeat = false;
}

export function getRecoveryDeadlineMs(state: RecognitionState): number | null {
  const isRecovering = state.sessionStatus === 'open' && state.failureCount > 0;
  return isRecovering ? state.sessionStatusSinceMs + RECOVERY_MS : null;
}

export function clearFailures({ state }: RecognitionDraft): void {
  state.failureCount = 0;
  state.problem = null;
}

export function handleSessionError(draft: RecognitionDraft, code: RecognizerErrorCode): void {
  // Errors of a session that is already closing are consequences of the abort.
  if (code === 'aborted' || !isSessionRunning(draft.state)) return;
  if (code === 'no-speech' || code === 'speech-timeout') {
    finishSession(draft);
  } else if (code === 'not-allowed') {
    stopForProblem(draft, 'denied');
  } else if (code === 'service-not-allowed') {
    stopForProblem(draft, 'unavailable');
  } else if (code === 'language-not-supported') {
    selectNextLanguageTag(draft);
  } else {
    // iOS reports 'interrupted' for every route change in the background; nobody was speaking.
    if (code !== 'interrupted' && draft.state.failureCount === 0) reportMiss(draft, '');
    scheduleRetry(draft, code === 'network' ? 'offline' : 'unavailable');
  }
  // The recogniser follows every error with 'end' by itself.
  if (isSessionRunning(draft.state)) setSessionStatus(draft, 'closing');
}

export function handleSessionEnd(draft: RecognitionDraft): void {
  if (draft.state.sessionStatus === 'closed') return;
  if (isSessionRunning(draft.state)) finishSession(draft);
  setSessionStatus(draft, 'closed');
}

export function handleSessionTimeout(draft: RecognitionDraft): void {
  if (draft.state.sessionStatus === 'closing') {
    setSessionStatus(draft, 'closed');
    return;
  }
  if (draft.state.sessionStatus === 'starting') scheduleRetry(draft, 'unavailable');
  commitUtterance(draft);
  abortSession(draft);
}

/** The session ended without a fault, and possibly without its final result. */
function finishSession(draft: RecognitionDraft): void {
  const { sessionStatus, sessionStatusSinceMs, hasSessionResult } = draft.state;
  const openDurationMs = sessionStatus === 'open' ? draft.nowMs - sessionStatusSinceMs : 0;
  if (hasSessionResult || openDurationMs >= MIN_SILENT_SESSION_MS) {
    clearFailures(draft);
    commitUtterance(draft);
  } else {
    scheduleRetry(draft, 'unavailable');
  }
}

function selectNextLanguageTag(draft: RecognitionDraft): void {
  const remainingTags = draft.state.languageTags.slice(1);
  if (remainingTags.length > 0) draft.state.languageTags = remainingTags;
  else stopForProblem(draft, 'unsupportedLanguage');
}

function scheduleRetry(draft: RecognitionDraft, problem: RecognitionProblem): void {
  const { state, nowMs } = draft;
  state.failureCount += 1;
  if (state.failureCount >= MAX_FAILURE_COUNT) {
    stopForProblem(draft, problem);
    return;
  }
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (state.failureCount - 1);
  state.retryAtMs = nowMs + Math.min(delayMs, MAX_RETRY_DELAY_MS);
  if (state.failureCount === REPORTED_FAILURE_COUNT) {
    state.problem = problem;
    reportOutcome(draft, { type: 'problem', problem, hasStopped: false });
  }
}

function stopForProblem(draft: RecognitionDraft, problem: RecognitionProblem): void {
  disableRecognition(draft, problem);
  reportOutcome(draft, { type: 'problem', problem, hasStopped: true });
}
