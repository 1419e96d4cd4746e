import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/hooks/usePlatform';
import { colors, radius, spacing } from '../../src/theme';

/** Stands in for the native date picker, which renders nothing in a browser. */
export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.md,
        fontSize: 16,
        colorScheme: 'dark',
        color: colors.text,
        background: colors.raised,
        border: 0,
        borderRadius: radius.control,
      }}
    />
  );
}
