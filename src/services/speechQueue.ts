import type { Language } from '../domain/language';
import type { AudioSession } from './audioSession';
import type { CancelTimeout, Clock } from './clock';
import { createEmitter, type Unsubscribe } from './emitter';
import type { Speaker } from './speaker';

/** After this long, a queued reminder would state a wrong time, and an announcement is overdue. */
const MAX_QUEUE_DELAY_MS = 5000;

// About twice the duration of speech at the default rate, so that a slow voice is not cut off.
const TIMEOUT_BASE_MS = 1500;
const TIMEOUT_PER_LETTER_MS = 110;
const TIMEOUT_PER_SYLLABLE_MS = 400;
const SYLLABLE_PATTERN = /[\d\u4e00-\u9fff]/g;

export type SpeechEvent =
  /** Emitted before the audio starts. Consecutive sentences share one 'sentenceEnd'. */
  | { type: 'sentenceStart'; text: string }
  | { type: 'sentenceEnd' }
  | { type: 'numberStart'; value: number };

/**
 * A 'reply' interrupts whatever is being spoken. The others wait for it and for the user's speech,
 * up to `MAX_QUEUE_DELAY_MS`: a 'reminder' is then dropped, and an 'announcement' is spoken next.
 */
export type SentencePriority = 'reply' | 'announcement' | 'reminder';

export interface SpeechQueue {
  /** Resolves when the sentence ends, times out or is dropped; never rejects. */
  speakSentence(text: string, priority: SentencePriority): Promise<void>;
  /** Speaks a rep or countdown number now, or drops it. Never queued. Beeps without a voice. */
  speakNumber(value: number): void;
  /** Stops the current speech and drops everything queued. */
  clearSpeech(): void;
  /** Warms up the engine. Resolves to false when the current language has no voice. */
  prepareVoice(): Promise<boolean>;
  setNumbersMuted(isMuted: boolean): void;
  /** Holds announcements too. */
  setRemindersHeld(isHeld: boolean): void;
  subscribe(listener: (event: SpeechEvent) => void): Unsubscribe;
}

interface SpeechQueueDependencies {
  speaker: Speaker;
  audioSession: AudioSession;
  clock: Clock;
  getLanguage: () => Language;
}

interface Utterance {
  text: string;
  isSentence: boolean;
  /** True for an announcement that no longer waits for the user's speech. */
  isOverdue?: boolean;
  resolve?: () => void;
  /** Cancels the queue timeout while queued, and the completion timeout while spoken. */
  cancelTimeout?: CancelTimeout;
}

export function createSpeechQueue(dependencies: SpeechQueueDependencies): SpeechQueue {
  const { speaker, audioSession, clock, getLanguage } = dependencies;
  const { emit, subscribe } = createEmitter<SpeechEvent>();
  const languagesWithoutVoice = new Set<Language>();
  let current: Utterance | null = null;
  let queuedSentences: Utterance[] = [];
  let areNumbersMuted = false;
  let areRemindersHeld = false;

  /** Settles the current utterance and starts `next`, if any. */
  function replaceCurrent(next: Utterance | null): void {
    const previous = current;
    current = next;
    if (previous) settleUtterance(previous);
    if (next) startUtterance(next);
    else if (previous?.isSentence) emit({ type: 'sentenceEnd' });
  }

  function startUtterance(utterance: Utterance): void {
    const { text, isSentence } = utterance;
    utterance.cancelTimeout?.();
    utterance.cancelTimeout = clock.scheduleTimeout(() => {
      // Recognition resumes next, and must not hear an utterance that is merely slow.
      speaker.stop();
      startNextSentence();
    }, estimateTimeoutMs(text));
    if (isSentence) emit({ type: 'sentenceStart', text });
    if (current !== utterance) return;
    void speaker.speak(text, getLanguage()).then(() => {
      if (current === utterance) startNextSentence();
    });
  }

  function startNextSentence(): void {
    const next = queuedSentences.find(({ isOverdue }) => isOverdue || !areRemindersHeld) ?? null;
    queuedSentences = queuedSentences.filter((sentence) => sentence !== next);
    replaceCurrent(next);
  }

  function enqueueSentence(sentence: Utterance, priority: SentencePriority): void {
    queuedSentences.push(sentence);
    sentence.cancelTimeout = clock.scheduleTimeout(() => {
      if (priority === 'reminder') {
        queuedSentences = queuedSentences.filter((queued) => queued !== sentence);
        settleUtterance(sentence);
      } else {
        sentence.isOverdue = true;
        if (!current) startNextSentence();
      }
    }, MAX_QUEUE_DELAY_MS);
    if (!current) startNextSentence();
  }

  return {
    speakSentence: (text, priority) =>
      new Promise((resolve) => {
        // Without a voice, the platforms would read the text with another language's voice.
        if (languagesWithoutVoice.has(getLanguage())) resolve();
        else if (priority === 'reply') replaceCurrent({ text, isSentence: true, resolve });
        else enqueueSentence({ text, isSentence: true, resolve }, priority);
      }),

    speakNumber: (value) => {
      if (languagesWithoutVoice.has(getLanguage())) {
        audioSession.playSound('beep');
      } else if (!areNumbersMuted && !current?.isSentence) {
        replaceCurrent({ text: String(value), isSentence: false });
        emit({ type: 'numberStart', value });
      }
    },

    clearSpeech: () => {
      queuedSentences.splice(0).forEach(settleUtterance);
      if (current) speaker.stop();
      replaceCurrent(null);
    },

    prepareVoice: async () => {
      const language = getLanguage();
      const hasVoice = await speaker.hasVoice(language);
      if (hasVoice) languagesWithoutVoice.delete(language);
      else languagesWithoutVoice.add(language);
      return hasVoice;
    },

    setNumbersMuted: (isMuted) => {
      areNumbersMuted = isMuted;
    },

    setRemindersHeld: (isHeld) => {
      areRemindersHeld = isHeld;
      if (!current) startNextSentence();
    },

    subscribe,
  };
}

function settleUtterance(utterance: Utterance): void {
  utterance.cancelTimeout?.();
  utterance.resolve?.();
}

function estimateTimeoutMs(text: string): number {
  const syllableCount = text.match(SYLLABLE_PATTERN)?.length ?? 0;
  const letterCount = text.length - syllableCount;
  return (
    TIMEOUT_BASE_MS + letterCount * TIMEOUT_PER_LETTER_MS + syllableCount * TIMEOUT_PER_SYLLABLE_MS
  );
}
