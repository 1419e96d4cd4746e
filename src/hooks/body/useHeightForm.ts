import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { upsertHeight } from '../../db/repositories/bodyRepository';
import type { HeightEntry } from '../../domain/body/bodyRecords';
import {
  createHeightFormSchema,
  type HeightFormValues,
  type HeightInput,
} from '../../domain/body/entryForms';
import type { Language } from '../../domain/language';
import { toFeetAndInches } from '../../domain/units/height';
import { formatDecimal } from '../../i18n/formatNumber';
import { useSetting } from '../useAppStores';
import { useLanguage } from '../useLanguage';
import { useDatabaseWrite } from '../useSave';
import { useToday } from '../useToday';
import { useEntryStamp } from './useEntryStamp';

type HeightTexts = Pick<HeightFormValues, 'centimeters' | 'feet' | 'inches'>;

interface HeightFormController {
  form: UseFormReturn<HeightFormValues, unknown, HeightInput>;
  submitForm(): Promise<void>;
}

/** Edits `entry`, or adds a height when it is undefined. */
export function useHeightForm(
  entry: HeightEntry | undefined,
  onSaved: () => void,
): HeightFormController {
  const unit = useSetting('unit') === 'lb' ? 'ft' : 'cm';
  const today = useToday();
  const writeBody = useDatabaseWrite('body');
  const getStamp = useEntryStamp(entry);
  const initialTexts = formatHeightTexts(entry, useLanguage());
  const form = useForm<HeightFormValues, unknown, HeightInput>({
    resolver: zodResolver(createHeightFormSchema(today)),
    defaultValues: { ...initialTexts, unit, date: entry?.date ?? today },
  });

  return {
    form,
    submitForm: form.handleSubmit(async ({ cm, date }) => {
      // The fields show rounded values, which must not replace the stored one unless edited.
      const isEdited = (['centimeters', 'feet', 'inches'] as const).some(
        (name) => form.getValues(name) !== initialTexts[name],
      );
      const savedEntry = { ...getStamp(), date, cm: entry && !isEdited ? entry.cm : cm };
      if (await writeBody((connection) => upsertHeight(connection, savedEntry))) onSaved();
    }),
  };
}

function formatHeightTexts(entry: HeightEntry | undefined, language: Language): HeightTexts {
  if (!entry) return { centimeters: '', feet: '', inches: '' };
  const { feet, inches } = toFeetAndInches(entry.cm);
  return {
    centimeters: formatDecimal(entry.cm, language),
    feet: String(feet),
    inches: formatDecimal(inches, language),
  };
}
