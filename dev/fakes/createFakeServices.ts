import type { SqlConnection } from '../../src/db/database';
import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/services/emitter';
import type { Services } from '../../src/services/services';
import { FakeAudioSession } from './FakeAudioSession';
import { FakePictureStore } from './FakePictureStore';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeSpeaker } from './FakeSpeaker';
import { FaultyConnection, type DatabaseFaults } from './FaultyConnection';

export interface FakeServices extends Services {
  speaker: FakeSpeaker;
  recognizer: FakeRecognizer;
  audioSession: FakeAudioSession;
  pictures: FakePictureStore;
  databaseFaults: DatabaseFaults;
  emitForeground(): void;
}

/** Services without a device, shared by the dev entry, Jest and the benchmarks. */
export function createFakeServices(
  clock: Clock,
  openConnection: () => Promise<SqlConnection>,
): FakeServices {
  const foreground = createEmitter<void>();
  const databaseFaults = { failsReads: false, failsWrites: false };
  return {
    clock,
    speaker: new FakeSpeaker(clock),
    recognizer: new FakeRecognizer(clock),
    audioSession: new FakeAudioSession(clock),
    pictures: new FakePictureStore(),
    haptics: { playTap: () => undefined },
    keepAwake: { setKeepAwake: () => undefined },
    appLifecycle: {
      subscribeToForeground: foreground.subscribe,
      openSystemSettings: () => undefined,
    },
    files: { shareTextFile: async () => undefined, pickFile: async () => null },
    openConnection: async () => new FaultyConnection(await openConnection(), databaseFaults),
    createId: () => globalThis.crypto.randomUUID(),
    getDeviceLanguageCodes: () => ['en'],
    databaseFaults,
    emitForeground: () => foreground.emit(),
  };
}
