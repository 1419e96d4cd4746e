import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { upsertWeight } from '../../db/repositories/bodyRepository';
import type { WeightEntry } from '../../domain/body/bodyRecords';
import {
  createWeightFormSchema,
  type WeightFormValues,
  type WeightInput,
} from '../../domain/body/entryForms';
import type { WeightUnit } from '../../domain/units/weight';
import { useAppStores, useSetting } from '../useAppStores';
import { useDatabaseWrite, useSave } from '../useSave';
import { useToday } from '../useToday';
import { useBodyFormat } from './useBodyFormat';
import { useEntryStamp } from './useEntryStamp';

interface WeightFormController {
  form: UseFormReturn<WeightFormValues, unknown, WeightInput>;
  changeUnit(unit: WeightUnit): void;
  submitForm(): Promise<void>;
}

/** Edits `entry`, or adds a weight when it is undefined. */
export function useWeightForm(
  entry: WeightEntry | undefined,
  onSaved: () => void,
): WeightFormController {
  const { settingsStore } = useAppStores();
  const displayUnit = useSetting('unit');
  const today = useToday();
  const save = useSave();
  const writeBody = useDatabaseWrite('body');
  const getStamp = useEntryStamp(entry);
  const { formatWeightNumber } = useBodyFormat();
  const form = useForm({
    resolver: zodResolver(createWeightFormSchema(today)),
    defaultValues: {
      weight: entry ? formatWeightNumber(entry.kg) : '',
      unit: displayUnit,
      date: entry?.date ?? today,
    },
  });

  /** The field shows a rounded value, which must not replace the stored one unless it is edited. */
  function getUneditedKg(): number | undefined {
    const { weight, unit } = form.getValues();
    return entry && weight === formatWeightNumber(entry.kg, unit) ? entry.kg : undefined;
  }

  return {
    form,
    changeUnit(unit) {
      const uneditedKg = getUneditedKg();
      if (uneditedKg !== undefined) form.setValue('weight', formatWeightNumber(uneditedKg, unit));
      form.setValue('unit', unit);
      form.clearErrors('weight');
    },
    submitForm: form.handleSubmit(async ({ kg, date }) => {
      const savedEntry = { ...getStamp(), date, kg: getUneditedKg() ?? kg };
      if (!(await writeBody((connection) => upsertWeight(connection, savedEntry)))) return;
      // The weight must read back in the unit in which it was entered.
      const unit = form.getValues('unit');
      if (unit !== displayUnit) await save(settingsStore.getState().changeSetting('unit', unit));
      onSaved();
    }),
  };
}
