import type { Language } from '../../domain/language';
import { isDenial } from '../../domain/voice/microphoneStatus';
import { findDenial, requestMicrophoneAccess, type AccessResult } from './microphoneAccess';
import type { RecognitionLoop } from './recognitionLoop';
import { showProblemToast } from './respondToOutcome';
import type { VoiceDependencies } from './voiceDependencies';

/** How far the permission requests have got. */
export type AccessStep = 'none' | 'requesting' | 'explaining';

export interface MicrophoneSwitch {
  toggleMicrophone(): void;
  /** Closes the explanation and lets iOS show its speech recognition prompt. */
  confirmSpeechExplanation(): void;
  dismissSpeechExplanation(): void;
}

/** Turns the listening loop on and off, and obtains the permissions that it needs. */
export function createMicrophoneSwitch(
  dependencies: VoiceDependencies,
  loop: RecognitionLoop,
  onStepChange: (step: AccessStep) => void,
): MicrophoneSwitch {
  const { services, settingsStore, workoutStore } = dependencies;
  const { recognizer, appLifecycle } = services;
  const getLanguage = (): Language => settingsStore.getState().settings.language;
  let pendingAccess: Promise<AccessResult> | null = null;

  async function turnOn(access: Promise<AccessResult>): Promise<void> {
    const previousProblem = loop.getState().problem;
    pendingAccess = access;
    onStepChange('requesting');
    const result = await access.catch((): AccessResult => 'unavailable');
    // The user turned the microphone off again while the request was pending.
    if (pendingAccess !== access) return;
    pendingAccess = null;

    if (result === 'granted') {
      loop.sendEvent({ type: 'enable', languageTags: recognizer.getLanguageTags(getLanguage()) });
    } else if (result === 'needsExplanation') {
      loop.sendEvent({ type: 'disable', problem: null });
    } else {
      loop.sendEvent({ type: 'disable', problem: result });
      // After a refusal the system shows no further prompt, so a second tap leads to its settings.
      if (isDenial(result) && result === previousProblem) appLifecycle.openSystemSettings();
      else showProblemToast(dependencies, result);
    }
    onStepChange(result === 'needsExplanation' ? 'explaining' : 'none');
  }

  function requestAccess(): void {
    void turnOn(requestMicrophoneAccess(recognizer, getLanguage()));
  }

  function turnOff(): void {
    pendingAccess = null;
    loop.sendEvent({ type: 'disable', problem: null });
    onStepChange('none');
  }

  /** Permissions change in the system settings, and recognition can fail in the background. */
  async function handleForeground(): Promise<void> {
    const { isEnabled, problem } = loop.getState();
    if (pendingAccess || (!isEnabled && problem === null)) return;
    const denial = await findDenial(recognizer, getLanguage());
    const hasChanged = loop.getState().isEnabled !== isEnabled || pendingAccess !== null;
    if (hasChanged) return;

    const hasFailedMidWorkout =
      (problem === 'offline' || problem === 'unavailable') &&
      workoutStore.getState().workout.phase !== 'idle';
    if (denial || isDenial(problem)) loop.sendEvent({ type: 'disable', problem: denial });
    else if (!isEnabled && hasFailedMidWorkout && recognizer.isAvailable()) requestAccess();
  }

  appLifecycle.subscribeToForeground(() => void handleForeground());
  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.language === previous.settings.language) return;
    // The new language can need another tag, and on iOS the speech permission.
    if (loop.getState().isEnabled) requestAccess();
    else if (loop.getState().problem !== 'denied') turnOff();
  });

  return {
    toggleMicrophone: () =>
      loop.getState().isEnabled || pendingAccess ? turnOff() : requestAccess(),
    confirmSpeechExplanation: () => {
      const access = recognizer.requestSpeechPermission();
      void turnOn(access.then((isGranted) => (isGranted ? 'granted' : 'speechDenied')));
    },
    dismissSpeechExplanation: turnOff,
  };
}
