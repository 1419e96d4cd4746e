import type { SetRecord, Workout } from './workoutRecords';

export interface WorkoutWithSets {
  workout: Workout;
  sets: SetRecord[];
}

export interface MonthTotals {
  /** `YYYY-MM`. */
  month: string;
  workoutCount: number;
  repCount: number;
}

/** The sort key of the last workout on a page. */
export type HistoryCursor = Pick<Workout, 'localDate' | 'startedAt' | 'id'>;

export interface HistoryPage {
  /** Newest first. */
  entries: WorkoutWithSets[];
  /** The totals of every month on this page. They cover the whole month, not only the page. */
  months: MonthTotals[];
  nextCursor: HistoryCursor | null;
}

export interface MonthSection extends MonthTotals {
  entries: WorkoutWithSets[];
}

export function getMonth(workout: Pick<Workout, 'localDate'>): string {
  return workout.localDate.slice(0, 7);
}

/** Joins a month that continues on the next page into one section. */
export function createMonthSections(pages: readonly HistoryPage[]): MonthSection[] {
  const sections = new Map<string, MonthSection>();
  for (const page of pages) {
    for (const totals of page.months) {
      if (!sections.has(totals.month)) sections.set(totals.month, { ...totals, entries: [] });
    }
    for (const entry of page.entries) sections.get(getMonth(entry.workout))?.entries.push(entry);
  }
  return [...sections.values()];
}
