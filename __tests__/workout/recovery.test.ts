import { FakeClock } from '../../dev/fakes/FakeClock';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import { createTestApp } from '../support/createTestApp';
import {
  advanceToPhase,
  createRestingApp,
  createWorkingApp,
  getRemainingSec,
  HOUR_MS,
  pressButton,
  readSets,
  readWorkouts,
  recordSpeech,
  relaunchApp,
} from './workoutDriver';

async function killAtRep4OfSet2() {
  const app = await createRestingApp({ exerciseId: 'squat', reps: 6, speedSec: 2 });
  await advanceToPhase(app, 'work');
  await app.clock.advanceTime(8500);
  return relaunchApp(app, 60_000);
}

test('a rest continues from its stored end', async () => {
  const killedApp = await createRestingApp({ restSec: 90 });
  await killedApp.clock.advanceTime(20_000);
  const app = await relaunchApp(killedApp, 30_000);
  expect(app.getWorkout()).toMatchObject({ phase: 'rest', isRecoveryPending: true });
  expect(getRemainingSec(app)).toBe(40);
});

test('a system clock set back does not lengthen the rest', async () => {
  const app = await relaunchApp(await createRestingApp({ restSec: 90 }), -HOUR_MS);
  expect(getRemainingSec(app)).toBe(90);
});

test('a paused rest keeps its remaining time', async () => {
  const killedApp = await createRestingApp({ restSec: 90 });
  await killedApp.clock.advanceTime(20_000);
  pressButton(killedApp, 'pauseCounting');
  const app = await relaunchApp(killedApp, 600_000);
  app.workoutStore.getState().acceptRecovery();
  expect(getRemainingSec(app)).toBe(70);
});

test.each([
  ['before the relaunch', 120_000],
  ['while the prompt shows', 0],
])('a rest that expires %s waits for the user', async (_description, delayMs) => {
  const app = await relaunchApp(await createRestingApp({ restSec: 60 }), delayMs);
  await app.clock.advanceTime(120_000);
  expect(app.getWorkout()).toMatchObject({ phase: 'paused', setIndex: 1 });
  expect(await readSets(app)).toMatchObject([{ restSec: 60 }]);
});

test('an interrupted set resumes with a countdown and the next rep', async () => {
  const app = await killAtRep4OfSet2();
  const getSpeech = recordSpeech(app);
  app.workoutStore.getState().acceptRecovery();
  await app.clock.advanceTime(5000);
  expect(getSpeech()).toEqual([
    [0, '3'],
    [1, '2'],
    [2, '1'],
    [5, '5'],
  ]);
});

test('declining keeps the partial set and ends the workout at it', async () => {
  const app = await killAtRep4OfSet2();
  app.workoutStore.getState().declineRecovery();
  const sets = await readSets(app);
  expect(sets).toMatchObject([{ repsDone: 6 }, { repsDone: 4 }]);
  expect(await readWorkouts(app)).toMatchObject([{ status: 'finished', endedAt: sets[1].endedAt }]);
});

test('a kill while the prompt shows asks again and loses nothing', async () => {
  const app = await relaunchApp(await killAtRep4OfSet2(), 5000);
  expect(app.getWorkout()).toMatchObject({
    isRecoveryPending: true,
    exercise: { id: 'squat' },
    setIndex: 1,
    progress: { repIndex: 4 },
  });
  expect(await readSets(app)).toHaveLength(1);
});

test('a finished workout brings no prompt', async () => {
  const killedApp = await createRestingApp();
  pressButton(killedApp, 'finishWorkout');
  expect((await relaunchApp(killedApp)).getWorkout().isRecoveryPending).toBe(false);
});

test('a stopped workout without sets is discarded without a prompt', async () => {
  const killedApp = await createWorkingApp();
  pressButton(killedApp, 'stopCounting');
  const app = await relaunchApp(killedApp);
  expect(app.getWorkout().isRecoveryPending).toBe(false);
  expect(await readWorkouts(app)).toEqual([]);
});

/** Runs 3 sets of 3 until the process dies at `statementIndex`. Returns null if it never does. */
async function killAtStatement(statementIndex: number) {
  const connection = await openMemoryConnection();
  let remainingCount = statementIndex;
  let killedRepCount: number | null = null;
  const app = await createTestApp({
    connection: {
      ...connection,
      runAsync(sql, parameters) {
        if (remainingCount-- > 0) return connection.runAsync(sql, parameters);
        const { session, progress } = app.getWorkout();
        killedRepCount = (session?.savedSetCount ?? 0) * 3 + progress.repIndex;
        return new Promise(() => undefined);
      },
    },
  });
  await createWorkingApp({ exerciseId: 'squat', reps: 3, sets: 3, restSec: 30 }, app);
  await advanceToPhase(app, 'idle');
  await app.clock.advanceTime(0);
  if (killedRepCount === null) return null;

  // Opening the database after a kill rolls back the transaction that was in progress.
  await connection.execAsync('ROLLBACK');
  return {
    killedRepCount,
    app: await createTestApp({ connection, clock: new FakeClock(app.clock.getEpochMs()) }),
  };
}

test('a kill at any write loses at most one rep and duplicates none', async () => {
  const lostRepCounts: number[] = [];
  for (
    let kill = await killAtStatement(0);
    kill;
    kill = await killAtStatement(lostRepCounts.length)
  ) {
    kill.app.workoutStore.getState().declineRecovery();
    const storedRepCount = (await readSets(kill.app)).reduce((sum, set) => sum + set.repsDone, 0);
    lostRepCounts.push(kill.killedRepCount - storedRepCount);
  }
  expect(lostRepCounts.length).toBeGreaterThan(30);
  expect(new Set(lostRepCounts)).toEqual(new Set([0, 1]));
});
