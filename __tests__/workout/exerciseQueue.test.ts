import { createTestApp, type TestApp } from '../support/createTestApp';
import {
  advanceToPhase,
  applySetup,
  createWorkingApp,
  pressButton,
  readSets,
  sayCommands,
} from './workoutDriver';

async function createPlanApp(firstExerciseId: string) {
  const app = await createTestApp();
  app.workoutStore
    .getState()
    .selectQueue({ kind: 'plan', exerciseIds: ['squat', 'push-up', 'crunch'] }, firstExerciseId);
  return app;
}

async function completeLoadedExercise(app: TestApp) {
  await createWorkingApp({ reps: 1, sets: 1 }, app);
  await advanceToPhase(app, 'idle');
  await app.clock.advanceTime(2000);
}

test('loading an exercise applies its defaults without counting', async () => {
  const app = await createPlanApp('squat');
  const { reps, speedSec, restSec, sets } = app.catalogStore
    .getState()
    .catalog.exercisesById.get('squat')!;
  expect(app.getWorkout()).toMatchObject({
    phase: 'idle',
    parameters: { reps, speedSec, restSec, sets },
  });
});

test('spoken numbers override the defaults of an exercise named after them', async () => {
  const app = await createTestApp();
  sayCommands(
    app,
    { type: 'changeSetCount', value: 7 },
    { type: 'changeRepCount', value: 33 },
    { type: 'loadExercise', exerciseId: 'squat' },
  );
  expect(app.getWorkout().parameters).toMatchObject({ sets: 7, reps: 33 });
});

test('loading another exercise mid-set saves the partial set under the old name', async () => {
  const app = await createWorkingApp({ exerciseId: 'squat', speedSec: 2 });
  await app.clock.advanceTime(4000);
  applySetup(app, { exerciseId: 'plank' });
  expect(await readSets(app)).toMatchObject([{ exerciseName: 'Squats', repsDone: 2 }]);
});

test('naming the running exercise does not interrupt its set', async () => {
  const app = await createWorkingApp({ exerciseId: 'squat' });
  applySetup(app, { exerciseId: 'squat' });
  expect(app.getWorkout().phase).toBe('work');
});

test('the next exercise is loaded and announced after the last set', async () => {
  const app = await createPlanApp('squat');
  await completeLoadedExercise(app);
  expect(app.getWorkout()).toMatchObject({ phase: 'idle', exercise: { id: 'push-up' } });
  expect(app.getSpokenTexts().at(-1)).toContain('Up next: Push-ups');
});

test('the queue returns to a skipped exercise', async () => {
  const app = await createPlanApp('crunch');
  await completeLoadedExercise(app);
  expect(app.getWorkout().exercise?.id).toBe('squat');
});

test('the queue ends when every exercise is done', async () => {
  const app = await createPlanApp('squat');
  for (let index = 0; index < 3; index += 1) await completeLoadedExercise(app);
  expect(app.getSpokenTexts().at(-1)).toBe('That was the last exercise. Good work');
});

test('an exercise outside a plan day keeps the day in the strip', async () => {
  const app = await createPlanApp('squat');
  applySetup(app, { exerciseId: 'plank' });
  expect(app.getWorkout().queue?.kind).toBe('plan');
});

test('the plain counter returns with its own values', async () => {
  const app = await createTestApp();
  applySetup(app, { reps: 44 });
  await app.clock.advanceTime(0);
  applySetup(app, { exerciseId: 'squat', reps: 7 });
  pressButton(app, 'loadCounter');
  expect(app.getWorkout()).toMatchObject({ exercise: null, queue: null, parameters: { reps: 44 } });
});

test('renaming the loaded exercise keeps the values that the user set', async () => {
  const app = await createTestApp();
  applySetup(app, { exerciseId: 'squat', reps: 33 });
  const { catalog, saveExercise } = app.catalogStore.getState();
  const squat = catalog.exercisesById.get('squat')!;
  await saveExercise('squat', { ...squat, name: 'Air squats', steps: squat.steps.en }, 'en');
  expect(app.getWorkout()).toMatchObject({
    exercise: { names: { en: 'Air squats' } },
    parameters: { reps: 33 },
  });
});

test('editing the defaults of the loaded exercise applies them', async () => {
  const app = await createTestApp();
  applySetup(app, { exerciseId: 'squat' });
  const { catalog, saveExercise } = app.catalogStore.getState();
  const squat = catalog.exercisesById.get('squat')!;
  const draft = { ...squat, name: squat.names.en, steps: squat.steps.en, reps: 33 };
  await saveExercise('squat', draft, 'en');
  expect(app.getWorkout().parameters.reps).toBe(33);
});

test('loading another exercise stops the read-back of the previous one', async () => {
  const app = await createTestApp();
  app.pressButtons({ type: 'loadExercise', exerciseId: 'squat' }, { type: 'startCounting' });
  await app.clock.advanceTime(500);
  applySetup(app, { exerciseId: 'plank' });
  expect(app.services.speaker.isSpeaking()).toBe(false);
});
