import { Platform } from 'react-native';
import { WorkoutAudio } from '../../../modules/workout-audio';
import type { Clock } from '../clock';

type ScheduleTimeout = Clock['scheduleTimeout'];

/** Android stops JavaScript timers with the screen off, but still delivers native events. */
function createNativeScheduler(): ScheduleTimeout {
  const callbacks = new Map<number, () => void>();
  let lastId = 0;

  WorkoutAudio.addListener('onTimeout', ({ id }) => {
    // The callback is missing when the event was already in flight at cancellation.
    const callback = callbacks.get(id);
    callbacks.delete(id);
    callback?.();
  });

  return (callback, delayMs) => {
    const id = ++lastId;
    callbacks.set(id, callback);
    WorkoutAudio.scheduleTimeout(id, Math.ceil(Math.max(0, delayMs)));
    return () => {
      if (callbacks.delete(id)) WorkoutAudio.cancelTimeout(id);
    };
  };
}

/** On iOS, JavaScript timers run for as long as background audio keeps the process awake. */
const scheduleJavaScriptTimeout: ScheduleTimeout = (callback, delayMs) => {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
};

export const phoneClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  scheduleTimeout: Platform.OS === 'android' ? createNativeScheduler() : scheduleJavaScriptTimeout,
};
