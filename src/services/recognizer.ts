import type { Language } from '../domain/language';
import type { RecognizerEvent } from '../domain/voice/recognizerEvents';
import type { Unsubscribe } from './emitter';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface RecognitionOptions {
  languageTag: string;
  /** Phrases that the speech service should prefer. */
  contextualStrings: string[];
  usesPhoneMicrophone: boolean;
}

/** The phone's speech service. It runs one session at a time, from `start` to the 'end' event. */
export interface Recognizer {
  /** False on a phone that has no speech service. */
  isAvailable(): boolean;
  /** The tags to try for `language`, in order. */
  getLanguageTags(language: Language): string[];
  hasMicrophonePermission(): Promise<boolean>;
  /** Shows the system prompt unless it has been answered. Resolves to true when granted. */
  requestMicrophonePermission(): Promise<boolean>;
  /** The iOS speech recognition permission. 'granted' wherever `language` does not need it. */
  getSpeechPermission(language: Language): Promise<PermissionStatus>;
  requestSpeechPermission(): Promise<boolean>;
  start(options: RecognitionOptions): void;
  /** Ends the session without a final result. */
  abort(): void;
  subscribe(listener: (event: RecognizerEvent) => void): Unsubscribe;
}
