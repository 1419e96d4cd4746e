import { addDays, getWeekdayIndex, type LocalDate } from '../localDate';

export interface UpcomingDay {
  date: LocalDate;
  /** 0 for Monday. Menus and plans are fixed to weekdays. */
  weekdayIndex: number;
  isToday: boolean;
}

/** Returns today and the next six days, so that a guide opens on the day that the user needs. */
export function listUpcomingDays(today: LocalDate): UpcomingDay[] {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    return { date, weekdayIndex: getWeekdayIndex(date), isToday: dayOffset === 0 };
  });
}
