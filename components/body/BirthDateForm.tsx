import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findDateError } from '../../src/domain/body/entryForms';
import type { LocalDate } from '../../src/domain/localDate';
import { useAppStores } from '../../src/hooks/useAppStores';
import { useSave } from '../../src/hooks/useSave';
import { useToday } from '../../src/hooks/useToday';
import { Button } from '../ui/Button';
import { BirthDateField } from './BirthDateField';
import type { EntryFormProps } from './entryFormProps';

export function BirthDateForm({ onDirtyChange, onSaved }: EntryFormProps<never>): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useAppStores();
  const save = useSave();
  const today = useToday();
  const [birthDate, setBirthDate] = useState<LocalDate | null>(null);
  const errorCode = birthDate === null ? undefined : findDateError(birthDate, today);

  async function saveBirthDate(): Promise<void> {
    if (await save(settingsStore.getState().changeSetting('birthDate', birthDate))) onSaved();
  }

  return (
    <>
      <BirthDateField
        value={birthDate}
        errorCode={errorCode}
        onChange={(date) => {
          setBirthDate(date);
          onDirtyChange(true);
        }}
      />
      <Button
        label={t('common.save')}
        disabled={birthDate === null || errorCode !== undefined}
        onPress={saveBirthDate}
      />
    </>
  );
}
