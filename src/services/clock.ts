export type CancelTimeout = () => void;

/**
 * The source of time for the workout and voice paths. They never call `setTimeout`, because
 * Android stops JavaScript timers while the screen is off.
 */
export interface Clock {
  /** For deadlines. Unaffected by changes to the system clock. */
  getMonotonicMs(): number;
  /** For stored times. */
  getEpochMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}
