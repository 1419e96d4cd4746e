import { upsertSettingRecord } from '../../src/db/repositories/settingsRepository';
import { DEFAULT_PARAMETERS } from '../../src/domain/workout/parameters';
import { createTestApp } from '../support/createTestApp';
import {
  advanceToPhase,
  applySetup,
  createRestingApp,
  createWorkingApp,
  pressButton,
  readSets,
  recordSpeech,
  relaunchApp,
  sayCommands,
} from './workoutDriver';

describe('count', () => {
  test('a count at or below the current rep ends the set now', async () => {
    const app = await createWorkingApp({ reps: 20 });
    await app.clock.advanceTime(16_000);
    applySetup(app, { reps: 6 });
    expect(app.getWorkout().phase).toBe('rest');
    expect(await readSets(app)).toMatchObject([{ repsDone: 8 }]);
  });

  test('a higher count lengthens the current set', async () => {
    const app = await createWorkingApp({ reps: 3 });
    await app.clock.advanceTime(4000);
    applySetup(app, { reps: 6 });
    await advanceToPhase(app, 'rest');
    expect(await readSets(app)).toMatchObject([{ repsDone: 6 }]);
  });
});

describe('speed', () => {
  test('applies from the next rep', async () => {
    const app = await createWorkingApp({ reps: 3, speedSec: 2 });
    const getSpeech = recordSpeech(app);
    await app.clock.advanceTime(500);
    applySetup(app, { speedSec: 4 });
    await advanceToPhase(app, 'rest');
    expect(getSpeech()).toEqual([
      [2, '1'],
      [6, '2'],
      [10, '3'],
    ]);
  });

  test('is saved as the mean of the set', async () => {
    const app = await createWorkingApp({ reps: 2, speedSec: 2 });
    applySetup(app, { speedSec: 3 });
    await advanceToPhase(app, 'rest');
    expect(await readSets(app)).toMatchObject([{ tempoSec: 2.5 }]);
  });

  test.each([
    ['decreaseRepDuration', 1.5],
    ['increaseRepDuration', 2.5],
  ] as const)('%s moves 2 s to %d s', async (type, expectedSpeedSec) => {
    const app = await createTestApp();
    pressButton(app, type);
    expect(app.getWorkout().parameters.speedSec).toBe(expectedSpeedSec);
  });

  test('rounds to half a second', async () => {
    const app = await createTestApp();
    applySetup(app, { speedSec: 2.7 });
    expect(app.getWorkout().parameters.speedSec).toBe(2.5);
  });
});

describe('sets', () => {
  test('a set count below the current set makes it the last', async () => {
    const app = await createRestingApp({ sets: 5 });
    await advanceToPhase(app, 'work');
    applySetup(app, { sets: 1 });
    await advanceToPhase(app, 'idle');
    expect(await readSets(app)).toHaveLength(2);
  });

  test('a rest with no set left becomes idle', async () => {
    const app = await createRestingApp({ sets: 3 });
    applySetup(app, { sets: 1 });
    expect(app.getWorkout().phase).toBe('idle');
  });
});

test.each([
  ['changeRepCount', 1000, 'Count goes from 1 to 999'],
  ['changeRepCount', 0, 'Count goes from 1 to 999'],
  ['changeRepDuration', 0.5, 'Speed goes from 1 to 10 seconds'],
  ['changeRestDuration', 29, 'Rest goes from 30 seconds to 15 minutes'],
  ['changeSetCount', 51, 'Sets go from 1 to 50'],
] as const)('%s %d changes nothing and says the range', async (type, value, expectedText) => {
  const app = await createTestApp();
  sayCommands(app, { type, value });
  await app.clock.advanceTime(0);
  expect(app.getWorkout().parameters).toEqual(DEFAULT_PARAMETERS);
  expect(app.getSpokenTexts()).toEqual([expectedText]);
});

test('the plain counter keeps its values after a relaunch', async () => {
  const app = await createTestApp();
  applySetup(app, { reps: 25, restSec: 45 });
  expect((await relaunchApp(app)).getWorkout().parameters).toMatchObject({ reps: 25, restSec: 45 });
});

test('the idle plain counter takes imported values', async () => {
  const app = await createTestApp();
  const value = { ...DEFAULT_PARAMETERS, reps: 25 };
  await app.database.write((connection) =>
    upsertSettingRecord(connection, { key: 'counterParameters', value, updatedAt: 1 }),
  );
  await app.settingsStore.getState().reloadSettings();
  expect(app.getWorkout().parameters).toEqual(value);
});

test('storing one change does not undo the next', async () => {
  const app = await createTestApp();
  const shownCounts: number[] = [];
  app.workoutStore.subscribe(({ workout }) => shownCounts.push(workout.parameters.reps));
  applySetup(app, { reps: 11 });
  applySetup(app, { reps: 12 });
  await app.clock.advanceTime(0);
  expect(shownCounts).toEqual([11, 12]);
});

describe('load', () => {
  test('is saved in kilograms when the unit is pounds', async () => {
    const app = await createWorkingApp({ exerciseId: 'bench-press', reps: 1 });
    await app.settingsStore.getState().changeSetting('unit', 'lb');
    app.pressButtons({ type: 'changeLoad', value: 135 });
    await advanceToPhase(app, 'rest');
    expect(await readSets(app)).toMatchObject([{ loadKg: 135 / 2.2046 }]);
  });

  test('is prefilled from last time and read back', async () => {
    const earlierApp = await createWorkingApp({ exerciseId: 'bench-press', reps: 1 });
    earlierApp.pressButtons({ type: 'changeLoad', value: 62.5 });
    await advanceToPhase(earlierApp, 'rest');
    pressButton(earlierApp, 'finishWorkout');
    const app = await createWorkingApp(
      { exerciseId: 'bench-press' },
      await relaunchApp(earlierApp),
    );
    expect(app.getSpokenTexts()[0]).toContain('62.5 kilos');
  });

  test('returns with its exercise in the same workout', async () => {
    const app = await createWorkingApp({ exerciseId: 'bench-press', reps: 1 });
    app.pressButtons({ type: 'changeLoad', value: 60 });
    await advanceToPhase(app, 'rest');
    await app.clock.advanceTime(0);
    applySetup(app, { exerciseId: 'deadlift' });
    expect(app.getWorkout().loadKg).toBeNull();
    applySetup(app, { exerciseId: 'bench-press' });
    expect(app.getWorkout().loadKg).toBe(60);
  });
});

describe('correcting the last set', () => {
  test('survives the end of the rest that follows it', async () => {
    const app = await createRestingApp({ reps: 10, restSec: 30 });
    app.pressButtons({ type: 'correctLastSet', value: 8 });
    await advanceToPhase(app, 'countdown');
    expect(await readSets(app)).toMatchObject([{ repsDone: 8, restSec: 30 }]);
  });

  test('is refused before any set is saved', async () => {
    const app = await createWorkingApp();
    expect(app.pressButtons({ type: 'correctLastSet', value: 8 })).toEqual({
      text: 'No set saved yet',
      isAccepted: false,
    });
  });
});
