import type { SetCategoryOptions } from 'expo-speech-recognition';

/**
 * The audio session and every recogniser start set this same category, so that a start changes no
 * route. The library's default mode, 'measurement', lowers speech and stops the user's music.
 */
export function getIosRecordingCategory(usesPhoneMicrophone: boolean): SetCategoryOptions {
  return {
    category: 'playAndRecord',
    mode: 'default',
    // A2DP is output only, in full quality. 'allowBluetooth' takes precedence on a headset.
    categoryOptions: [
      ...(usesPhoneMicrophone ? [] : (['allowBluetooth'] as const)),
      'allowBluetoothA2DP',
      'defaultToSpeaker',
      'mixWithOthers',
    ],
  };
}
