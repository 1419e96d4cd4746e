import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/services';
import { createSpeechQueue } from '../services/speechQueue';
import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createVoiceStore, type VoiceStore } from './voice/voiceStore';
import { createWorkoutStore, type WorkoutStore } from './workout/workoutStore';

/** The state of one run of the app, with the services and the database behind it. */
export interface AppStores {
  services: Services;
  database: Database;
  i18n: I18n;
  /** Caches database reads for the screens. */
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  catalogStore: CatalogStore;
  toastStore: ToastStore;
  workoutStore: WorkoutStore;
  voiceStore: VoiceStore;
}

/** Rejects when the database cannot be opened or read. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const database = await openDatabase(await services.openConnection());
  const settingsStore = await createSettingsStore({ database, services });
  const catalogStore = await createCatalogStore({ database, services });
  const toastStore = createToastStore(services.clock);
  const queryClient = createQueryClient();

  const i18n = createI18n(settingsStore.getState().settings.language);
  settingsStore.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });

  const speechQueue = createSpeechQueue({
    ...services,
    getLanguage: () => settingsStore.getState().settings.language,
  });

  const baseStores = {
    services,
    database,
    i18n,
    queryClient,
    settingsStore,
    catalogStore,
    toastStore,
  };
  const workoutStore = await createWorkoutStore({ ...baseStores, speechQueue });
  const voiceStore = createVoiceStore({ ...baseStores, speechQueue, workoutStore });
  // A kill during an exercise form or an import leaves pictures that no exercise uses.
  void catalogStore.getState().deleteUnusedPictures();
  return { ...baseStores, workoutStore, voiceStore };
}

function createQueryClient(): QueryClient {
  // Every query reads the local database, so only a write makes a result stale. No cache timer
  // is needed either: there is one small entry per visited screen.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
    },
  });
}
