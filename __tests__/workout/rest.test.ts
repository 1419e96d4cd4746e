import {
  advanceToPhase,
  applySetup,
  createRestingApp,
  createWorkingApp,
  getRemainingSec,
  pressButton,
  readSets,
  recordSpeech,
} from './workoutDriver';

async function listRestReminders(restSec: number, reminderEverySec: number) {
  const app = await createWorkingApp({ reps: 1, restSec });
  await app.settingsStore.getState().changeSetting('reminderEverySec', reminderEverySec);
  await advanceToPhase(app, 'rest');
  const getSpeech = recordSpeech(app);
  await advanceToPhase(app, 'countdown');
  return getSpeech().filter(([, text]) => String(text).endsWith('left'));
}

test('ticks in each of the last five seconds', async () => {
  const app = await createRestingApp({ restSec: 30 });
  await advanceToPhase(app, 'countdown');
  const ticks = app.services.audioSession.getSounds().filter(({ name }) => name === 'tick');
  expect(ticks.map(({ timeMs }) => app.clock.getMonotonicMs() - timeMs)).toEqual([
    5000, 4000, 3000, 2000, 1000,
  ]);
});

test('reminds of the time left at the reminder interval', async () => {
  expect(await listRestReminders(90, 30)).toEqual([
    [30, '1 minute left'],
    [60, '30 seconds left'],
  ]);
});

test('skips a reminder that would overlap the ticks', async () => {
  expect(await listRestReminders(66, 30)).toEqual([[30, '36 seconds left']]);
});

test('gives no reminder when reminders are off', async () => {
  expect(await listRestReminders(90, 0)).toEqual([]);
});

test.each(['skipRest', 'advanceSet', 'startCounting'] as const)(
  '%s ends the rest and records the time taken',
  async (type) => {
    const app = await createRestingApp();
    await app.clock.advanceTime(12_000);
    pressButton(app, type);
    expect(app.getWorkout().phase).toBe('countdown');
    expect(await readSets(app)).toMatchObject([{ restSec: 12 }]);
  },
);

test('a new length is measured from the start of the rest', async () => {
  const app = await createRestingApp({ restSec: 90 });
  await app.clock.advanceTime(20_000);
  applySetup(app, { restSec: 60 });
  expect(getRemainingSec(app)).toBe(40);
});

test('a new length that has already elapsed ends the rest', async () => {
  const app = await createRestingApp({ restSec: 90 });
  await app.clock.advanceTime(50_000);
  applySetup(app, { restSec: 45 });
  expect(app.getWorkout().phase).toBe('countdown');
});

test('a new length that has already elapsed leaves a paused workout paused', async () => {
  const app = await createRestingApp({ restSec: 90 });
  await app.clock.advanceTime(50_000);
  pressButton(app, 'pauseCounting');
  applySetup(app, { restSec: 45 });
  expect(app.getWorkout().phase).toBe('paused');
});

test('a length changed in set 1 applies to every later rest', async () => {
  const app = await createWorkingApp({ reps: 2, restSec: 90 });
  applySetup(app, { restSec: 60 });
  await advanceToPhase(app, 'idle');
  expect((await readSets(app)).map(({ restSec }) => restSec)).toEqual([60, 60, 0]);
});

test('an extension lengthens this rest only', async () => {
  const app = await createRestingApp({ restSec: 60 });
  app.pressButtons({ type: 'extendRest', value: 30 });
  await advanceToPhase(app, 'idle');
  expect((await readSets(app)).map(({ restSec }) => restSec)).toEqual([90, 60, 0]);
});

test('an extension past 15 minutes is refused', async () => {
  const app = await createRestingApp({ restSec: 900 });
  expect(app.pressButtons({ type: 'extendRest', value: 30 }).isAccepted).toBe(false);
  expect(getRemainingSec(app)).toBe(900);
});

test('a pause preserves the remaining time', async () => {
  const app = await createRestingApp({ restSec: 60 });
  await app.clock.advanceTime(20_000);
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(100_000);
  pressButton(app, 'resumeCounting');
  expect(getRemainingSec(app)).toBe(40);
});

test('the recorded rest includes a pause', async () => {
  const app = await createRestingApp({ restSec: 60 });
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(15_000);
  pressButton(app, 'resumeCounting');
  await advanceToPhase(app, 'countdown');
  expect(await readSets(app)).toMatchObject([{ restSec: 75 }]);
});

test('the recorded rest includes a pause that is ended by a skip', async () => {
  const app = await createRestingApp({ restSec: 60 });
  await app.clock.advanceTime(10_000);
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(100_000);
  pressButton(app, 'skipRest');
  expect(await readSets(app)).toMatchObject([{ restSec: 110 }]);
});

test('an extension that arrives during the countdown reopens the rest', async () => {
  const app = await createRestingApp({ restSec: 60 });
  await advanceToPhase(app, 'countdown');
  app.pressButtons({ type: 'extendRest', value: 20 });
  await advanceToPhase(app, 'work');
  expect(await readSets(app)).toMatchObject([{ restSec: 80 }]);
});

test('a new reminder interval applies to the running rest', async () => {
  const app = await createRestingApp({ restSec: 60 });
  await app.clock.advanceTime(5000);
  await app.settingsStore.getState().changeSetting('reminderEverySec', 0);
  const getSpeech = recordSpeech(app);
  await app.clock.advanceTime(50_000);
  expect(getSpeech()).toEqual([]);
});
