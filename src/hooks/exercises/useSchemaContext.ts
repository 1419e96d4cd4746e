import { useTranslation } from 'react-i18next';
import type { FormContext } from '../../domain/exercises/catalogForms';
import { useLanguage } from '../useLanguage';

/** Supplies a catalog form's schema with the current language and its translated messages. */
export function useSchemaContext(
  items: FormContext['items'],
  editedId: string | null,
): FormContext {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    items,
    editedId,
    language,
    formatError: (code, { min, max } = {}) =>
      t(code === 'wholeNumber' ? 'common.rangeErrors.integer' : `exercises.errors.${code}`, {
        min,
        max,
      }),
  };
}
