import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { LocalDate } from '../../src/domain/localDate';
import { PastDateField } from './PastDateField';

interface FormDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LocalDate>;
}

/** A `PastDateField` bound to a form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PastDateField
      value={field.value}
      errorCode={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
