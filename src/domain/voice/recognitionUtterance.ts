import type { WorkoutCommand } from '../workout/commands';
import { interpretTranscripts, type Interpretation } from './interpretTranscripts';
import type { Vocabulary } from './parser/createVocabulary';
import { abortSession, clearTranscript, NUMBER_ECHO_WINDOW_MS } from './recognitionSession';
import { reportOutcome, restartIdleTimeout, type RecognitionDraft } from './recognitionState';

const STABLE_DURATION_MS = 1000;
/** For commands that are urgent and harmless to undo. */
const SHORT_STABLE_DURATION_MS = 300;
const SHORT_STABLE_COMMAND_TYPES: WorkoutCommand['type'][] = [
  'pauseCounting',
  'decreaseRepDuration',
  'increaseRepDuration',
];

const KEYWORD_MUTE_MS = 2500;
/** Shorter than the time after which a reminder is dropped, so that chatter cannot cancel it. */
const CHATTER_REMINDER_HOLD_MS = 3000;
/** The end of a sentence can reach the next session, since Bluetooth delays the audio. */
const SENTENCE_ECHO_WINDOW_MS = 1500;

const MAX_SPOKEN_MISS_COUNT = 2;
const MISS_SILENCE_MS = 60_000;

export function handleResult(
  draft: RecognitionDraft,
  { transcripts, isFinal }: { transcripts: string[]; isFinal: boolean },
  vocabulary: Vocabulary,
): void {
  updateUtterance(draft, transcripts, vocabulary);
  if (isFinal) commitUtterance(draft, true);
}

function updateUtterance(
  draft: RecognitionDraft,
  transcripts: string[],
  vocabulary: Vocabulary,
): void {
  // An empty result withdraws nothing: iOS sends one when it resets its text after a pause.
  if (!transcripts[0]?.trim()) return;
  const { state, nowMs } = draft;
  const { utterance: previous, lastSentence } = state;
  const firstResultMs = previous?.firstResultMs ?? nowMs;
  const isNearSentence =
    lastSentence && firstResultMs - lastSentence.endMs <= SENTENCE_ECHO_WINDOW_MS;

  const speech = interpretTranscripts(transcripts, vocabulary, {
    spokenNumbers: state.spokenNumbers,
    utteranceStartMs: firstResultMs - NUMBER_ECHO_WINDOW_MS,
    recentSentence: isNearSentence ? lastSentence.text : null,
    isMicrophoneNearSpeaker: state.route === 'phone',
  });
  // Some iPhones restart the transcript after a pause, without a final result for the old text.
  if (speech === 'onlyNumbers' && previous?.interpretation.type === 'commands') return;
  if (speech === 'onlyNumbers') {
    state.utterance = null;
    state.remindersHeldUntilMs = null;
    return;
  }

  const isUnchanged = previous?.stableText === speech.stableText;
  const commitAtMs = isUnchanged
    ? previous.commitAtMs
    : nowMs + getStableDurationMs(speech.interpretation);
  const hadMutedNumbers = previous?.hasMutedNumbers ?? false;
  const hasMutedNumbers = hadMutedNumbers || speech.hasKeyword;
  state.utterance = { ...speech, firstResultMs, commitAtMs, hasMutedNumbers };

  if (hasMutedNumbers && !hadMutedNumbers) {
    state.numbersMutedUntilMs = Math.max(state.numbersMutedUntilMs ?? 0, nowMs + KEYWORD_MUTE_MS);
  }
  if (speech.hasKeyword) state.remindersHeldUntilMs = commitAtMs;
  else if (!previous) state.remindersHeldUntilMs = nowMs + CHATTER_REMINDER_HOLD_MS;
}

function getStableDurationMs(interpretation: Interpretation): number {
  const isHarmless =
    interpretation.type === 'commands' &&
    interpretation.commands.every(({ type }) => SHORT_STABLE_COMMAND_TYPES.includes(type));
  return isHarmless ? SHORT_STABLE_DURATION_MS : STABLE_DURATION_MS;
}

/** Acts on the pending utterance, if there is one. After a final result, the transcript resets. */
export function commitUtterance(draft: RecognitionDraft, isFinal = false): void {
  const { state } = draft;
  const { utterance } = state;
  if (isFinal || utterance) clearTranscript(draft);
  if (!utterance) return;

  const { text, firstResultMs, interpretation } = utterance;
  state.numbersMutedUntilMs = null;
  if (interpretation.type === 'none') {
    if (!utterance.canBeOwnNumber && !utterance.isSentenceEcho) reportMiss(draft, text);
    if (isFinal) return;
  } else {
    if (interpretation.type === 'commands') state.spokenMissCount = 0;
    restartIdleTimeout(draft);
    state.isRequestingRepeat = interpretation.type === 'uncertainValue';
    reportOutcome(draft, { type: 'speech', text, firstResultMs, interpretation });
  }
  // A new session has an empty transcript, so the same words cannot be committed twice.
  abortSession(draft);
}

export function reportMiss(draft: RecognitionDraft, text: string): void {
  const { state, nowMs } = draft;
  if (nowMs - state.lastSpokenMissMs >= MISS_SILENCE_MS) state.spokenMissCount = 0;
  const isSpoken = state.spokenMissCount < MAX_SPOKEN_MISS_COUNT;
  if (isSpoken) {
    state.spokenMissCount += 1;
    state.lastSpokenMissMs = nowMs;
  }
  reportOutcome(draft, { type: 'miss', text, isSpoken });
}
