// When cues fall inside a rest or a timed set.
import type { Message } from './messages';
import type { Interval } from './workoutState';

/** A rest ticks, and a timed set counts down, in each of its last seconds. */
export const FINAL_SECOND_COUNT = 5;

/** A sentence that starts this close to the end would still be speaking in the last seconds. */
const SENTENCE_CUTOFF_SEC = FINAL_SECOND_COUNT + 3;

/** Returns the first reminder or tick after `afterMs`, or the end of the rest. */
export function findRestDeadlineMs(
  { startMs, endMs }: Interval,
  afterMs: number,
  reminderEverySec: number,
): number {
  // Rounding keeps floating-point error from selecting the cue at `afterMs` a second time.
  const elapsedMs = Math.round(afterMs - startMs);
  const remainingMs = Math.round(endMs - afterMs);

  if (reminderEverySec > 0) {
    const periodMs = reminderEverySec * 1000;
    const reminderMs = startMs + (Math.floor(elapsedMs / periodMs) + 1) * periodMs;
    if (Math.round(endMs - reminderMs) >= SENTENCE_CUTOFF_SEC * 1000) return reminderMs;
  }
  const tickSec = Math.min(FINAL_SECOND_COUNT, Math.ceil(remainingMs / 1000) - 1);
  return endMs - Math.max(0, tickSec) * 1000;
}

/** Returns the sentence, if any, for the moment `elapsedSec` into a timed set. */
export function findTimedSetMessage(elapsedSec: number, durationSec: number): Message | null {
  if (durationSec - elapsedSec <= FINAL_SECOND_COUNT + 1) return null;
  if (elapsedSec === Math.floor(durationSec / 2)) return { type: 'notice', notice: 'halfway' };
  if (elapsedSec % 60 === 0) return { type: 'timeElapsed', durationSec: elapsedSec };
  return null;
}
