import type { Clock } from '../../src/services/clock';

/** Real time on JavaScript timers, for the browser and the benchmarks. */
export const timerClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
