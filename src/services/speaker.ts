import type { Language } from '../domain/language';

/** Text-to-speech. Only `SpeechQueue` calls it. */
export interface Speaker {
  /** Also initialises the engine, so that the first utterance is not late. */
  hasVoice(language: Language): Promise<boolean>;
  /**
   * Replaces the current utterance. Resolves when `text` ends, is stopped or fails. It may never
   * resolve, because both platforms can lose completion callbacks.
   */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}
