import type { LocalDate } from '../localDate';
import type { HeightEntry, ShapeEntry, WeightEntry } from './bodyRecords';

export const ENTRY_KINDS = ['weight', 'height', 'shape'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

export type BodyEntry = WeightEntry | HeightEntry | ShapeEntry;

/** Each list is sorted by `date`, then by `updatedAt`. */
export interface BodyHistory {
  weights: readonly WeightEntry[];
  heights: readonly HeightEntry[];
  shapes: readonly ShapeEntry[];
}

export function listEntries(history: BodyHistory, kind: EntryKind): readonly BodyEntry[] {
  return history[`${kind}s`];
}

/** Returns the last of the sorted `entries` that is dated `date` or earlier. */
export function findEntryInForce<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (entries[middleIndex].date <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex > 0 ? entries[lowIndex - 1] : undefined;
}

/** A `date` before the first entry uses that entry, since height rarely changes. */
export function findHeightInForce(
  heights: readonly HeightEntry[],
  date: LocalDate,
): HeightEntry | undefined {
  return findEntryInForce(heights, date) ?? heights.at(0);
}

/** Returns completed years. A 29 February birthday falls on 1 March in a common year. */
export function calculateAgeYears(birthDate: LocalDate, date: LocalDate): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
