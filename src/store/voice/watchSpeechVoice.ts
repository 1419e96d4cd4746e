import { isRunning } from '../../domain/workout/workoutState';
import type { VoiceDependencies } from './voiceDependencies';

/** Warms up the speech engine, and reports whether the language has a voice whenever it can change. */
export function watchSpeechVoice(
  { services, speechQueue, i18n, settingsStore, workoutStore, toastStore }: VoiceDependencies,
  onChange: (isVoiceMissing: boolean) => void,
): void {
  let isHintPending = false;

  async function checkVoice(): Promise<void> {
    const { language } = settingsStore.getState().settings;
    const isVoiceMissing = !(await speechQueue.prepareVoice());
    if (language !== settingsStore.getState().settings.language) return;
    isHintPending = isVoiceMissing;
    onChange(isVoiceMissing);
  }

  services.appLifecycle.subscribeToForeground(() => void checkVoice());
  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.language !== previous.settings.language) void checkVoice();
  });
  // The explanation comes when the first beeps are about to sound.
  workoutStore.subscribe(({ workout }) => {
    if (!isHintPending || !isRunning(workout)) return;
    isHintPending = false;
    toastStore.getState().showToast({ message: i18n.t('voice.notices.noVoice'), tone: 'info' });
  });
  void checkVoice();
}
