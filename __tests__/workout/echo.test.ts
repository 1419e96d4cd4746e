import { createTestApp } from '../support/createTestApp';
import { createRestingApp, createWorkingApp, recordSpeech, sayCommands } from './workoutDriver';

test.each([
  ['en', 'Count 20'],
  ['id', 'Hitungan 20'],
  ['zh', '次数 20'],
] as const)('a spoken count is echoed in %s', async (language, expectedText) => {
  const app = await createTestApp({ language });
  sayCommands(app, { type: 'changeRepCount', value: 20 });
  await app.clock.advanceTime(0);
  expect(app.services.speaker.getUtterances()).toMatchObject([{ text: expectedText, language }]);
});

test.each([
  ['en', '1 set'],
  ['id', '1 set'],
  ['zh', '1 组'],
] as const)('a count of one uses the plural rules of %s', async (language, expectedText) => {
  const app = await createTestApp({ language });
  expect(sayCommands(app, { type: 'changeSetCount', value: 1 }).text).toBe(expectedText);
});

test('a button press is not echoed', async () => {
  const app = await createTestApp();
  app.pressButtons({ type: 'changeRepCount', value: 20 });
  await app.clock.advanceTime(0);
  expect(app.getSpokenTexts()).toEqual([]);
});

test('settings spoken together with start get the read-back as their only echo', async () => {
  const app = await createTestApp();
  sayCommands(
    app,
    { type: 'changeRepCount', value: 12 },
    { type: 'changeRestDuration', value: 60 },
    { type: 'startCounting' },
  );
  await app.clock.advanceTime(1000);
  expect(app.getSpokenTexts()).toEqual(['3 sets of 12 reps. Speed 2 seconds. Rest 1 minute']);
});

test('an echo replaces the rep number that it overlaps, and the count goes on', async () => {
  const app = await createWorkingApp({ speedSec: 2 });
  await app.clock.advanceTime(1800);
  const getSpeech = recordSpeech(app);
  sayCommands(app, { type: 'changeSetCount', value: 4 });
  await app.clock.advanceTime(2500);
  expect(getSpeech()).toEqual([
    [0, '4 sets'],
    [2.2, '2'],
  ]);
});

test('"skip rest" is answered by the whole countdown', async () => {
  const app = await createRestingApp();
  await app.clock.advanceTime(5000);
  const getSpeech = recordSpeech(app);
  sayCommands(app, { type: 'skipRest' });
  await app.clock.advanceTime(2500);
  expect(getSpeech()).toEqual([
    [0, '3'],
    [1, '2'],
    [2, '1'],
  ]);
});

test('the status during a rest gives the set and the time left', async () => {
  const app = await createRestingApp({ restSec: 90 });
  await app.clock.advanceTime(15_000);
  sayCommands(app, { type: 'reportStatus' });
  await app.clock.advanceTime(0);
  expect(app.getSpokenTexts().at(-1)).toBe('Set 2 of 3 is coming up. 1 minute 15 seconds left');
});

test('the status during a set gives the reps left', async () => {
  const app = await createWorkingApp({ reps: 10, speedSec: 2 });
  await app.clock.advanceTime(7000);
  expect(sayCommands(app, { type: 'reportStatus' }).text).toBe('Set 1 of 3 · 7 reps left');
});

test('the status of a paused workout says that it is paused', async () => {
  const app = await createWorkingApp({ reps: 10 });
  app.pressButtons({ type: 'pauseCounting' });
  expect(sayCommands(app, { type: 'reportStatus' }).text).toBe(
    'Paused · Set 1 of 3 · 10 reps left',
  );
});
