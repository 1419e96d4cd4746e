import {
  createRestingApp,
  createWorkingApp,
  readSets,
  sayCommands,
} from '../workout/workoutDriver';
import { createAppWithMicrophoneOn } from './createListeningApp';

const REFUSAL = 'That is counted in reps, not in seconds';

describe('a count said as a duration', () => {
  test.each([
    ['en', 'hold 45 seconds', REFUSAL],
    ['id', 'tahan 45 detik', 'Ini dihitung per repetisi'],
    ['zh', '坚持45秒', '这项按次数计，不按秒计'],
  ] as const)('is refused for an exercise in reps (%s)', async (language, transcript, refusal) => {
    const app = await createAppWithMicrophoneOn(language);
    app.pressButtons({ type: 'loadExercise', exerciseId: 'squat' });
    const { parameters } = app.getWorkout();
    await app.sayText(transcript);
    expect(app.getWorkout().parameters).toEqual(parameters);
    expect(app.getSpokenTexts()).toEqual([refusal]);
  });

  test('sets the time of a timed exercise', async () => {
    const app = await createAppWithMicrophoneOn();
    app.pressButtons({ type: 'loadExercise', exerciseId: 'plank' });
    await app.sayText('hold 50 seconds');
    expect(app.getWorkout().parameters.reps).toBe(50);
  });

  test('applies to the timed exercise that the same utterance loads', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('plank for 50 seconds');
    expect(app.getWorkout()).toMatchObject({ exercise: { id: 'plank' }, parameters: { reps: 50 } });
  });

  test('leaves the usual count of an exercise in reps that the same utterance loads', async () => {
    const app = await createAppWithMicrophoneOn();
    const { reps } = app.catalogStore.getState().catalog.exercisesById.get('squat')!;
    await app.sayText('squats for 45 seconds');
    expect(app.getWorkout()).toMatchObject({ exercise: { id: 'squat' }, parameters: { reps } });
    expect(app.getSpokenTexts()).toEqual([expect.stringContaining(REFUSAL)]);
  });

  test('is refused aloud when the same utterance starts the set', async () => {
    const app = await createAppWithMicrophoneOn();
    await app.sayText('squats for 45 seconds, start');
    await app.waitUntil(() => app.getWorkout().phase === 'work');
    expect(app.getSpokenTexts()).toContainEqual(expect.stringContaining(REFUSAL));
  });
});

describe('a correction said as a duration', () => {
  const correction = { type: 'correctLastSet', value: 5, unit: 'seconds' } as const;

  test('does not change a saved set in reps', async () => {
    const app = await createRestingApp({ exerciseId: 'squat', reps: 2 });
    sayCommands(app, correction);
    expect(await readSets(app)).toMatchObject([{ repsDone: 2 }]);
  });

  test('does not end a running set in reps', async () => {
    const app = await createWorkingApp({ exerciseId: 'squat', reps: 12, speedSec: 2 });
    await app.clock.advanceTime(12_500);
    sayCommands(app, correction);
    expect(app.getWorkout().phase).toBe('work');
  });

  test('changes a saved timed set after a switch to an exercise in reps', async () => {
    const app = await createRestingApp({ exerciseId: 'plank', reps: 10 });
    app.pressButtons({ type: 'loadExercise', exerciseId: 'squat' });
    sayCommands(app, correction);
    expect(await readSets(app)).toMatchObject([{ countMode: 'seconds', repsDone: 5 }]);
  });
});
