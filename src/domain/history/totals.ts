import type { SetRecord, Workout } from './workoutRecords';

interface WorkoutTotals {
  setCount: number;
  repCount: number;
  durationSec: number;
}

/** Returns the reps or seconds of both sides. */
export function getTotalCount(set: Pick<SetRecord, 'repsDone' | 'secondSideRepsDone'>): number {
  return set.repsDone + (set.secondSideRepsDone ?? 0);
}

export function calculateTotals(
  workout: Pick<Workout, 'startedAt'>,
  sets: readonly SetRecord[],
): WorkoutTotals {
  let repCount = 0;
  let recordedSec = 0;
  let lastEndedAt = workout.startedAt;
  for (const set of sets) {
    if (set.countMode === 'reps') repCount += getTotalCount(set);
    recordedSec += set.workSec + set.restSec;
    lastEndedAt = Math.max(lastEndedAt, set.endedAt);
  }
  // The time runs to the last set, so that a late Finish adds nothing. Sets that were added
  // afterwards can make the recorded time the longer one.
  const elapsedSec = Math.round((lastEndedAt - workout.startedAt) / 1000);
  return { setCount: sets.length, repCount, durationSec: Math.max(elapsedSec, recordedSec) };
}
