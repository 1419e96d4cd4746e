import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInRange } from '../../src/domain/range';
import { parseDecimal } from '../../src/domain/units/parseDecimal';
import type { ValueEntry } from '../../src/hooks/train/useValueEntry';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatClock, formatDecimal } from '../../src/i18n/formatNumber';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { TextField } from '../ui/TextField';

interface ValueEntryFormProps {
  entry: ValueEntry;
  onSubmit: (value: number) => void;
}

export function ValueEntryForm({ entry, onSubmit }: ValueEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, currentValue, range, kind, suffix, presets } = entry;
  const isDuration = kind === 'duration';
  const [minutesText, setMinutesText] = useState(
    isDuration ? String(Math.floor(currentValue / 60)) : '',
  );
  const [valueText, setValueText] = useState(
    currentValue === 0
      ? ''
      : formatDecimal(isDuration ? currentValue % 60 : currentValue, language),
  );
  const [error, setError] = useState<string>();

  const formatValue = (value: number): string =>
    isDuration ? formatClock(value) : formatDecimal(value, language);

  function submitText(): void {
    const minutes = parseOptionalDecimal(minutesText);
    const remainder = parseOptionalDecimal(valueText);
    const value = minutes === null || remainder === null ? NaN : minutes * 60 + remainder;
    if (isInRange(value, range) && (kind !== 'integer' || Number.isInteger(value)))
      return onSubmit(value);
    setError(
      t(`common.rangeErrors.${kind}`, { min: formatValue(range.min), max: formatValue(range.max) }),
    );
  }

  const inputProps = {
    selectTextOnFocus: true,
    maxLength: 7,
    isInvalid: error !== undefined,
    onSubmitEditing: submitText,
    containerStyle: styles.field,
  };
  return (
    <>
      <View role="radiogroup" aria-label={title} style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset === 0 ? t('train.entry.noLoad') : formatValue(preset)}
            isSelected={preset === currentValue}
            onPress={() => onSubmit(preset)}
            style={styles.preset}
          />
        ))}
      </View>
      <View style={styles.fields}>
        {isDuration && (
          <TextField
            {...inputProps}
            label={t('train.entry.minutes')}
            inputMode="numeric"
            value={minutesText}
            onChangeText={setMinutesText}
          />
        )}
        <TextField
          {...inputProps}
          label={isDuration ? t('train.entry.seconds') : t('train.entry.exactValue')}
          inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
          suffix={suffix}
          value={valueText}
          onChangeText={setValueText}
        />
      </View>
      <FieldError error={error} />
      <Button label={t('common.done')} onPress={submitText} />
    </>
  );
}

/** An empty field counts as 0. */
function parseOptionalDecimal(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexBasis: '30%', flexGrow: 1, justifyContent: 'center' },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
