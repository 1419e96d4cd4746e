import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../src/domain/localDate';
import { useToday } from '../../src/hooks/useToday';
import { PastDateField, type PastDateFieldProps } from './PastDateField';

/** The picker opens about 30 years back, near most users' birth dates. */
const INITIAL_AGE_DAYS = 30 * 365;

export function BirthDateField(
  props: Omit<PastDateFieldProps, 'label' | 'initialDate'>,
): ReactNode {
  const { t } = useTranslation();
  const initialDate = addDays(useToday(), -INITIAL_AGE_DAYS);
  return <PastDateField {...props} label={t('settings.birthDate')} initialDate={initialDate} />;
}
