import { useEffect, type ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEIGHT_LIMITS_CM } from '../../src/domain/body/bodyLimits';
import type { HeightEntry } from '../../src/domain/body/bodyRecords';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useHeightForm } from '../../src/hooks/body/useHeightForm';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import type { EntryFormProps } from './entryFormProps';
import { FormDateField } from './FormDateField';
import { MeasurementField } from './MeasurementField';

const FIELDS_BY_UNIT = {
  cm: [{ name: 'centimeters', labelKey: 'body.kinds.height', unit: 'cm', example: 172 }],
  ft: [
    { name: 'feet', labelKey: 'body.form.feet', unit: 'ft', example: 5 },
    { name: 'inches', labelKey: 'body.form.inches', unit: 'in', example: 9 },
  ],
} as const;

/** The limits in feet and inches round to 0.1 in; this keeps the shown lower limit enterable. */
const LOWER_LIMIT_MARGIN_CM = { cm: 0, ft: 0.13 };

export function HeightForm({
  entry,
  onDirtyChange,
  onSaved,
}: EntryFormProps<HeightEntry>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatHeight } = useBodyFormat();
  const { form, submitForm } = useHeightForm(entry, onSaved);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const heightUnit = useWatch({ control, name: 'unit' });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const limitTexts = {
    min: formatHeight(HEIGHT_LIMITS_CM.min + LOWER_LIMIT_MARGIN_CM[heightUnit]),
    max: formatHeight(HEIGHT_LIMITS_CM.max),
  };
  return (
    <>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {FIELDS_BY_UNIT[heightUnit].map(({ name, labelKey, unit, example }, index) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <MeasurementField
                autoFocus={index === 0}
                label={t(labelKey)}
                suffix={t(`body.units.${unit}`)}
                value={field.value}
                errorCode={fieldState.error?.message}
                example={example}
                limitTexts={limitTexts}
                onChangeText={field.onChange}
                onSubmitEditing={submitForm}
                containerStyle={!isLargeText && styles.rowField}
              />
            )}
          />
        ))}
      </View>
      <FormDateField control={control} name="date" />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowField: { flex: 1 },
});
