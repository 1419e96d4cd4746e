import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_BACKUP_BYTES } from '../../src/domain/backup/backupData';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { BUNDLED_EXERCISES_BY_ID } from '../../src/domain/exercises/bundledCatalog';
import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { describeBackupError } from '../../src/i18n/describeBackupError';
import { previewImport } from '../../src/services/backup/importBackup';
import type { PickedFile } from '../../src/services/files';
import { createSet, createWorkout } from '../history/records';
import {
  createInstall,
  EMPTY_DATA,
  exportText,
  importText,
  readRecords,
  toPickedFile,
} from './install';

const TEXT = readFileSync(join(__dirname, 'fixtures/requiredFieldsOnly.json'), 'utf8');

/** Returns the fixture with the value at the dotted `path` replaced. */
function replaceValue(path: string, value: unknown): string {
  const document = JSON.parse(TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], document);
  parent[keys.at(-1)!] = value;
  return JSON.stringify(document);
}

async function getRefusalMessage(file: PickedFile, language: Language = 'en'): Promise<string> {
  const install = await createInstall();
  const error = await previewImport(install, file, language).catch((cause) => cause);
  expect(await readRecords(install)).toEqual(EMPTY_DATA);
  return describeBackupError(error, createI18n(language).t);
}

describe('a file with only the required fields', () => {
  const { data } = parseBackup(TEXT, 'id');

  test('takes local dates from the offsets', () => {
    expect(data.sets.map((set) => set.localDate)).toEqual(['2026-04-05', '2026-04-06']);
  });

  test('uses the dates of its records in place of updatedAt', () => {
    expect(data.workouts[0].updatedAt).toBe(Date.UTC(2026, 3, 5, 13, 40));
    expect(data.weights[0].updatedAt).toBe(Date.UTC(2026, 3, 5));
  });

  test('has finished workouts, named only where the name was edited', () => {
    expect(data.workouts).toMatchObject([
      { status: 'finished', customName: 'Café 深蹲' },
      { status: 'finished', customName: null },
    ]);
  });

  test('names a custom exercise in the current language and does not rename a built-in one', () => {
    expect(data.exercises.map((exercise) => exercise.name)).toEqual(['Duduk dinding', null]);
  });

  test('ignores unknown muscles and picture paths', () => {
    expect(data.exercises[0]).toMatchObject({
      primaryMuscles: ['quadriceps', 'lowerBack'],
      pictureBase64: null,
    });
  });

  test('does not rename a built-in category to one of its own names', () => {
    const category = { id: 'legs', name: 'Legs', sortOrder: 4, builtIn: true, deleted: false };
    const { categories } = parseBackup(replaceValue('categories.1', category), 'zh').data;
    expect(categories[1].name).toBeNull();
  });

  test('does not replace the translated steps of a built-in exercise with the English ones', () => {
    const text = replaceValue('exercises.1.steps', BUNDLED_EXERCISES_BY_ID.get('squat')?.steps.en);
    expect(parseBackup(text, 'zh').data.exercises[1].steps).toBeNull();
  });

  test('keeps the muscles of a built-in exercise when it names no known one', () => {
    const text = replaceValue('exercises.1.muscles', ['paha depan']);
    expect(parseBackup(text, 'id').data.exercises[1].primaryMuscles).toBeNull();
  });

  test('can be exported again when it has a built-in exercise that this version lacks', async () => {
    const install = await createInstall();
    await importText(install, replaceValue('exercises.1.id', 'sissy-squat'));
    const target = await createInstall();
    await importText(target, await exportText(install));
    expect(await readRecords(target)).toEqual(await readRecords(install));
  });

  test('imports', async () => {
    const counts = await importText(await createInstall(), TEXT);
    expect(Object.values(counts).map((count) => count.addedCount)).toEqual([2, 1, 1, 1, 1, 2, 6]);
  });
});

describe('a file that an editor saved again', () => {
  const reverseKeys = (_key: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ['a byte-order mark', `\uFEFF${TEXT}`],
    ['CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['tabs and another key order', JSON.stringify(JSON.parse(TEXT), reverseKeys, '\t')],
  ])('reads the same with %s', (_name, text) => {
    expect(parseBackup(text, 'en')).toEqual(parseBackup(TEXT, 'en'));
  });
});

describe('a bad file', () => {
  test.each([
    ['empty', '', 'isn’t JSON text'],
    ['CSV', 'Date,Workout\r\n2027-01-10,Squats', 'isn’t JSON text'],
    ['truncated', TEXT.slice(0, -40), 'cut off or damaged'],
    ['Latin-1', Buffer.from(TEXT, 'latin1').toString(), 'Save it as UTF-8'],
    ['an array', '[]', 'isn’t a Repcall backup'],
    ['unrelated JSON', '{"version":3,"packages":{}}', 'isn’t a Repcall backup'],
    ['from another app', replaceValue('app', 'liftlog'), 'isn’t a Repcall backup'],
    ['newer', replaceValue('version', 2), 'newer Repcall (format 2)'],
  ])('is refused when it is %s', async (_name, text, expected) => {
    expect(await getRefusalMessage(toPickedFile(text))).toContain(expected);
  });

  test.each([
    ['weights.0.kg', 935, 'Weight 1 (id “weight-1”) has a value out of range in “kg”.'],
    ['weights.0.kg', '61.5', 'Weight 1 (id “weight-1”) has an invalid value in “kg”.'],
    ['heights.0.date', '2026-02-30', 'Height 1 (id “height-1”) has an invalid value in “date”.'],
    [
      'sets.0.endedAt',
      '0001-01-01T00:00:00Z',
      'Set 1 (id “s1”) has an invalid value in “endedAt”.',
    ],
    [
      'sets.0.endedAt',
      '9999-12-31T23:59:59-08:00',
      'Set 1 (id “s1”) has an invalid value in “endedAt”.',
    ],
    ['sets.1.repsDone', undefined, 'Set 2 (id “s2”) has no “repsDone”.'],
    ['sets.0.id', undefined, 'Set 1 has no “id”.'],
    ['shapes.0', null, 'Body shape 1 can’t be read.'],
    ['sets', undefined, 'The file has no “sets”.'],
    ['weights', {}, 'The file has an invalid value in “weights”.'],
    ['settings.language', 'fr', 'The file has an invalid value in “settings.language”.'],
    ['workouts.1.id', 'w1', 'Workout 2 (id “w1”) has an id that is already in use.'],
    ['categories.0.name', null, 'Category 1 (id “rehab”) has an invalid value in “name”.'],
    [
      'exercises.0.pictureBase64',
      '../a.jpg',
      'Exercise 1 (id “wall-sit”) has an invalid value in “pictureBase64”.',
    ],
    [
      'sets.0.workoutId',
      'w9',
      'Set 1 (id “s1”) refers to “w9” in “workoutId”, which isn’t in the file.',
    ],
    [
      'categories',
      [],
      'Exercise 1 (id “wall-sit”) refers to “rehab” in “categoryId”, which isn’t in the file.',
    ],
  ])('names the record when %s is %j', async (path, value, expected) => {
    expect(await getRefusalMessage(toPickedFile(replaceValue(path, value)))).toBe(expected);
  });

  test.each([
    ['id', 'Berat badan ke-1 (id “weight-1”) berisi nilai di luar batas pada “kg”.'],
    ['zh', '第 1 条体重记录（ID“weight-1”）的“kg”超出了允许范围。'],
  ] as const)('is explained in %s', async (language, expected) => {
    const file = toPickedFile(replaceValue('weights.0.kg', 935));
    expect(await getRefusalMessage(file, language)).toBe(expected);
  });

  test('is refused unread when it is over the limit', async () => {
    const file = { name: 'video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
    expect(await getRefusalMessage(file)).toContain('larger than 100 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('is refused when it cannot be read', async () => {
    const file = { ...toPickedFile(TEXT), readText: () => Promise.reject(new Error('ENOENT')) };
    expect(await getRefusalMessage(file)).toContain('couldn’t be read');
  });

  test('is refused when a set id belongs to another stored workout', async () => {
    const install = await createInstall({
      workouts: [createWorkout()],
      sets: [createSet({ id: 's2' })],
    });
    await expect(importText(install, TEXT)).rejects.toMatchObject({
      problem: { type: 'duplicateId', record: { collection: 'sets', index: 1, id: 's2' } },
    });
  });
});
