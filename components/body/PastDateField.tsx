import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EARLIEST_ENTRY_DATE } from '../../src/domain/body/bodyLimits';
import type { LocalDate } from '../../src/domain/localDate';
import { useToday } from '../../src/hooks/useToday';
import { DateField } from '../ui/DateField';

export interface PastDateFieldProps {
  label?: string;
  value: LocalDate | null;
  initialDate?: LocalDate;
  /** A message of `createPastDateSchema`. */
  errorCode: string | undefined;
  onChange: (date: LocalDate) => void;
}

export function PastDateField({ label, errorCode, ...fieldProps }: PastDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const errorKey = errorCode === 'futureDate' ? 'futureDate' : 'invalidDate';
  return (
    <DateField
      {...fieldProps}
      label={label ?? t('body.date')}
      minimumDate={EARLIEST_ENTRY_DATE}
      maximumDate={useToday()}
      error={errorCode && t(`body.form.errors.${errorKey}`)}
    />
  );
}
