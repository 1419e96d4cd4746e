import fc from 'fast-check';
import { buildCatalog } from '../../src/domain/exercises/buildCatalog';
import {
  createSearchIndex,
  searchExercises,
  type EquipmentFilter,
} from '../../src/domain/exercises/searchExercises';
import { LANGUAGES } from '../../src/domain/language';

const { exercises } = buildCatalog({ categories: [], exercises: [] });
const englishIndex = createSearchIndex(exercises, 'en', (exercise) => exercise.primaryMuscles);

function findIds(query: string, filter: EquipmentFilter | null = null) {
  return searchExercises(englishIndex, query, filter).map(({ id }) => id);
}

test.each([
  ['pushup', 'push-up'],
  ['  PUSH   UPS ', 'push-up'],
  ['ｓｑｕａｔ', 'squat'],
  ['crunch', 'crunch'],
  ['child’s pose', 'childs-pose'],
  ['pliÉ', 'sumo-squat'],
  ['press arnold', 'arnold-press'],
  ['rdl', 'romanian-deadlift'],
  ['lompat tali', 'jump-rope'],
  ['高脚杯', 'goblet-squat'],
  ['跳绳。', 'jump-rope'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test.each(LANGUAGES)('every name in %s finds its own exercise first', (language) => {
  const index = createSearchIndex(exercises, language, () => []);
  const firstIds = exercises.map(
    ({ names }) => searchExercises(index, names[language], null)[0].id,
  );
  expect(firstIds).toEqual(exercises.map(({ id }) => id));
});

test('a plural finds singular names', () => {
  expect(findIds('squats')).toContain('goblet-squat');
});

test('a word does not match in the middle of another', () => {
  // "narrow push-up" is an alias.
  expect(findIds('row')).not.toContain('diamond-push-up');
});

test('Chinese characters match anywhere in a name', () => {
  expect(findIds('弯举')).toContain('hammer-curl');
});

test('a name match precedes a keyword match', () => {
  const ids = findIds('biceps');
  expect(ids[0]).toBe('biceps-curl');
  expect(ids).toContain('chin-up');
});

test('the equipment filter narrows a query', () => {
  expect(findIds('squat', 'barbell')).toEqual(['barbell-back-squat', 'front-squat']);
});

test('the body-weight filter without a query keeps the catalog order', () => {
  const expectedIds = exercises
    .filter(({ equipment }) => equipment.length === 0)
    .map(({ id }) => id);
  expect(findIds('', 'none')).toEqual(expectedIds);
});

test('an unknown word finds nothing', () => {
  expect(findIds('squat zzz')).toEqual([]);
});

test('adding a word never adds a result', () => {
  const wordArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom('press', 'up', '蹲', '(', '|'),
  );
  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (first, second) => {
      expect(findIds(first)).toEqual(expect.arrayContaining(findIds(`${first} ${second}`)));
    }),
    { seed: 4 },
  );
});
