import type { SetCategoryOptions } from 'expo-speech-recognition';

/**
 * The audio session and every recogniser start set this same category, so that a start changes no
 * route. The library's default mode, 'measurement', lowers speech and stops the user's music.
 */
export function getIosRecordingCategory(usesPhoneMicrophone: boolean): SetCategoryOptions {
  // A2DP is output only: the earbuds keep playing in full quality while the phone records.
  const bluetoothOption = usesPhoneMicrophone ? 'allowBluetoothA2DP' : 'allowBluetooth';
  return {
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: [bluetoothOption, 'defaultToSpeaker', 'mixWithOthers'],
  };
}
