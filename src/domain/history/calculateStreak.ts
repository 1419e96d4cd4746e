import { toDayNumber, type LocalDate } from '../localDate';

/**
 * Counts the consecutive days in `localDates` that end on `today` or the day before.
 * `localDates` may be in any order and may repeat.
 */
export function calculateStreak(localDates: readonly LocalDate[], today: LocalDate): number {
  const dayNumbers = new Set(localDates.map(toDayNumber));
  const todayNumber = toDayNumber(today);
  const lastDayNumber = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}
