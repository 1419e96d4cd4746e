import { useEffect, type ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WEIGHT_LIMITS_KG } from '../../src/domain/body/bodyLimits';
import type { WeightEntry } from '../../src/domain/body/bodyRecords';
import { WEIGHT_UNITS } from '../../src/domain/units/weight';
import { useBody } from '../../src/hooks/body/useBody';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useWeightForm } from '../../src/hooks/body/useWeightForm';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { EntryFormProps } from './entryFormProps';
import { FormDateField } from './FormDateField';
import { MeasurementField } from './MeasurementField';

const EXAMPLE_WEIGHTS = { kg: 72.5, lb: 160.5 };

export function WeightForm({
  entry,
  onDirtyChange,
  onSaved,
}: EntryFormProps<WeightEntry>): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatRecentDate } = useBodyFormat();
  const lastWeight = useBody().body?.summary.weight;
  const { form, changeUnit, submitForm } = useWeightForm(entry, onSaved);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const unit = useWatch({ control, name: 'unit' });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const hint =
    lastWeight && !entry
      ? t('body.form.lastWeight', {
          weight: formatWeight(lastWeight.kg, unit),
          date: formatRecentDate(lastWeight.date),
        })
      : undefined;
  return (
    <>
      <Controller
        control={control}
        name="weight"
        render={({ field, fieldState }) => (
          <MeasurementField
            autoFocus
            label={t('body.kinds.weight')}
            suffix={t(`common.units.${unit}`)}
            hint={hint}
            value={field.value}
            errorCode={fieldState.error?.message}
            example={EXAMPLE_WEIGHTS[unit]}
            limitTexts={{
              min: formatWeight(WEIGHT_LIMITS_KG.min, unit),
              max: formatWeight(WEIGHT_LIMITS_KG.max, unit),
            }}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <SegmentedControl
        label={t('body.form.unit')}
        options={WEIGHT_UNITS}
        value={unit}
        getOptionLabel={(option) => t(`common.units.${option}`)}
        onChange={changeUnit}
      />
      <FormDateField control={control} name="date" />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
