import {
  advanceToPhase,
  createRestingApp,
  createWorkingApp,
  readSets,
  sayCommands,
} from './workoutDriver';

async function createAppAtRep9OfSet2() {
  const app = await createRestingApp({ reps: 12, speedSec: 2 });
  await advanceToPhase(app, 'work');
  await app.clock.advanceTime(18_500);
  return app;
}

describe('settings said together', () => {
  test('"count 6, 2 sets" at rep 8 of the only set is followed by a rest', async () => {
    const app = await createWorkingApp({ exerciseId: 'squat', reps: 12, speedSec: 2, sets: 1 });
    await app.clock.advanceTime(16_500);
    sayCommands(app, { type: 'changeRepCount', value: 6 }, { type: 'changeSetCount', value: 2 });
    expect(app.getWorkout()).toMatchObject({ phase: 'rest', exercise: { id: 'squat' } });
  });

  test('"count 6, weight 40" at rep 8 saves the set with that load', async () => {
    const app = await createWorkingApp({ reps: 12, speedSec: 2 });
    await app.clock.advanceTime(16_500);
    sayCommands(app, { type: 'changeRepCount', value: 6 }, { type: 'changeLoad', value: 40 });
    expect(await readSets(app)).toMatchObject([{ repsDone: 8, loadKg: 40 }]);
  });

  test('"1 set of 77" during the first rest leaves the next exercise its defaults', async () => {
    const app = await createRestingApp({ exerciseId: 'squat' });
    sayCommands(app, { type: 'changeSetCount', value: 1 }, { type: 'changeRepCount', value: 77 });
    const { parameters, exercise } = app.getWorkout();
    expect(parameters).toEqual(exercise?.defaults);
  });
});

describe('"I did 8" at rep 9 of set 2', () => {
  const correction = { type: 'correctLastSet', value: 8 } as const;

  test('saves set 2 as 8 reps and leaves set 1 unchanged', async () => {
    const app = await createAppAtRep9OfSet2();
    sayCommands(app, correction);
    expect(await readSets(app)).toMatchObject([
      { repsDone: 12 },
      { repsDone: 8, tempoSec: 2, workSec: 16 },
    ]);
  });

  test.each([
    ['advanceSet', 'rest'],
    ['stopCounting', 'idle'],
    ['finishWorkout', 'idle'],
  ] as const)('followed by %s ends set 2 at 8 reps', async (type, expectedPhase) => {
    const app = await createAppAtRep9OfSet2();
    expect(sayCommands(app, correction, { type }).isAccepted).toBe(true);
    expect(await readSets(app)).toMatchObject([{ repsDone: 12 }, { repsDone: 8 }]);
    expect(app.getWorkout().phase).toBe(expectedPhase);
  });

  test('differs from the "Last set" button, which corrects set 1 while set 2 goes on', async () => {
    const app = await createAppAtRep9OfSet2();
    app.pressButtons({ ...correction, targetsSavedSet: true });
    expect(await readSets(app)).toMatchObject([{ repsDone: 8 }]);
    expect(app.getWorkout().phase).toBe('work');
  });
});

test('"I did 10" at rep 9 of set 2 corrects set 1', async () => {
  const app = await createAppAtRep9OfSet2();
  sayCommands(app, { type: 'correctLastSet', value: 10 });
  expect(await readSets(app)).toMatchObject([{ repsDone: 10 }]);
});

test('"I did 3" on the first side continues with the second side', async () => {
  const app = await createWorkingApp({ exerciseId: 'side-plank', reps: 30 });
  await app.clock.advanceTime(5500);
  sayCommands(app, { type: 'correctLastSet', value: 3 });
  await advanceToPhase(app, 'rest');
  expect(await readSets(app)).toMatchObject([{ repsDone: 3, secondSideRepsDone: 30, workSec: 33 }]);
});

test('a correction said with "start" is echoed before the read-back', async () => {
  const app = await createWorkingApp({ reps: 2, sets: 1 });
  await advanceToPhase(app, 'idle');
  sayCommands(app, { type: 'correctLastSet', value: 8 }, { type: 'startCounting' });
  expect(app.getSpokenTexts().at(-1)).toMatch(/^Saved as 8 reps\. 1 set of 2 reps/);
});
