import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import type { SqlConnection } from '../../src/db/database';
import type { Language } from '../../src/domain/language';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { createAppStores } from '../../src/store/appStores';

interface TestAppOptions {
  language?: Language;
  /** The connection of an earlier app, with a new clock, simulates a relaunch. */
  connection?: SqlConnection;
  clock?: FakeClock;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** The real stores on stand-ins, a manual clock and SQLite in memory. */
export async function createTestApp({
  language = 'en',
  clock = new FakeClock(),
  ...options
}: TestAppOptions = {}) {
  const connection = options.connection ?? (await openMemoryConnection());
  const services = {
    ...createFakeServices(clock, async () => connection),
    getDeviceLanguageCodes: () => [language],
  };
  const stores = await createAppStores(services);
  return {
    ...stores,
    services,
    clock,
    connection,
    getWorkout: () => stores.workoutStore.getState().workout,
    getSpokenTexts: () => services.speaker.getUtterances().map(({ text }) => text),
    pressButtons: (...commands: WorkoutCommand[]) =>
      stores.workoutStore.getState().dispatchCommands(commands, 'button'),
  };
}
