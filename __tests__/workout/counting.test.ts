import { createTestApp } from '../support/createTestApp';
import {
  advanceToPhase,
  applySetup,
  createRestingApp,
  createWorkingApp,
  HOUR_MS,
  pressButton,
  readSets,
  recordSpeech,
} from './workoutDriver';

describe('starting', () => {
  test('speaks the settings, then the countdown', async () => {
    const app = await createWorkingApp({ reps: 12, speedSec: 2.5, restSec: 90 });
    expect(app.getSpokenTexts()).toEqual([
      '3 sets of 12 reps. Speed 2.5 seconds. Rest 1 minute 30 seconds',
      '3',
      '2',
      '1',
    ]);
  });

  test('counts down for the length in the settings', async () => {
    const app = await createTestApp();
    await app.settingsStore.getState().changeSetting('countdownSec', 5);
    await createWorkingApp({}, app);
    expect(app.getSpokenTexts().slice(1)).toEqual(['5', '4', '3', '2', '1']);
  });

  test('ends the countdown with the start tone', async () => {
    const app = await createWorkingApp();
    expect(app.services.audioSession.getSounds()).toEqual([
      { name: 'start', timeMs: app.clock.getMonotonicMs() },
    ]);
  });

  test('counts although the read-back never reports completion', async () => {
    const app = await createTestApp();
    app.services.speaker.losesCompletions = true;
    pressButton(app, 'startCounting');
    await app.clock.advanceTime(21_000);
    expect(app.getWorkout().phase).toBe('work');
  });

  test('gives a later set the countdown only', async () => {
    const app = await createRestingApp({ restSec: 30 });
    await app.clock.advanceTime(29_000);
    const getSpeech = recordSpeech(app);
    await advanceToPhase(app, 'work');
    expect(getSpeech()).toEqual([
      [1, '3'],
      [2, '2'],
      [3, '1'],
    ]);
  });

  test('keeps the screen awake from the first start until the finish', async () => {
    const app = await createTestApp();
    const setKeepAwake = jest.spyOn(app.services.keepAwake, 'setKeepAwake');
    await createWorkingApp({}, app);
    pressButton(app, 'finishWorkout');
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('lets the screen sleep after 15 idle minutes, until counting starts again', async () => {
    const app = await createTestApp();
    const setKeepAwake = jest.spyOn(app.services.keepAwake, 'setKeepAwake');
    await createWorkingApp({ reps: 1, sets: 1 }, app);
    await advanceToPhase(app, 'idle');
    await app.clock.advanceTime(15 * 60_000);
    pressButton(app, 'startCounting');
    expect(setKeepAwake.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('a set of reps', () => {
  test('speaks rep n at n times the speed', async () => {
    const app = await createWorkingApp({ reps: 3, speedSec: 2.5 });
    const getSpeech = recordSpeech(app);
    await advanceToPhase(app, 'rest');
    expect(getSpeech()).toEqual([
      [2.5, '1'],
      [5, '2'],
      [7.5, '3'],
    ]);
  });

  test('gives a haptic tap on each rep', async () => {
    const app = await createWorkingApp({ reps: 3 });
    const playTap = jest.spyOn(app.services.haptics, 'playTap');
    await advanceToPhase(app, 'rest');
    expect(playTap).toHaveBeenCalledTimes(3);
  });

  test('is saved with its reps, tempo and work time', async () => {
    const app = await createRestingApp({ reps: 5, speedSec: 2 });
    expect(await readSets(app)).toMatchObject([
      {
        exerciseId: null,
        setIndex: 0,
        repsTarget: 5,
        repsDone: 5,
        tempoSec: 2,
        workSec: 10,
        localDate: '2027-01-10',
      },
    ]);
  });

  test('is followed by idle, not rest, when it is the last', async () => {
    const app = await createWorkingApp({ reps: 2, sets: 1 });
    await app.clock.advanceTime(4000);
    expect(app.getWorkout().phase).toBe('idle');
  });

  test('keeps its tempo when each utterance outlasts a rep', async () => {
    const app = await createWorkingApp({ reps: 20, speedSec: 1 });
    app.services.speaker.durationMs = 1300;
    const getSpeech = recordSpeech(app);
    await advanceToPhase(app, 'rest');
    expect(getSpeech().filter(([timeSec, text]) => String(timeSec) !== text)).toEqual([]);
    expect(await readSets(app)).toMatchObject([{ workSec: 20 }]);
  });

  test('does not accumulate timer latency', async () => {
    const app = await createWorkingApp({ reps: 50, speedSec: 1 });
    app.clock.getLatencyMs = () => 40;
    const getSpeech = recordSpeech(app);
    await app.clock.advanceTime(50_040);
    expect(getSpeech().at(-1)).toEqual([50.04, '50']);
  });

  test('stays after the earlier sets when the system clock is set back', async () => {
    const app = await createRestingApp({ sets: 2 });
    app.clock.shiftEpoch(-HOUR_MS);
    await advanceToPhase(app, 'idle');
    expect(await readSets(app)).toMatchObject([{ setIndex: 0 }, { setIndex: 1 }]);
  });

  test('is unaffected when the system clock moves by an hour', async () => {
    const app = await createWorkingApp({ reps: 4, restSec: 30 });
    await app.clock.advanceTime(3000);
    app.clock.shiftEpoch(HOUR_MS);
    await advanceToPhase(app, 'countdown');
    expect(await readSets(app)).toMatchObject([{ tempoSec: 2, workSec: 8, restSec: 30 }]);
  });
});

describe('a timed set', () => {
  test('speaks halfway, each full minute and the last five seconds', async () => {
    const app = await createWorkingApp({ exerciseId: 'plank', reps: 90 });
    const getSpeech = recordSpeech(app);
    await advanceToPhase(app, 'rest');
    expect(getSpeech().slice(0, 7)).toEqual([
      [45, 'Halfway'],
      [60, '1 minute'],
      [85, '5'],
      [86, '4'],
      [87, '3'],
      [88, '2'],
      [89, '1'],
    ]);
  });

  test('refuses a speed', async () => {
    const app = await createTestApp();
    applySetup(app, { exerciseId: 'plank' });
    expect(pressButton(app, 'increaseRepDuration').isAccepted).toBe(false);
    expect(app.getWorkout().parameters.speedSec).toBe(1);
  });
});

describe('a per-side set', () => {
  test('says "Switch sides" and counts down between the sides', async () => {
    const app = await createWorkingApp({ exerciseId: 'lunge', reps: 2 });
    const getSpeech = recordSpeech(app);
    await advanceToPhase(app, 'rest');
    expect(getSpeech().map(([, text]) => text)).toEqual([
      '1',
      '2',
      'Switch sides',
      '3',
      '2',
      '1',
      '1',
      '2',
    ]);
  });

  test('saves a 45 s hold on each side as one set', async () => {
    const app = await createRestingApp({ exerciseId: 'side-plank', reps: 45, sets: 2 });
    expect(await readSets(app)).toMatchObject([
      { countMode: 'seconds', repsDone: 45, secondSideRepsDone: 45, workSec: 90 },
    ]);
  });

  test('keeps both sides when it is stopped on the second', async () => {
    const app = await createWorkingApp({ exerciseId: 'lunge', reps: 10, speedSec: 1 });
    await advanceToPhase(app, 'countdown');
    await advanceToPhase(app, 'work');
    await app.clock.advanceTime(3000);
    pressButton(app, 'stopCounting');
    expect(await readSets(app)).toMatchObject([{ repsDone: 10, secondSideRepsDone: 3 }]);
  });
});
