// Hermes has no Intl.PluralRules. Without it, i18next shows English for count 1 in every language.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './locales/en';
import { id } from './locales/id';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, id: { translation: id }, zh: { translation: zh } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
