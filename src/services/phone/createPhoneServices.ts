import { Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { excludeFromBackup } from '../../../modules/workout-audio';
import type { SqlConnection } from '../../db/database';
import type { Haptics, KeepAwake, Services } from '../services';
import { createPhoneId } from './createPhoneId';
import { phoneAppLifecycle } from './phoneAppLifecycle';
import { createPhoneAudioSession } from './phoneAudioSession';
import { phoneClock } from './phoneClock';
import { phoneFileService } from './phoneFileService';
import { phonePictureStore } from './phonePictureStore';
import { createPhoneRecognizer } from './phoneRecognizer';
import { createPhoneSpeaker } from './phoneSpeaker';

const DATABASE_FILE_NAME = 'repcall.db';

const KEEP_AWAKE_TAG = 'workout';

// Both reject on Android while the app has no activity, when neither has anything to do.
const phoneHaptics: Haptics = {
  playTap: (kind) =>
    void Promise.allSettled([
      kind === 'rep' ? impactAsync(ImpactFeedbackStyle.Medium) : selectionAsync(),
    ]),
};
const phoneKeepAwake: KeepAwake = {
  setKeepAwake: (isEnabled) =>
    void Promise.allSettled([
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ]),
};

export function createPhoneServices(): Services {
  return {
    clock: phoneClock,
    speaker: createPhoneSpeaker(),
    recognizer: createPhoneRecognizer(),
    audioSession: createPhoneAudioSession(),
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    appLifecycle: phoneAppLifecycle,
    files: phoneFileService,
    pictures: phonePictureStore,
    openConnection,
    createId: createPhoneId,
    getDeviceLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  };
}

async function openConnection(): Promise<SqlConnection> {
  // The document directory holds the database and the pictures, which must stay out of iCloud.
  excludeFromBackup(Paths.document.uri);
  // After a Retry, Android would close a cached connection when it collects the first wrapper.
  return openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
}
