import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntrySheetTarget } from '../../src/hooks/body/useEntryEditor';
import { FormSheet } from '../ui/FormSheet';
import { BirthDateForm } from './BirthDateForm';
import { HeightForm } from './HeightForm';
import { WeightForm } from './WeightForm';

interface EntrySheetProps {
  target: EntrySheetTarget | null;
  onClose: () => void;
}

export function EntrySheet({ target, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet(): void {
    setIsDirty(false);
    onClose();
  }

  const title =
    !target || target.kind === 'birthDate'
      ? t('body.prompts.missingBirthDate.action')
      : t(`body.${target.entry ? 'edit' : 'add'}.${target.kind}`);
  const formProps = { onDirtyChange: setIsDirty, onSaved: closeSheet };
  return (
    <FormSheet
      isVisible={target !== null}
      title={title}
      hasUnsavedInput={isDirty}
      onClose={closeSheet}
    >
      {target?.kind === 'weight' && <WeightForm entry={target.entry} {...formProps} />}
      {target?.kind === 'height' && <HeightForm entry={target.entry} {...formProps} />}
      {target?.kind === 'birthDate' && <BirthDateForm {...formProps} />}
    </FormSheet>
  );
}
