import {
  advanceToPhase,
  createRestingApp,
  createWorkingApp,
  getRemainingSec,
  pressButton,
  readSets,
  recordSpeech,
} from './workoutDriver';

async function createAppAtRep7() {
  const app = await createWorkingApp({ reps: 12, speedSec: 2 });
  await app.clock.advanceTime(14_500);
  return app;
}

describe('a call', () => {
  test('pauses a set in silence, and its end does not restart counting', async () => {
    const app = await createAppAtRep7();
    const getSpeech = recordSpeech(app);
    app.services.audioSession.setCallActive(true);
    await app.clock.advanceTime(30_000);
    app.services.audioSession.setCallActive(false);
    await app.clock.advanceTime(30_000);
    expect(app.getWorkout()).toMatchObject({ phase: 'paused', progress: { repIndex: 7 } });
    expect(getSpeech()).toEqual([]);
  });

  test('is followed, on resume, by a countdown and the next rep', async () => {
    const app = await createAppAtRep7();
    app.services.audioSession.setCallActive(true);
    app.services.audioSession.setCallActive(false);
    const getSpeech = recordSpeech(app);
    pressButton(app, 'resumeCounting');
    await app.clock.advanceTime(5000);
    expect(getSpeech()).toEqual([
      [0, '3'],
      [1, '2'],
      [2, '1'],
      [5, '8'],
    ]);
  });

  test('lets a rest run on', async () => {
    const app = await createRestingApp({ restSec: 60 });
    app.services.audioSession.setCallActive(true);
    await app.clock.advanceTime(45_000);
    expect(getRemainingSec(app)).toBe(15);
  });

  test('holds the next set when the rest is shortened to its end', async () => {
    const app = await createRestingApp({ restSec: 60 });
    app.services.audioSession.setCallActive(true);
    await app.clock.advanceTime(45_000);
    app.pressButtons({ type: 'changeRestDuration', value: 30 });
    await app.clock.advanceTime(10_000);
    expect(app.getWorkout()).toMatchObject({ phase: 'paused', progress: { repIndex: 0 } });
  });

  test('silences the rest announcement of "Next set"', async () => {
    const app = await createAppAtRep7();
    app.services.audioSession.setCallActive(true);
    const getSpeech = recordSpeech(app);
    pressButton(app, 'advanceSet');
    await app.clock.advanceTime(5000);
    expect(getSpeech()).toEqual([]);
  });

  test('silences the ticks and holds the next set', async () => {
    const app = await createRestingApp({ restSec: 60 });
    app.services.audioSession.setCallActive(true);
    await app.clock.advanceTime(90_000);
    expect(app.services.audioSession.getSounds().map(({ name }) => name)).not.toContain('tick');
    expect(app.getWorkout().phase).toBe('paused');
  });
});

describe('a frozen process', () => {
  test('credits no reps and pauses', async () => {
    const app = await createAppAtRep7();
    await app.clock.suspendProcess(20_000);
    expect(app.getWorkout()).toMatchObject({ phase: 'paused', progress: { repIndex: 7 } });
  });

  test('says that it has paused', async () => {
    const app = await createAppAtRep7();
    await app.clock.suspendProcess(20_000);
    expect(app.getSpokenTexts().at(-1)).toBe('Paused');
  });

  test('drops a late rep number but keeps the tempo after a short freeze', async () => {
    const app = await createAppAtRep7();
    const getSpeech = recordSpeech(app);
    await app.clock.suspendProcess(2500);
    await app.clock.advanceTime(1000);
    expect(getSpeech()).toEqual([[3.5, '9']]);
  });

  test('lets a rest run on', async () => {
    const app = await createRestingApp({ restSec: 120 });
    await app.clock.suspendProcess(70_000);
    expect(app.getWorkout().phase).toBe('rest');
    expect(getRemainingSec(app)).toBe(50);
  });

  test('records an expired rest at its full length and holds the next set', async () => {
    const app = await createRestingApp({ restSec: 60 });
    await app.clock.suspendProcess(600_000);
    expect(app.getWorkout().phase).toBe('paused');
    expect(await readSets(app)).toMatchObject([{ restSec: 60 }]);
  });
});

describe('a failed write', () => {
  test('is shown while counting goes on', async () => {
    const app = await createWorkingApp({ reps: 2 });
    app.services.databaseFaults.failsWrites = true;
    await advanceToPhase(app, 'rest');
    expect(app.workoutStore.getState().hasWriteFailed).toBe(true);
  });

  test('is retried until every set is stored', async () => {
    const app = await createWorkingApp({ reps: 2, sets: 2, restSec: 30 });
    app.services.databaseFaults.failsWrites = true;
    await advanceToPhase(app, 'idle');
    app.services.databaseFaults.failsWrites = false;
    await app.clock.advanceTime(2000);
    expect(await readSets(app)).toMatchObject([{ repsDone: 2, restSec: 30 }, { repsDone: 2 }]);
    expect(app.workoutStore.getState().hasWriteFailed).toBe(false);
  });
});
