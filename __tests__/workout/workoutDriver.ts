import { FakeClock } from '../../dev/fakes/FakeClock';
import { listSets } from '../../src/db/repositories/setRepository';
import type { Workout } from '../../src/domain/history/workoutRecords';
import {
  PARAMETER_COMMANDS,
  type ControlCommandType,
  type WorkoutCommand,
} from '../../src/domain/workout/commands';
import type { ParameterName, WorkoutParameters } from '../../src/domain/workout/parameters';
import { getRemainingMs, type Phase } from '../../src/domain/workout/workoutState';
import { createTestApp, type TestApp } from '../support/createTestApp';

export const HOUR_MS = 3_600_000;

const STEP_MS = 50;

type Setup = Partial<WorkoutParameters> & { exerciseId?: string };

export function pressButton(app: TestApp, type: ControlCommandType) {
  return app.pressButtons({ type });
}

export function sayCommands(app: TestApp, ...commands: WorkoutCommand[]) {
  return app.workoutStore.getState().dispatchCommands(commands, 'voice');
}

/** Stops at the exact moment at which `phase` began, given that it began on a deadline. */
export async function advanceToPhase(app: TestApp, phase: Phase) {
  for (let stepCount = 0; app.getWorkout().phase !== phase; stepCount += 1) {
    const state = app.getWorkout();
    if (stepCount > 20_000 || state.phase === 'idle' || state.phase === 'paused') {
      throw new Error(`Phase ${phase} was not reached from ${state.phase}.`);
    }
    const delayMs = state.interval.deadlineMs - app.clock.getMonotonicMs();
    await app.clock.advanceTime(state.phase === 'announcing' ? STEP_MS : Math.max(1, delayMs));
  }
}

export function applySetup(app: TestApp, { exerciseId, ...parameters }: Setup) {
  if (exerciseId) app.pressButtons({ type: 'loadExercise', exerciseId });
  for (const [name, value] of Object.entries(parameters)) {
    app.pressButtons({ type: PARAMETER_COMMANDS[name as ParameterName], value });
  }
}

/** Returns an app at the start tone of its first set. */
export async function createWorkingApp(setup: Setup = {}, app?: TestApp) {
  const workingApp = app ?? (await createTestApp());
  applySetup(workingApp, setup);
  pressButton(workingApp, 'startCounting');
  await advanceToPhase(workingApp, 'work');
  return workingApp;
}

/** Returns an app at the start of its first rest. */
export async function createRestingApp(setup: Setup = {}) {
  const app = await createWorkingApp({ reps: 2, ...setup });
  await advanceToPhase(app, 'rest');
  return app;
}

/** Abandons `app`, whose clock never advances again, and opens its database `delayMs` later. */
export async function relaunchApp(app: TestApp, delayMs = 0) {
  await app.clock.advanceTime(0);
  return createTestApp({
    connection: app.connection,
    clock: new FakeClock(app.clock.getEpochMs() + delayMs),
  });
}

export function getRemainingSec(app: TestApp) {
  return getRemainingMs(app.getWorkout(), app.clock.getMonotonicMs()) / 1000;
}

/** Returns what is spoken from now on, with times in seconds from now. */
export function recordSpeech(app: TestApp) {
  const startMs = app.clock.getMonotonicMs();
  const startIndex = app.getSpokenTexts().length;
  return () =>
    app.services.speaker
      .getUtterances()
      .slice(startIndex)
      .map(({ text, timeMs }) => [(timeMs - startMs) / 1000, text]);
}

export async function readWorkouts(app: TestApp) {
  await app.clock.advanceTime(0);
  return app.connection.getAllAsync<Pick<Workout, 'id' | 'status' | 'endedAt'>>(
    'SELECT id, status, ended_at AS endedAt FROM workouts ORDER BY rowid',
    [],
  );
}

export async function readSets(app: TestApp) {
  const workouts = await readWorkouts(app);
  return (await Promise.all(workouts.map(({ id }) => listSets(app.connection, id)))).flat();
}
