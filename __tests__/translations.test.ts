import { createDefaultSettings } from '../src/domain/settings';
import { en } from '../src/i18n/locales/en';
import { id } from '../src/i18n/locales/id';
import { zh } from '../src/i18n/locales/zh';

function listEntries(translation: object, prefix = ''): [string, string][] {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const countPlaceholders = (text: string) => new Set(text.match(/{{\w+}}/g)).size;

test.each([
  ['id', id],
  ['zh', zh],
])('%s has as many placeholders as English in each text', (_language, translation) => {
  const englishByKey = new Map(listEntries(en));
  const mismatches = listEntries(translation).filter(
    ([key, text]) => countPlaceholders(text) !== countPlaceholders(englishByKey.get(key)!),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  [['zh'], 'zh'],
  [['in'], 'id'],
  [['fr', 'id', 'en'], 'id'],
  [['fr'], 'en'],
])('a first launch on a phone set to %j is in %s', (languageCodes, expectedLanguage) => {
  expect(createDefaultSettings(languageCodes).language).toBe(expectedLanguage);
});
