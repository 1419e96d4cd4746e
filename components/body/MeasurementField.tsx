import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldErrorCode } from '../../src/domain/body/entryForms';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDecimal } from '../../src/i18n/formatNumber';
import { fonts } from '../../src/theme';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface MeasurementFieldProps extends Omit<TextFieldProps, 'error'> {
  /** A `FieldErrorCode`, as react-hook-form reports it. */
  errorCode: string | undefined;
  /** `example` and `limitTexts` appear in the error messages. */
  example: number;
  limitTexts: { min: string; max: string };
}

export function MeasurementField({
  errorCode,
  example,
  limitTexts,
  ...fieldProps
}: MeasurementFieldProps): ReactNode {
  const { t } = useTranslation();
  const messageValues = { ...limitTexts, example: formatDecimal(example, useLanguage()) };
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      selectTextOnFocus
      error={errorCode && t(`body.form.errors.${errorCode as FieldErrorCode}`, messageValues)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.numeral, fontWeight: 'normal', fontSize: 32, paddingVertical: 10 },
});
