import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { LANGUAGE_TAGS } from '../../src/domain/language';
import { toLocalDate } from '../../src/domain/localDate';
import { useLanguage } from '../../src/hooks/useLanguage';
import type { DatePickerProps } from '../../src/hooks/usePlatform';
import { colors } from '../../src/theme';

export const PhoneDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;

function InlineCalendar({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  const language = useLanguage();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="dark"
      accentColor={colors.primary}
      locale={LANGUAGE_TAGS[language]}
      accessibilityLabel={label}
      value={parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      maximumDate={parseISO(maximumDate)}
      onValueChange={(_event, date) => onChange(toLocalDate(date.getTime()))}
    />
  );
}

/** Uses the imperative API: the component form resets the open dialog on every render. */
function CalendarDialog({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimumDate),
      maximumDate: parseISO(maximumDate),
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(toLocalDate(date.getTime()));
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}
