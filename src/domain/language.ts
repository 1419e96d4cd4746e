export const LANGUAGES = ['en', 'id', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One value per supported language. */
export type Localized<Value = string> = Record<Language, Value>;

/** BCP 47 tags, for speech services and `Intl`. */
export const LANGUAGE_TAGS: Localized = { en: 'en-US', id: 'id-ID', zh: 'zh-CN' };
