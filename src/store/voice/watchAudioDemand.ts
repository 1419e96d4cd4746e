import type { InputRoute } from '../../domain/voice/recognizerEvents';
import { isRunning } from '../../domain/workout/workoutState';
import type { AudioRequest } from '../../services/audioSession';
import type { CancelTimeout } from '../../services/clock';
import type { RecognitionLoop } from './recognitionLoop';
import type { VoiceDependencies } from './voiceDependencies';

/** Lets the last rep number end, and a closing sentence begin, before the session is released. */
const RELEASE_DELAY_MS = 2000;

/** Holds the audio session while the workout is counting or the microphone is on. */
export function watchAudioDemand(dependencies: VoiceDependencies, loop: RecognitionLoop): void {
  const { services, i18n, settingsStore, workoutStore } = dependencies;
  const { audioSession, clock } = services;
  let heldRequest: AudioRequest | null = null;
  let cancelRelease: CancelTimeout | null = null;

  function getPreferredInput(): InputRoute | null {
    if (!loop.getState().isEnabled) return null;
    return settingsStore.getState().settings.usesPhoneMicrophone ? 'phone' : 'earbuds';
  }

  async function acquireSession(input: InputRoute | null): Promise<void> {
    const text = i18n.t(input ? 'voice.notification.listening' : 'voice.notification.counting');
    if (input === heldRequest?.input && text === heldRequest.notification.text) return;
    const request = { input, notification: { title: i18n.t('voice.notification.title'), text } };
    heldRequest = request;
    const route = await audioSession.acquire(request);
    if (input && request === heldRequest) loop.sendEvent({ type: 'routeChange', route });
  }

  function releaseSession(): void {
    heldRequest = null;
    cancelRelease = null;
    audioSession.release();
  }

  function updateSession(): void {
    const input = getPreferredInput();
    const isNeeded = input !== null || isRunning(workoutStore.getState().workout);
    if (!isNeeded && !heldRequest) return;
    // This also closes the microphone at once, while playback stays open for the release delay.
    void acquireSession(input);
    if (isNeeded || loop.getState().isAppSpeaking) {
      cancelRelease?.();
      cancelRelease = null;
    } else {
      cancelRelease ??= clock.scheduleTimeout(releaseSession, RELEASE_DELAY_MS);
    }
  }

  // The loop also notifies for every change of the workout.
  loop.subscribe(updateSession);
  settingsStore.subscribe(updateSession);
  updateSession();
}
