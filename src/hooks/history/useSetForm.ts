import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createSetFormSchema,
  toSetFormValues,
  type SetFormOptions,
  type SetFormValues,
} from '../../domain/history/setForm';
import type { SetRecord } from '../../domain/history/workoutRecords';
import { formatDecimal } from '../../i18n/formatNumber';
import { useHistoryFormat } from './useHistoryFormat';

export function useSetForm(set: SetRecord): UseFormReturn<SetFormValues, unknown, SetRecord> {
  const { t, language, unit } = useHistoryFormat();
  const options: SetFormOptions = {
    unit,
    formatNumber: (value) => formatDecimal(value, language),
    describeRange: ({ min, max }, isInteger) =>
      t(isInteger ? 'common.rangeErrors.integer' : 'common.rangeErrors.decimal', { min, max }),
  };
  return useForm<SetFormValues, unknown, SetRecord>({
    resolver: zodResolver(createSetFormSchema(set, options)),
    defaultValues: toSetFormValues(set, options),
  });
}
