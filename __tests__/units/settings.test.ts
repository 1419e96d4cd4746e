import { createDefaultSettings } from '../../src/domain/settings';

test.each([
  [['zh', 'en'], 'zh'],
  [['fr', 'id', 'en'], 'id'],
  [['in'], 'id'],
  [['fr'], 'en'],
  [[], 'en'],
])('the phone languages %j start the app in %s', (languageCodes, expected) => {
  expect(createDefaultSettings(languageCodes).language).toBe(expected);
});
