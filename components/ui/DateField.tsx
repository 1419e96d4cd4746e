import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { LocalDate } from '../../src/domain/localDate';
import { useLanguage } from '../../src/hooks/useLanguage';
import { usePlatform } from '../../src/hooks/usePlatform';
import { formatDate } from '../../src/i18n/formatDate';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  /** Where the picker opens while `value` is null. Defaults to `maximumDate`. */
  initialDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  initialDate = maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value, 'date', language) : t('common.chooseDate');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
        style={[
          fieldStyles.box,
          isPickerOpen && fieldStyles.focusedBox,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="calendar-outline" color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });
