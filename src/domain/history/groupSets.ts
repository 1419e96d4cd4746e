import type { SetRecord } from './workoutRecords';

/** Keeps the order of `sets` within each group, and orders the groups by their first set. */
function groupSets(
  sets: readonly SetRecord[],
  getKey: (set: SetRecord) => string,
): Map<string, SetRecord[]> {
  const groups = new Map<string, SetRecord[]>();
  for (const set of sets) {
    const key = getKey(set);
    const group = groups.get(key);
    if (group) group.push(set);
    else groups.set(key, [set]);
  }
  return groups;
}

export function groupSetsByWorkout(sets: readonly SetRecord[]): Map<string, SetRecord[]> {
  return groupSets(sets, (set) => set.workoutId);
}

/** Returns one non-empty list per exercise and count mode, also when exercises alternated. */
export function groupSetsByExercise(sets: readonly SetRecord[]): SetRecord[][] {
  const groups = groupSets(sets, (set) => `${set.countMode}:${set.exerciseId ?? set.exerciseName}`);
  return [...groups.values()];
}
