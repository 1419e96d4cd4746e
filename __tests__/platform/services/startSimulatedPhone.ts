import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { openMemoryConnection } from '../../../dev/fakes/openMemoryConnection';
import type { Language } from '../../../src/domain/language';
import type { WorkoutCommand } from '../../../src/domain/workout/commands';
import type * as AppLifecycleModule from '../../../src/services/phone/phoneAppLifecycle';
import type * as AudioSessionModule from '../../../src/services/phone/phoneAudioSession';
import type * as ClockModule from '../../../src/services/phone/phoneClock';
import type * as RecognizerModule from '../../../src/services/phone/phoneRecognizer';
import type * as SpeakerModule from '../../../src/services/phone/phoneSpeaker';
import { createAppStores } from '../../../src/store/appStores';
import { createSimulatedLibraries } from './simulatedLibraries';

const PHONE_DIRECTORY = '../../../src/services/phone';
const WAIT_TIMEOUT_MS = 300_000;
const STEP_MS = 50;

export const IS_ANDROID = Platform.OS === 'android';

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

interface PhoneOptions {
  language?: Language;
  androidApiLevel?: number;
  cacheFileNames?: string[];
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Runs the real stores on the real audio adapters, above simulated native libraries. */
export async function startSimulatedPhone({
  language = 'en',
  androidApiLevel = 35,
  cacheFileNames = [],
}: PhoneOptions = {}) {
  const connection = await openMemoryConnection();
  jest.useFakeTimers();
  const libraries = createSimulatedLibraries(IS_ANDROID ? 'android' : 'ios');
  const { modules, device } = libraries;
  const appState = new EventEmitter();
  const cacheFiles = new Set(cacheFileNames);
  class File {
    constructor(readonly name: string) {}
    delete = () => cacheFiles.delete(this.name);
  }

  // The adapters hold module state, so each phone loads its own copies.
  jest.resetModules();
  jest.doMock('../../../modules/workout-audio', () => ({ WorkoutAudio: modules.workoutAudio }));
  jest.doMock('expo-audio', () => modules.audio);
  jest.doMock('expo-speech', () => modules.speech);
  jest.doMock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: modules.recognition,
  }));
  jest.doMock('expo-file-system', () => ({
    File,
    Paths: { cache: { list: () => [...cacheFiles].map((name) => new File(name)) } },
  }));
  jest.doMock('react-native', () => ({
    Platform: { OS: Platform.OS, Version: IS_ANDROID ? androidApiLevel : '18.0' },
    AppState: {
      addEventListener: (name: string, listener: () => void) => appState.on(name, listener),
    },
  }));
  const loadAdapter = <Exports extends object>(name: string) =>
    jest.requireActual<Exports>(`${PHONE_DIRECTORY}/${name}`);

  const { phoneClock } = loadAdapter<typeof ClockModule>('phoneClock');
  const stores = await createAppStores({
    ...createFakeServices(phoneClock, async () => connection),
    speaker: loadAdapter<typeof SpeakerModule>('phoneSpeaker').createPhoneSpeaker(),
    recognizer: loadAdapter<typeof RecognizerModule>('phoneRecognizer').createPhoneRecognizer(),
    audioSession:
      loadAdapter<typeof AudioSessionModule>('phoneAudioSession').createPhoneAudioSession(),
    appLifecycle: loadAdapter<typeof AppLifecycleModule>('phoneAppLifecycle').phoneAppLifecycle,
    getDeviceLanguageCodes: () => [language],
  });
  const getWorkout = () => stores.workoutStore.getState().workout;
  const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
  await advanceTime(0);

  async function waitUntil(isDone: () => boolean) {
    for (let elapsedMs = 0; !isDone(); elapsedMs += STEP_MS) {
      if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting until ${isDone}.`);
      await advanceTime(STEP_MS);
    }
  }

  function emitResult(transcript: string, isFinal: boolean) {
    libraries.emitRecognitionEvent('result', {
      isFinal,
      results: [{ transcript, confidence: 0.9, segments: [] }],
    });
  }

  return {
    ...libraries,
    ...stores,
    cacheFiles,
    getWorkout,
    getVoice: stores.voiceStore.getState,
    getSpokenTexts: () => libraries.utterances.map(({ text }) => text),
    isSilenceLooping: () => libraries.players.some(({ loop, isPlaying }) => loop && isPlaying),
    pressButtons: (...commands: WorkoutCommand[]) =>
      stores.workoutStore.getState().dispatchCommands(commands, 'button'),
    advanceTime,
    waitUntil,
    emitResult,

    async tapMicrophone() {
      stores.voiceStore.getState().toggleMicrophone();
      await advanceTime(0);
    },

    async sayText(transcript: string) {
      await waitUntil(() => device.isRecognizing);
      emitResult(transcript, true);
      await advanceTime(0);
    },

    /** React Native stops JavaScript timers on Android. On iOS they run while audio plays. */
    lockScreen() {
      appState.emit('change', 'background');
      if (IS_ANDROID) jest.spyOn(globalThis, 'setTimeout').mockImplementation(jest.fn());
    },

    async returnToForeground() {
      appState.emit('change', 'active');
      await advanceTime(0);
    },
  };
}

export async function startListeningPhone(options?: PhoneOptions) {
  const phone = await startSimulatedPhone(options);
  await phone.tapMicrophone();
  await phone.waitUntil(() => phone.device.isRecognizing);
  return phone;
}
