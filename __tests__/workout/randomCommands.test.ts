import fc from 'fast-check';
import { isInRange } from '../../src/domain/range';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { PARAMETER_LIMITS, type ParameterName } from '../../src/domain/workout/parameters';
import { getDeadlineMs } from '../../src/domain/workout/workoutState';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { pressButton, readSets, relaunchApp } from './workoutDriver';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };

type Step =
  | { type: 'commands'; commands: WorkoutCommand[] }
  | { type: 'advance' | 'suspend' | 'relaunch'; durationMs: number }
  | { type: 'call'; isActive: boolean };

function createStepsArbitrary(exerciseIds: string[]) {
  const command = fc.oneof(
    { weight: 3, arbitrary: fc.constant({ type: 'startCounting' }) },
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constantFrom(
          'pauseCounting',
          'resumeCounting',
          'stopCounting',
          'skipRest',
          'advanceSet',
          'decreaseRepDuration',
          'increaseRepDuration',
          'loadCounter',
          'reportStatus',
          'startNewSession',
          'finishWorkout',
        ),
      }),
    },
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constantFrom(
          'changeRepCount',
          'changeSetCount',
          'changeRepDuration',
          'changeRestDuration',
          'extendRest',
          'changeLoad',
        ),
        value: fc.oneof(fc.integer({ min: 0, max: 6 }), fc.double({ min: -5, max: 1200 })),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constant('loadExercise'),
        exerciseId: fc.constantFrom(...exerciseIds),
      }),
    },
  );
  const step = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('commands'),
        commands: fc.array(command, { minLength: 1, maxLength: 3 }),
      }),
    },
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('advance'),
        durationMs: fc.integer({ min: 0, max: 40_000 }),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constantFrom('suspend', 'relaunch'),
        durationMs: fc.integer({ min: 5000, max: 20_000_000 }),
      }),
    },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('call'), isActive: fc.boolean() }) },
  );
  return fc.array(step, { minLength: 20, maxLength: 50 }) as fc.Arbitrary<Step[]>;
}

async function applyStep(app: TestApp, step: Step) {
  if (step.type === 'relaunch') return relaunchApp(app, step.durationMs);
  if (step.type === 'commands')
    app.workoutStore.getState().dispatchCommands(step.commands, 'voice');
  else if (step.type === 'call') app.services.audioSession.setCallActive(step.isActive);
  else if (step.type === 'suspend') await app.clock.suspendProcess(step.durationMs);
  else await app.clock.advanceTime(step.durationMs);
  return app;
}

function checkAfterEachStep(checkApp: (app: TestApp) => void) {
  return fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(['squat', 'plank', 'lunge', 'side-plank', 'missing']),
      async (steps) => {
        let app = await createTestApp();
        for (const step of steps) {
          app = await applyStep(app, step);
          checkApp(app);
        }
      },
    ),
    RUN_OPTIONS,
  );
}

test('the parameters stay within their limits', () =>
  checkAfterEachStep((app) => {
    const { parameters } = app.getWorkout();
    const names = Object.keys(parameters) as ParameterName[];
    expect(names.filter((name) => !isInRange(parameters[name], PARAMETER_LIMITS[name]))).toEqual(
      [],
    );
  }));

test('the current rep stays below the count', () =>
  checkAfterEachStep((app) => {
    expect(app.getWorkout().progress.repIndex).toBeLessThan(app.getWorkout().parameters.reps);
  }));

test('a running phase always has a future deadline', () =>
  checkAfterEachStep((app) => {
    expect(getDeadlineMs(app.getWorkout()) ?? Infinity).toBeGreaterThan(app.clock.getMonotonicMs());
  }));

test('nothing but a rest runs during a call', () =>
  checkAfterEachStep((app) => {
    const { isCallActive, phase } = app.getWorkout();
    expect(isCallActive && ['announcing', 'countdown', 'work'].includes(phase)).toBe(false);
  }));

test('no write is rejected by the database', () =>
  checkAfterEachStep((app) => {
    expect(app.workoutStore.getState().hasWriteFailed).toBe(false);
  }));

test('every counted rep is stored exactly once', () =>
  fc.assert(
    fc.asyncProperty(createStepsArbitrary(['squat', 'lunge']), async (steps) => {
      let tapCount = 0;
      let app = await createTestApp();
      for (const step of steps) {
        // Each rep of an exercise counted in reps gives one haptic tap.
        app.services.haptics.playTap = () => (tapCount += 1);
        app = await applyStep(app, step);
      }
      pressButton(app, 'finishWorkout');
      const sets = await readSets(app);
      expect(sets.reduce((sum, set) => sum + set.repsDone + (set.secondSideRepsDone ?? 0), 0)).toBe(
        tapCount,
      );
    }),
    RUN_OPTIONS,
  ));
