/**
 * The fixtures hold one installation's database and its export, made in Sydney with sets at 23:30
 * on the three days around the end of daylight saving. Every later version must read them, so
 * they are never regenerated.
 *
 * @jest-environment <rootDir>/__tests__/support/timeZoneEnvironment.js
 * @time-zone Pacific/Kiritimati
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import type { SqlConnection } from '../../src/db/database';
import { loadBodyHistory } from '../../src/db/repositories/bodyRepository';
import { loadHistoryPage, loadStreak } from '../../src/db/repositories/historyRepository';
import { getWorkoutName } from '../../src/domain/history/workoutName';
import { toLocalDate } from '../../src/domain/localDate';
import { createI18n } from '../../src/i18n/createI18n';
import { formatSetResult } from '../../src/i18n/formatSet';
import { ENGLISH_NAMING, openMigratedConnection } from '../history/records';
import { createTestApp } from '../support/createTestApp';
import { createInstall, importText, readRecords } from './install';

const BACKUP_TEXT = readFileSync(join(__dirname, 'fixtures/version1.json'), 'utf8');
const DATABASE_BYTES = readFileSync(join(__dirname, 'fixtures/version1.sqlite'));
const RELAUNCH_AT = Date.parse('2026-04-06T23:31:00+10:00');

async function launchOnDatabase() {
  const connection = await openMemoryConnection(new Uint8Array(DATABASE_BYTES));
  return createTestApp({ connection, clock: new FakeClock(RELAUNCH_AT) });
}

async function importBackup() {
  const install = await createInstall();
  await importText(install, BACKUP_TEXT);
  return install;
}

async function launchOnBackup() {
  const { connection } = await importBackup();
  return createTestApp({ connection, clock: new FakeClock(RELAUNCH_AT) });
}

test('this time zone is a day ahead of the one the fixtures were made in', () => {
  expect(toLocalDate(RELAUNCH_AT)).toBe('2026-04-07');
});

describe.each([
  ['database', launchOnDatabase],
  ['backup', launchOnBackup],
])('the version-1 %s', (_name, launchApp) => {
  test('has its workouts on their own dates', async () => {
    const { entries } = await loadHistoryPage((await launchApp()).connection, null);
    const format = { t: createI18n('en').t, language: 'en', unit: 'lb' } as const;
    expect(
      entries.map(({ workout, sets }) => [
        workout.localDate,
        getWorkoutName(workout, sets, ENGLISH_NAMING),
        workout.notes,
        ...sets.map((set) => formatSetResult(set, format)),
      ]),
    ).toEqual([
      ['2026-04-06', 'Bench press', '', '8 reps × 95 lb'],
      ['2026-04-05', '腿部训练', 'Lutut aman.\n"Slow" next time 💪', '10 each side', '30 s'],
      ['2026-04-04', 'Counter', '', '12 reps'],
    ]);
  });

  test('keeps the streak of three after travel', async () => {
    const { connection } = await launchApp();
    expect((await loadStreak(connection, toLocalDate(RELAUNCH_AT))).dayCount).toBe(3);
  });

  test('has its body entries', async () => {
    expect(await loadBodyHistory((await launchApp()).connection)).toMatchObject({
      weights: [{ date: '2026-04-04', kg: 135.5 / 2.2046 }],
      heights: [{ date: '2026-01-01', cm: 165.1 }],
      shapes: [{ date: '2026-04-04', sex: 'f', shapeIndex: 3, bodyFatPct: 26 }],
    });
  });

  test('has its custom, edited and deleted catalog items', async () => {
    const { categories, exercises, exercisesById } = (await launchApp()).catalogStore.getState()
      .catalog;
    expect(categories.map(({ names }) => names.en)).toEqual(
      expect.arrayContaining(['Leg day', 'Rehab 康复']),
    );
    expect(exercisesById.get('squat')).toMatchObject({ names: { zh: 'Air squats' }, reps: 20 });
    expect(exercisesById.has('burpee')).toBe(false);
    expect(exercises.at(-1)).toMatchObject({
      names: { en: 'Wall sit' },
      countMode: 'seconds',
      pictureFileName: expect.stringMatching(/\.jpg$/),
    });
  });

  test('has its settings', async () => {
    expect((await launchApp()).settingsStore.getState().settings).toMatchObject({
      unit: 'lb',
      sex: 'f',
      birthDate: '1992-06-15',
      countdownSec: 4,
      reminderEverySec: 15,
      usesPhoneMicrophone: true,
      counterParameters: { reps: 12 },
    });
  });
});

test('the backup restores the picture', async () => {
  const { exercises } = await readRecords(await importBackup());
  expect(exercises.find(({ name }) => name === 'Wall sit')?.pictureBase64).toMatch(/^\/9j\//);
});

test('the database resumes its interrupted rest', async () => {
  expect((await launchOnDatabase()).getWorkout()).toMatchObject({
    isRecoveryPending: true,
    phase: 'rest',
    setIndex: 1,
    exercise: { id: 'bench-press' },
  });
});

test('the migrated database has the schema of a fresh install', async () => {
  const readSchema = (connection: SqlConnection) =>
    connection.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', []);
  expect(await readSchema((await launchOnDatabase()).connection)).toEqual(
    await readSchema(await openMigratedConnection()),
  );
});
