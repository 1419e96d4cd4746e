import { findWorkout } from '../../src/db/repositories/workoutRepository';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { createTestApp } from '../support/createTestApp';
import {
  advanceToPhase,
  createRestingApp,
  createWorkingApp,
  HOUR_MS,
  pressButton,
  readSets,
  readWorkouts,
  recordSpeech,
} from './workoutDriver';

async function createAppAtRep3() {
  const app = await createWorkingApp({ reps: 10, speedSec: 2 });
  await app.clock.advanceTime(6500);
  return app;
}

test('a pause preserves the remaining time of the rep', async () => {
  const app = await createAppAtRep3();
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(60_000);
  const getSpeech = recordSpeech(app);
  pressButton(app, 'resumeCounting');
  await app.clock.advanceTime(2000);
  expect(getSpeech()).toEqual([[1.5, '4']]);
});

test('work time excludes a pause', async () => {
  const app = await createAppAtRep3();
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(60_000);
  pressButton(app, 'startCounting');
  await advanceToPhase(app, 'rest');
  expect(await readSets(app)).toMatchObject([{ workSec: 20 }]);
});

test('a pause during the read-back holds the countdown', async () => {
  const app = await createTestApp();
  pressButton(app, 'startCounting');
  pressButton(app, 'pauseCounting');
  await app.clock.advanceTime(30_000);
  expect(app.getWorkout().phase).toBe('paused');
});

test.each(['stopCounting', 'advanceSet', 'finishWorkout', 'startNewSession'] as const)(
  '%s saves the partial set',
  async (type) => {
    const app = await createAppAtRep3();
    pressButton(app, type);
    expect(await readSets(app)).toMatchObject([{ repsTarget: 10, repsDone: 3 }]);
  },
);

test('stop saves no set before the first rep', async () => {
  const app = await createWorkingApp();
  pressButton(app, 'stopCounting');
  expect(await readSets(app)).toEqual([]);
});

test('the start after a stop is set 1', async () => {
  const app = await createRestingApp();
  pressButton(app, 'stopCounting');
  await createWorkingApp({}, app);
  expect(app.getWorkout().setIndex).toBe(0);
});

test('next set during work starts the rest', async () => {
  const app = await createAppAtRep3();
  pressButton(app, 'advanceSet');
  expect(app.getWorkout().phase).toBe('rest');
});

test.each([
  'pauseCounting',
  'resumeCounting',
  'stopCounting',
  'skipRest',
  'advanceSet',
  'advanceExercise',
  'finishWorkout',
] as const)('%s is refused while idle and changes nothing', async (type) => {
  const app = await createTestApp();
  const expectedState = app.getWorkout();
  expect(pressButton(app, type).isAccepted).toBe(false);
  expect(app.getWorkout()).toEqual(expectedState);
});

describe('finishing', () => {
  test('stores the workout as finished and offers its summary', async () => {
    const app = await createRestingApp();
    pressButton(app, 'finishWorkout');
    const workouts = await readWorkouts(app);
    expect(workouts).toEqual([
      {
        id: app.workoutStore.getState().summaryWorkoutId,
        status: 'finished',
        endedAt: app.clock.getEpochMs(),
      },
    ]);
  });

  test('discards a workout without sets', async () => {
    const app = await createWorkingApp();
    pressButton(app, 'finishWorkout');
    expect(await readWorkouts(app)).toEqual([]);
  });

  test('can be undone, and the workout continues with the next set', async () => {
    const app = await createRestingApp({ sets: 2 });
    pressButton(app, 'finishWorkout');
    const [{ id }] = await readWorkouts(app);
    app.workoutStore.getState().continueWorkout(id);
    await createWorkingApp({}, app);
    await advanceToPhase(app, 'idle');
    expect(await readSets(app)).toMatchObject([
      { workoutId: id, setIndex: 0 },
      { workoutId: id, setIndex: 1 },
    ]);
  });

  test('is undone at set 1 when another exercise was loaded in between', async () => {
    const app = await createRestingApp({ exerciseId: 'squat' });
    pressButton(app, 'finishWorkout');
    app.pressButtons({ type: 'loadExercise', exerciseId: 'push-up' });
    const [{ id }] = await readWorkouts(app);
    app.workoutStore.getState().continueWorkout(id);
    expect(app.getWorkout().setIndex).toBe(0);
  });

  test('advances the workout’s version although the system clock was set back', async () => {
    const app = await createRestingApp();
    const [{ id }] = await readWorkouts(app);
    const activeWorkout = await findWorkout(app.connection, id);
    app.clock.shiftEpoch(-HOUR_MS);
    pressButton(app, 'finishWorkout');
    await app.clock.advanceTime(0);
    const finishedWorkout = await findWorkout(app.connection, id);
    expect(finishedWorkout?.updatedAt).toBeGreaterThan(activeWorkout!.updatedAt);
  });

  test('a new session puts later sets in a new workout', async () => {
    const app = await createRestingApp();
    pressButton(app, 'startNewSession');
    await createWorkingApp({}, app);
    expect(await readWorkouts(app)).toMatchObject([{ status: 'finished' }, { status: 'active' }]);
  });
});

describe('a forgotten finish', () => {
  test('is made up at the last set by a start after four hours', async () => {
    const app = await createWorkingApp({ reps: 1, sets: 1 });
    await advanceToPhase(app, 'idle');
    const lastSetAt = app.clock.getEpochMs();
    await app.clock.advanceTime(4 * HOUR_MS + 1000);
    await createWorkingApp({ exerciseId: 'squat' }, app);
    expect(await readWorkouts(app)).toMatchObject([
      { status: 'finished', endedAt: lastSetAt },
      { status: 'active' },
    ]);
  });

  test.each<WorkoutCommand>([
    { type: 'advanceSet' },
    { type: 'changeRepCount', value: 2 },
    { type: 'correctLastSet', value: 2 },
  ])('gains no sets when $type ends a set that was paused the day before', async (command) => {
    const app = await createAppAtRep3();
    pressButton(app, 'pauseCounting');
    await app.clock.advanceTime(24 * HOUR_MS);
    app.pressButtons(command);
    await app.clock.advanceTime(300_000);
    const sets = await readSets(app);
    expect(sets.filter(({ workoutId }) => workoutId === sets[0].workoutId)).toHaveLength(1);
  });

  test('leaves a paused partial set on the day that it was done', async () => {
    const app = await createAppAtRep3();
    pressButton(app, 'pauseCounting');
    await app.clock.advanceTime(24 * HOUR_MS);
    pressButton(app, 'resumeCounting');
    expect(await readSets(app)).toMatchObject([{ repsDone: 3, localDate: '2027-01-10' }]);
  });
});
