import type { BackupData, CollectionName } from './backupData';

/** Sets are absent because they merge with their workout. */
export const MERGED_COLLECTIONS = [
  'workouts',
  'weights',
  'heights',
  'shapes',
  'categories',
  'exercises',
  'settings',
] as const satisfies CollectionName[];

type MergedCollection = (typeof MERGED_COLLECTIONS)[number];

export interface RecordVersion {
  id: string;
  updatedAt: number;
}

export interface LocalVersions extends Record<MergedCollection, RecordVersion[]> {
  activeWorkoutId: string | null;
}

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  /** Records whose local copy is as new or newer. */
  keptCount: number;
}

export type ImportCounts = Record<MergedCollection, MergeCounts>;

interface ImportPlan {
  /** The records to write. */
  changes: BackupData;
  counts: ImportCounts;
}

/** The newer record wins, the local one wins a tie, and the active workout is never replaced. */
export function planImport(data: BackupData, local: LocalVersions): ImportPlan {
  const counts = {} as ImportCounts;

  function selectWinners<Item extends RecordVersion>(
    collection: MergedCollection,
    records: readonly Item[],
    lockedId: string | null = null,
  ): Item[] {
    const localTimes = new Map(local[collection].map(({ id, updatedAt }) => [id, updatedAt]));
    const winners = records.filter(
      ({ id, updatedAt }) => id !== lockedId && updatedAt > (localTimes.get(id) ?? -Infinity),
    );
    const updatedCount = winners.filter(({ id }) => localTimes.has(id)).length;
    counts[collection] = {
      addedCount: winners.length - updatedCount,
      updatedCount,
      keptCount: records.length - winners.length,
    };
    return winners;
  }

  const workouts = selectWinners('workouts', data.workouts, local.activeWorkoutId);
  const workoutIds = new Set(workouts.map(({ id }) => id));
  const changes: BackupData = {
    workouts,
    sets: data.sets.filter((set) => workoutIds.has(set.workoutId)),
    weights: selectWinners('weights', data.weights),
    heights: selectWinners('heights', data.heights),
    shapes: selectWinners('shapes', data.shapes),
    categories: selectWinners('categories', data.categories),
    exercises: selectWinners('exercises', data.exercises),
    settings: selectWinners('settings', data.settings),
  };
  return { changes, counts };
}

export function countChanges(counts: ImportCounts): number {
  return Object.values(counts).reduce(
    (sum, { addedCount, updatedCount }) => sum + addedCount + updatedCount,
    0,
  );
}
