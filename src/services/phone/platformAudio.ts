import { setAudioModeAsync } from 'expo-audio';
import type { AudioRequest } from '../audioSession';

/** The part of the audio session that differs between Android and iOS. Calls never overlap. */
export interface PlatformAudio {
  initialize(): Promise<void>;
  /** Resolves once the input route has settled. Repeating a request repairs what the OS undid. */
  activate(request: AudioRequest): Promise<void>;
  deactivate(): Promise<void>;
}

/** Plays over the user's music, with the silent switch on and with the screen off. */
export function setPlaybackMode(): Promise<void> {
  // Every field is given, because iOS resets the omitted ones.
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });
}
