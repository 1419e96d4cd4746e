import { AppState, Platform } from 'react-native';
import { WorkoutAudio } from '../../../modules/workout-audio';
import type { InputRoute } from '../../domain/voice/recognizerEvents';
import type { AudioRequest, AudioSession, AudioSessionEvent } from '../audioSession';
import { createEmitter } from '../emitter';
import { androidAudio } from './androidAudio';
import { iosAudio } from './iosAudio';
import { createCallMonitor } from './phoneCalls';
import { createSoundPlayers } from './phoneSounds';

/** The OS refuses audio calls during a phone call or in the background. Counting must go on. */
function logRefusal(error: unknown): void {
  console.warn('The system refused an audio request', error);
}

export function createPhoneAudioSession(): AudioSession {
  const platformAudio = Platform.OS === 'android' ? androidAudio : iosAudio;
  const { emit, subscribe } = createEmitter<AudioSessionEvent>();
  const sounds = createSoundPlayers();
  let request: AudioRequest | null = null;
  let route: InputRoute = 'phone';
  let lastTask = platformAudio.initialize().catch(logRefusal);

  const callMonitor = createCallMonitor((isActive) => {
    emit({ type: 'callChange', isActive });
    // A call stops the players and takes the microphone and the Bluetooth link.
    if (!isActive) restoreRequest();
  });

  /** Runs `task` after the earlier ones, so that a release never overtakes its acquisition. */
  function enqueueTask(task: () => Promise<void> | void): Promise<void> {
    lastTask = lastTask.then(task).catch(logRefusal);
    return lastTask;
  }

  function applyRequest(): Promise<void> {
    void enqueueTask(() => {
      if (!request) sounds.setSilencePlaying(false);
      return request ? platformAudio.activate(request) : platformAudio.deactivate();
    });
    return refreshRoute();
  }

  function restoreRequest(): void {
    if (request && !callMonitor.isCallActive()) void applyRequest();
  }

  function refreshRoute(): Promise<void> {
    return enqueueTask(() => {
      if (callMonitor.isCallActive()) return;
      const previousRoute = route;
      route = request?.input === 'earbuds' ? WorkoutAudio.getInputRoute() : 'phone';
      if (request?.input && route !== previousRoute) emit({ type: 'routeChange', route });
      // expo-audio pauses every player on iOS when earbuds disconnect.
      if (request) sounds.setSilencePlaying(true);
    });
  }

  WorkoutAudio.addListener('onInputRouteChange', () => void refreshRoute());
  // iOS selects a new headset by itself; Android has to be asked.
  if (Platform.OS === 'android') {
    WorkoutAudio.addListener('onAudioDevicesChange', () => {
      if (request?.input === 'earbuds') restoreRequest();
    });
  }
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') restoreRequest();
  });

  return {
    async acquire(nextRequest) {
      request = nextRequest;
      callMonitor.setAudioInUse(true);
      await applyRequest();
      return route;
    },
    release() {
      request = null;
      callMonitor.setAudioInUse(false);
      void applyRequest();
    },
    playSound: (name) => void sounds.playSound(name).catch(logRefusal),
    subscribe,
  };
}
