import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { Language, Localized } from '../domain/language';
import type { LocalDate } from '../domain/localDate';

const LOCALES: Localized<Locale> = { en: enUS, id, zh: zhCN };

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', id: 'd MMM yyyy', zh: 'yyyy年M月d日' },
  dateWithWeekday: { en: 'EEE, d MMM yyyy', id: 'EEE, d MMM yyyy', zh: 'yyyy年M月d日 EEE' },
  dayMonth: { en: 'd MMM', id: 'd MMM', zh: 'M月d日' },
  month: { en: 'MMM', id: 'MMM', zh: 'M月' },
  monthYear: { en: 'MMMM yyyy', id: 'MMMM yyyy', zh: 'yyyy年M月' },
  weekday: { en: 'EEEE', id: 'EEEE', zh: 'EEEE' },
  shortWeekday: { en: 'EEE', id: 'EEE', zh: 'EEE' },
  narrowWeekday: { en: 'EEEEE', id: 'EEEEE', zh: 'EEEEE' },
} satisfies Record<string, Localized>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Shows the time of day in the device's time zone. */
export function formatTime(epochMs: number, language: Language): string {
  return format(epochMs, 'p', { locale: LOCALES[language] });
}
