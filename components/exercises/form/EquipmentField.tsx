import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EQUIPMENT_TYPES } from '../../../src/domain/exercises/exercise';
import type { ExerciseFormControl } from '../../../src/hooks/exercises/useExerciseForm';
import { Field } from '../../ui/Field';
import { ChipGroup, toggleOption } from '../../ui/ChipGroup';

export function EquipmentField({ control }: { control: ExerciseFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'equipment' });
  const label = t('exercises.form.equipment');
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        chipRole="checkbox"
        options={EQUIPMENT_TYPES}
        selectedOptions={field.value}
        getOptionLabel={(item) => t(`exercises.equipment.${item}`)}
        onPress={(item) => field.onChange(toggleOption(field.value, item))}
      />
    </Field>
  );
}
