// Stand-ins for the native libraries, written from their source. They show that the adapters
// handle each platform's event sequences, not that a phone produces those sequences.
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MODULE_DIRECTORY = join(__dirname, '../../../modules/workout-audio');
const NATIVE_SOURCE_PATHS = {
  android: 'android/src/main/java/app/repcall/workoutaudio/WorkoutAudioModule.kt',
  ios: 'ios/WorkoutAudioModule.swift',
};

const UTTERANCE_DURATION_MS = 700;
const RECOGNIZER_START_MS = 200;
export const EARBUD_ROUTE_MS = 800;

type PhonePlatform = keyof typeof NATIVE_SOURCE_PATHS;
type Listener = (event: never) => void;
type SpeechOptions = { language: string; onDone(): void; onStopped(): void };

function createNativeEvents() {
  const emitter = new EventEmitter();
  return {
    emit: (name: string, payload?: object) => void emitter.emit(name, payload),
    addListener(name: string, listener: Listener) {
      emitter.on(name, listener as () => void);
      return { remove: () => emitter.off(name, listener as () => void) };
    },
  };
}

/** Keeps only the functions that the Kotlin or Swift source defines, so that any other call throws. */
function keepNativeFunctions<Functions extends object>(
  platform: PhonePlatform,
  functions: Functions,
) {
  const source = readFileSync(join(MODULE_DIRECTORY, NATIVE_SOURCE_PATHS[platform]), 'utf8');
  const names = [...source.matchAll(/Function(?:<\w+>)?\("(\w+)"\)/g)].map((match) => match[1]);
  return Object.fromEntries(
    Object.entries(functions).filter(([name]) => names.includes(name)),
  ) as Functions;
}

export function createSimulatedLibraries(platform: PhonePlatform) {
  // Captured now, so that native work goes on when a test stops the JavaScript timers.
  const scheduleNative = setTimeout;
  const isAndroid = platform === 'android';
  const device = {
    hasEarbuds: false,
    /** False stands for an Android phone that accepts the request and never switches. */
    confirmsEarbudRoute: true,
    isEarbudRouteRequested: false,
    isEarbudRouteActive: false,
    isCallActive: false,
    isServiceRunning: false,
    isMicrophoneOpen: false,
    isRecognizing: false,
    hasMicrophonePermission: true,
    speechPermission: 'undetermined',
    onDeviceLanguageTags: ['en-US', 'zh-CN'],
    voiceTags: ['en-US', isAndroid ? 'in-ID' : 'id-ID', 'zh-CN'],
  };

  const audioEvents = createNativeEvents();
  function updateRoute() {
    const isActive = device.hasEarbuds && device.isEarbudRouteRequested;
    if (isActive === device.isEarbudRouteActive) return;
    device.isEarbudRouteActive = isActive;
    audioEvents.emit('onInputRouteChange');
  }
  function requestEarbudRoute(isRequested: boolean) {
    device.isEarbudRouteRequested = isRequested;
    updateRoute();
  }

  const timeouts = new Map<number, ReturnType<typeof setTimeout>>();
  const workoutAudio = {
    addListener: audioEvents.addListener,
    ...keepNativeFunctions(platform, {
      getInputRoute: () => (device.isEarbudRouteActive ? 'earbuds' : 'phone'),
      isCallActive: () => device.isCallActive,
      async startBluetoothInput() {
        if (device.hasEarbuds && device.confirmsEarbudRoute)
          scheduleNative(() => requestEarbudRoute(true), EARBUD_ROUTE_MS);
        return device.hasEarbuds;
      },
      stopBluetoothInput: async () => requestEarbudRoute(false),
      startWorkoutService: jest.fn(async () => void (device.isServiceRunning = true)),
      stopWorkoutService: async () => void (device.isServiceRunning = false),
      scheduleTimeout(id: number, delayMs: number) {
        timeouts.set(
          id,
          scheduleNative(() => audioEvents.emit('onTimeout', { id }), delayMs),
        );
      },
      cancelTimeout: (id: number) => clearTimeout(timeouts.get(id)),
      openMicrophone: async () => void (device.isMicrophoneOpen = true),
      closeMicrophone: async () => void (device.isMicrophoneOpen = false),
      isOnDeviceRecognitionSupported: (tag: string) => device.onDeviceLanguageTags.includes(tag),
    }),
  };

  const recognitionEvents = createNativeEvents();
  let startTimeout: ReturnType<typeof setTimeout> | undefined;
  /** Both platforms follow an error with "end". */
  function failRecognition(error: string) {
    clearTimeout(startTimeout);
    device.isRecognizing = false;
    scheduleNative(() => recognitionEvents.emit('error', { error }), 1);
    scheduleNative(() => recognitionEvents.emit('end'), 20);
  }
  const getMicrophonePermission = async () => ({ granted: device.hasMicrophonePermission });
  const recognition = {
    addListener: recognitionEvents.addListener,
    isRecognitionAvailable: jest.fn(() => true),
    getMicrophonePermissionsAsync: getMicrophonePermission,
    requestMicrophonePermissionsAsync: getMicrophonePermission,
    getSpeechRecognizerPermissionsAsync: async () => ({ status: device.speechPermission }),
    requestSpeechRecognizerPermissionsAsync: jest.fn(async () => {
      device.speechPermission = 'granted';
      return { granted: true };
    }),
    setCategoryIOS: jest.fn(({ categoryOptions }: { categoryOptions: string[] }) =>
      requestEarbudRoute(categoryOptions.includes('allowBluetooth')),
    ),
    start: jest.fn(
      (options: { lang: string; requiresOnDeviceRecognition: boolean; iosCategory: object }) => {
        const needsSpeechPermission = !isAndroid && !options.requiresOnDeviceRecognition;
        if (needsSpeechPermission && device.speechPermission !== 'granted')
          return failRecognition('not-allowed');
        startTimeout = scheduleNative(() => {
          device.isRecognizing = true;
          recognitionEvents.emit('start');
        }, RECOGNIZER_START_MS);
      },
    ),
    abort: () => failRecognition('aborted'),
  };

  const utterances: { text: string; language: string; timeMs: number }[] = [];
  let speaking: { options: SpeechOptions; timeout: ReturnType<typeof setTimeout> } | null = null;
  const speech = {
    getAvailableVoicesAsync: jest.fn(async () =>
      device.voiceTags.map((language) => ({ language })),
    ),
    speak(text: string, options: SpeechOptions) {
      if (speaking) throw new Error(`speak("${text}") would queue behind another utterance.`);
      utterances.push({ text, language: options.language, timeMs: performance.now() });
      const timeout = scheduleNative(() => {
        speaking = null;
        options.onDone();
      }, UTTERANCE_DURATION_MS);
      speaking = { options, timeout };
    },
    async stop() {
      if (!speaking) return;
      clearTimeout(speaking.timeout);
      scheduleNative(speaking.options.onStopped, 5);
      speaking = null;
    },
  };

  const players: ReturnType<typeof createPlayer>[] = [];
  function createPlayer(options: object) {
    const player = {
      options,
      loop: false,
      isPlaying: false,
      playTimesMs: [] as number[],
      seekTo: async () => undefined,
      play() {
        // iOS activates the audio session here, which fails during a call.
        if (!isAndroid && device.isCallActive) throw new Error('Session activation failed');
        player.isPlaying = true;
        player.playTimesMs.push(performance.now());
      },
      pause: () => void (player.isPlaying = false),
    };
    return player;
  }
  const audio = {
    createAudioPlayer: (_source: number, options: object) =>
      players[players.push(createPlayer(options)) - 1],
    // Both platforms leave the earbud microphone when the playback mode is set.
    setAudioModeAsync: jest.fn(async (_mode: object) => requestEarbudRoute(false)),
    setIsAudioActiveAsync: jest.fn(async (_isActive: boolean) => undefined),
  };

  function pausePlayersOnIos() {
    if (!isAndroid) players.forEach((player) => player.pause());
  }

  return {
    device,
    modules: { workoutAudio, recognition, speech, audio },
    utterances,
    players,
    emitRecognitionEvent: recognitionEvents.emit,
    failRecognition,

    setEarbudsConnected(isConnected: boolean) {
      device.hasEarbuds = isConnected;
      if (isAndroid) device.isEarbudRouteRequested = false;
      if (!isConnected) pausePlayersOnIos();
      updateRoute();
      // iOS reports a change of the output alone as a route change too.
      audioEvents.emit(isAndroid ? 'onAudioDevicesChange' : 'onInputRouteChange');
    },

    setCallActive(isActive: boolean, { sendsEvent = true } = {}) {
      device.isCallActive = isActive;
      if (sendsEvent) audioEvents.emit('onAudioInterruption', { isActive });
      if (!isActive) return;
      pausePlayersOnIos();
      device.isMicrophoneOpen = false;
      if (isAndroid) requestEarbudRoute(false);
      else if (device.isRecognizing) failRecognition('interrupted');
    },
  };
}
