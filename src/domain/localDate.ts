import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

/** Returns the date of `epochMs` in the device's current time zone. */
export function toLocalDate(epochMs: number): LocalDate {
  return lightFormat(epochMs, 'yyyy-MM-dd');
}

/** Returns the number of days since 1970-01-01, independent of the time zone. */
export function toDayNumber(date: LocalDate): number {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return Date.UTC(year, monthIndex, Number(date.slice(8, 10))) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(toDayNumber(date) * MS_PER_DAY).getUTCDay() + 6) % 7;
}
