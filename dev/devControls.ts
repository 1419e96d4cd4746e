import { openDatabase } from '../src/db/openDatabase';
import { toLocalDate } from '../src/domain/localDate';
import type { FakeServices } from './fakes/createFakeServices';
import type { FakeAudioSession } from './fakes/FakeAudioSession';
import type { FakeRecognizer } from './fakes/FakeRecognizer';
import type { FakeSpeaker } from './fakes/FakeSpeaker';
import { insertBodySamples } from './sampleData/bodySamples';
import { insertWorkoutSamples } from './sampleData/workoutSamples';

const SAMPLE_WORKOUT_COUNT = 60;

/** Drives the stand-ins. The control panel and the Playwright tests both use it. */
export interface DevControls
  extends
    Pick<FakeRecognizer, 'emitTranscript' | 'isListening' | 'setPermissionDenied' | 'setOffline'>,
    Pick<FakeAudioSession, 'getSounds' | 'setEarbudsConnected' | 'setCallActive'>,
    Pick<FakeSpeaker, 'getUtterances'> {
  /** Replaces earlier sample data. The page must be reloaded to show it. */
  loadSampleData(workoutCount?: number, setsPerWorkout?: number): Promise<void>;
  fakes: FakeServices;
}

declare global {
  var devControls: DevControls;
}

export function createDevControls(services: FakeServices): DevControls {
  const { recognizer, speaker, audioSession, clock } = services;
  return {
    emitTranscript: (text, options) => recognizer.emitTranscript(text, options),
    isListening: () => recognizer.isListening(),
    setPermissionDenied: (isDenied) => recognizer.setPermissionDenied(isDenied),
    setOffline: (isOffline) => recognizer.setOffline(isOffline),
    getSounds: () => audioSession.getSounds(),
    setEarbudsConnected: (isConnected) => audioSession.setEarbudsConnected(isConnected),
    setCallActive: (isActive) => audioSession.setCallActive(isActive),
    getUtterances: () => speaker.getUtterances(),
    async loadSampleData(workoutCount = SAMPLE_WORKOUT_COUNT, setsPerWorkout) {
      const database = await openDatabase(await services.openConnection());
      await database.write(async (connection) => {
        await connection.execAsync("DELETE FROM workouts WHERE id LIKE 'sample-workout-%'");
        await insertWorkoutSamples(connection, clock.getEpochMs(), workoutCount, setsPerWorkout);
        await insertBodySamples(connection, toLocalDate(clock.getEpochMs()));
      });
    },
    fakes: services,
  };
}
