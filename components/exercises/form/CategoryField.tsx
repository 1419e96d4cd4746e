import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { indexById } from '../../../src/domain/exercises/indexById';
import type { ExerciseFormControl } from '../../../src/hooks/exercises/useExerciseForm';
import { useCatalog } from '../../../src/hooks/useAppStores';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { Field } from '../../ui/Field';
import { ChipGroup } from '../../ui/ChipGroup';

export function CategoryField({ control }: { control: ExerciseFormControl }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const categoriesById = indexById(useCatalog().categories);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const label = t('exercises.form.category');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup
        label={label}
        chipRole="radio"
        options={[...categoriesById.keys()]}
        selectedOptions={[field.value]}
        getOptionLabel={(id) => categoriesById.get(id)?.names[language] ?? ''}
        onPress={field.onChange}
      />
    </Field>
  );
}
