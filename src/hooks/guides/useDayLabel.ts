import { useTranslation } from 'react-i18next';
import type { UpcomingDay } from '../../domain/guides/upcomingDays';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../useLanguage';

/** Returns "Tuesday", or "Monday · Today". */
export function useDayLabel({ date, isToday }: UpcomingDay): string {
  const { t } = useTranslation();
  const weekday = formatDate(date, 'weekday', useLanguage());
  return isToday ? t('guides.today', { weekday }) : weekday;
}
