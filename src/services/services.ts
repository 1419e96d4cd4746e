import type { SqlConnection } from '../db/database';
import type { AudioSession } from './audioSession';
import type { Clock } from './clock';
import type { FileService } from './files';
import type { PictureStore } from './pictures';
import type { Recognizer } from './recognizer';
import type { Speaker } from './speaker';

export interface Haptics {
  playTap(kind: 'button' | 'rep'): void;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface AppLifecycle {
  /** Returns the function that unsubscribes `listener`. */
  subscribeToForeground(listener: () => void): () => void;
  openSystemSettings(): void;
}

/** Everything that the app needs from the device. An entry point builds it for `<App>`. */
export interface Services {
  clock: Clock;
  speaker: Speaker;
  recognizer: Recognizer;
  audioSession: AudioSession;
  haptics: Haptics;
  keepAwake: KeepAwake;
  appLifecycle: AppLifecycle;
  files: FileService;
  pictures: PictureStore;
  openConnection(): Promise<SqlConnection>;
  createId(): string;
  /** ISO 639 codes, most preferred first. */
  getDeviceLanguageCodes(): string[];
}
