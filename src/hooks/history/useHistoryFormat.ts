import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamingContext } from '../../domain/history/workoutName';
import type { SetFormatContext } from '../../i18n/formatSet';
import { useSetting } from '../useAppStores';
import { useLanguage } from '../useLanguage';

/** Returns what naming a workout and formatting a set need. */
export function useHistoryFormat(): NamingContext & SetFormatContext {
  const { t } = useTranslation();
  const language = useLanguage();
  const unit = useSetting('unit');
  return useMemo(
    () => ({ t, language, unit, counterName: t('common.counter') }),
    [language, t, unit],
  );
}
