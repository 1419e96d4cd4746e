import { addDays, getWeekdayIndex, type LocalDate } from '../localDate';
import { calculateStreak } from './calculateStreak';

export interface WeekDay {
  date: LocalDate;
  hasSets: boolean;
  isToday: boolean;
}

export interface StreakSummary {
  dayCount: number;
  /** Monday to Sunday of the current week. */
  weekDays: WeekDay[];
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function summarizeStreak(localDates: readonly LocalDate[], today: LocalDate): StreakSummary {
  // After a flight to the west, the newest set can be dated tomorrow. It still counts.
  const tomorrow = addDays(today, 1);
  const endsTomorrow = localDates.includes(today) && localDates.includes(tomorrow);
  const dayCount = calculateStreak(localDates, endsTomorrow ? tomorrow : today);
  const weekStart = getWeekStart(today);
  return {
    dayCount,
    weekDays: Array.from({ length: 7 }, (_, index) => {
      const date = addDays(weekStart, index);
      return { date, hasSets: localDates.includes(date), isToday: date === today };
    }),
  };
}
