import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';

/** Reads i18next rather than the settings, so it also works before the database opens. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
