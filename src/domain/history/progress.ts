import type { LocalDate } from '../localDate';
import { groupSetsByWorkout } from './groupSets';
import { getTotalCount } from './totals';
import type { SetRecord } from './workoutRecords';

export interface Trend {
  /** 'load' values are in kilograms; 'count' values are reps or seconds of both sides. */
  metric: 'load' | 'count';
  /** One point per workout, oldest first. */
  points: { date: LocalDate; value: number }[];
}

export interface ExerciseProgress {
  lastSets: SetRecord[];
  bestSet: SetRecord | null;
  trend: Trend;
}

/** The heavier set is better; at equal load, the one with the higher count. */
export function isBetterSet(set: SetRecord, otherSet: SetRecord): boolean {
  const loadDifference = (set.loadKg ?? 0) - (otherSet.loadKg ?? 0);
  return loadDifference === 0 ? getTotalCount(set) > getTotalCount(otherSet) : loadDifference > 0;
}

/** Returns the first of equal sets. A set without reps is a failed attempt and never the best. */
export function selectBestSet(sets: readonly SetRecord[]): SetRecord | null {
  let bestSet: SetRecord | null = null;
  for (const set of sets) {
    if (set.repsDone > 0 && (!bestSet || isBetterSet(set, bestSet))) bestSet = set;
  }
  return bestSet;
}

/** `sets` are one exercise's sets, oldest first. Follows the load while the load varies. */
export function calculateTrend(sets: readonly SetRecord[]): Trend {
  const bestSets = [...groupSetsByWorkout(sets).values()].flatMap(
    (workoutSets) => selectBestSet(workoutSets) ?? [],
  );
  const hasVaryingLoad = new Set(bestSets.map((set) => set.loadKg ?? 0)).size > 1;
  return {
    metric: hasVaryingLoad ? 'load' : 'count',
    points: bestSets.map((set) => ({
      date: set.localDate,
      value: hasVaryingLoad ? (set.loadKg ?? 0) : getTotalCount(set),
    })),
  };
}
