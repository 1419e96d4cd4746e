import type { HeardSpeech, Interpretation } from './interpretTranscripts';
import type { SpokenNumber } from './ownNumbers';
import type { InputRoute, RecognizerEvent } from './recognizerEvents';

export type RecognitionProblem =
  'denied' | 'speechDenied' | 'offline' | 'unavailable' | 'unsupportedLanguage';

/** 'closing' waits for the recogniser's 'end', because a start before it fails as busy. */
type SessionStatus = 'closed' | 'starting' | 'open' | 'closing';

/** Speech that is not committed yet. */
export interface PendingUtterance extends HeardSpeech {
  firstResultMs: number;
  /** When the transcript will have been stable for long enough. */
  commitAtMs: number;
  hasMutedNumbers: boolean;
}

/** Every time is monotonic. */
export interface RecognitionState {
  isEnabled: boolean;
  /** Null until the audio session confirms the microphone. */
  route: InputRoute | null;
  isCallActive: boolean;
  isAppSpeaking: boolean;
  /** Null while a countdown, set or rest is running. */
  idleSinceMs: number | null;

  sessionStatus: SessionStatus;
  sessionStatusSinceMs: number;
  hasSessionResult: boolean;
  /** The tags still to try for the language; the first is in use. */
  languageTags: string[];
  /** Sessions that failed in a row. */
  failureCount: number;
  retryAtMs: number | null;
  /** While enabled, the reason for retrying. While disabled, the reason for having stopped. */
  problem: RecognitionProblem | null;

  utterance: PendingUtterance | null;
  /** The numbers that the current transcript can contain, oldest first. */
  spokenNumbers: SpokenNumber[];
  lastSentence: { text: string; endMs: number } | null;
  numbersMutedUntilMs: number | null;
  remindersHeldUntilMs: number | null;
  /** True from a request to repeat until that sentence ends. */
  isRequestingRepeat: boolean;
  /** How often "Didn't catch that" was spoken in a row, and when last. */
  spokenMissCount: number;
  lastSpokenMissMs: number;
}

export type RecognitionEvent =
  | RecognizerEvent
  | { type: 'enable'; languageTags: string[] }
  | { type: 'disable'; problem: RecognitionProblem | null }
  | { type: 'routeChange'; route: InputRoute }
  | { type: 'callChange'; isActive: boolean }
  /** The workout changed, by voice, by a button or by itself. */
  | { type: 'workoutChange'; isCounting: boolean }
  | { type: 'sentenceStart'; text: string }
  | { type: 'sentenceEnd' }
  | { type: 'numberStart'; value: number }
  | { type: 'foreground' }
  | { type: 'timeout' };

/** What the user must be told, or what must happen to the workout. */
export type RecognitionOutcome =
  | {
      type: 'speech';
      text: string;
      firstResultMs: number;
      interpretation: Exclude<Interpretation, { type: 'none' }>;
    }
  /** "Didn't catch that". `text` is empty after a recogniser error. */
  | { type: 'miss'; text: string; isSpoken: boolean }
  | { type: 'problem'; problem: RecognitionProblem; hasStopped: boolean }
  | { type: 'routeChange'; route: InputRoute }
  | { type: 'idleTimeout' };

export type RecognitionEffect =
  | { type: 'startRecognizer'; languageTag: string }
  | { type: 'abortRecognizer' }
  | { type: 'report'; outcome: RecognitionOutcome };

/** The result of one event, while it is being built. Handlers replace fields of `state`. */
export interface RecognitionDraft {
  state: RecognitionState;
  effects: RecognitionEffect[];
  nowMs: number;
}

export const INITIAL_RECOGNITION_STATE: RecognitionState = {
  isEnabled: false,
  route: null,
  isCallActive: false,
  isAppSpeaking: false,
  idleSinceMs: 0,
  sessionStatus: 'closed',
  sessionStatusSinceMs: 0,
  hasSessionResult: false,
  languageTags: [],
  failureCount: 0,
  retryAtMs: null,
  problem: null,
  utterance: null,
  spokenNumbers: [],
  lastSentence: null,
  numbersMutedUntilMs: null,
  remindersHeldUntilMs: null,
  isRequestingRepeat: false,
  spokenMissCount: 0,
  lastSpokenMissMs: 0,
};

export function reportOutcome(draft: RecognitionDraft, outcome: RecognitionOutcome): void {
  draft.effects.push({ type: 'report', outcome });
}

export function restartIdleTimeout({ state, nowMs }: RecognitionDraft): void {
  if (state.idleSinceMs !== null) state.idleSinceMs = nowMs;
}
