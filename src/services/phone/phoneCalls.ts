import { AppState, Platform } from 'react-native';
import { WorkoutAudio } from '../../../modules/workout-audio';
import type { CancelTimeout } from '../clock';
import { phoneClock } from './phoneClock';

const POLL_INTERVAL_MS = 500;
const FIRST_ANDROID_API_WITH_CALL_EVENT = 31;

export interface CallMonitor {
  isCallActive(): boolean;
  /** Where the phone has no call event, it is polled while audio is in use or a call lasts. */
  setAudioInUse(isInUse: boolean): void;
}

export function createCallMonitor(onChange: (isActive: boolean) => void): CallMonitor {
  const needsPolling =
    Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API_WITH_CALL_EVENT;
  let isCallActive = false;
  let isAudioInUse = false;
  let cancelPoll: CancelTimeout | undefined;

  function updateCall(isActive: boolean): void {
    const hasChanged = isActive !== isCallActive;
    isCallActive = isActive;
    schedulePoll();
    if (hasChanged) onChange(isActive);
  }

  function schedulePoll(): void {
    cancelPoll?.();
    if (needsPolling && (isAudioInUse || isCallActive)) {
      cancelPoll = phoneClock.scheduleTimeout(readCall, POLL_INTERVAL_MS);
    }
  }

  function readCall(): void {
    updateCall(WorkoutAudio.isCallActive());
  }

  WorkoutAudio.addListener('onAudioInterruption', ({ isActive }) => updateCall(isActive));
  // iOS can omit the end of an interruption, and a suspended app misses it.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') readCall();
  });

  return {
    isCallActive: () => isCallActive,
    setAudioInUse(isInUse) {
      isAudioInUse = isInUse;
      schedulePoll();
    },
  };
}
