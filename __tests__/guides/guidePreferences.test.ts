import { parseGuidePreferences } from '../../src/domain/guides/guidePreferences';

const DEFAULTS = { goal: 'buildMuscle', cuisine: null, place: 'gym' };

test.each([undefined, null, 'text', {}])('the stored value %p gives the defaults', (stored) => {
  expect(parseGuidePreferences(stored)).toEqual(DEFAULTS);
});

test('an invalid value does not discard the valid ones', () => {
  expect(parseGuidePreferences({ goal: 'loseFat', cuisine: 'unknown', place: 'home' })).toEqual({
    goal: 'loseFat',
    cuisine: null,
    place: 'home',
  });
});
