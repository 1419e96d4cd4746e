import { createContext, useContext, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { LocalDate } from '../domain/localDate';
import type { Haptics } from '../services/services';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

/** Components backed by native views. An entry point hands them to `<App>`. */
export interface NativeComponents {
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

/** What the UI primitives need from the device. It is available before the database opens. */
interface PlatformBindings extends NativeComponents {
  haptics: Haptics;
}

export const PlatformContext = createContext<PlatformBindings | null>(null);

export function usePlatform(): PlatformBindings {
  const bindings = useContext(PlatformContext);
  if (!bindings) throw new Error('usePlatform was called outside PlatformContext.');
  return bindings;
}
