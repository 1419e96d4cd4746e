import type { i18n as I18n } from 'i18next';
import type { Services } from '../../services/services';
import type { SpeechQueue } from '../../services/speechQueue';
import type { CatalogStore } from '../catalogStore';
import type { SettingsStore } from '../settingsStore';
import type { ToastStore } from '../toastStore';
import type { WorkoutStore } from '../workout/workoutStore';

export interface VoiceDependencies {
  services: Pick<Services, 'clock' | 'recognizer' | 'audioSession' | 'appLifecycle'>;
  speechQueue: SpeechQueue;
  i18n: I18n;
  settingsStore: SettingsStore;
  catalogStore: CatalogStore;
  workoutStore: WorkoutStore;
  toastStore: ToastStore;
}
