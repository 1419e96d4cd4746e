import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { WorkoutAudio } from '../../../modules/workout-audio';
import { LANGUAGE_TAGS } from '../../domain/language';
import type { Recognizer } from '../recognizer';
import { getIosRecordingCategory } from './iosRecordingCategory';

const MAX_ALTERNATIVE_COUNT = 3;
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** Some versions of Google's service know Mandarin only by this tag. */
const ANDROID_MANDARIN_TAG = 'cmn-Hans-CN';

export function createPhoneRecognizer(): Recognizer {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) deleteTemporaryRecordings();

  // On-device recognition needs no speech permission on iOS. The library's own support check tests
  // the device locale, and it silently uses Apple's servers for a language without a model.
  const isOnDevice = (languageTag: string): boolean =>
    !isAndroid && WorkoutAudio.isOnDeviceRecognitionSupported(languageTag);

  return {
    // On iOS the library's check also tests the device locale; `start` reports the real error.
    isAvailable: () => !isAndroid || Recognition.isRecognitionAvailable(),

    getLanguageTags: (language) =>
      isAndroid && language === 'zh'
        ? [LANGUAGE_TAGS.zh, ANDROID_MANDARIN_TAG]
        : [LANGUAGE_TAGS[language]],

    hasMicrophonePermission: async () =>
      (await Recognition.getMicrophonePermissionsAsync()).granted,

    requestMicrophonePermission: async () =>
      (await Recognition.requestMicrophonePermissionsAsync()).granted,

    async getSpeechPermission(language) {
      if (isAndroid || isOnDevice(LANGUAGE_TAGS[language])) return 'granted';
      return (await Recognition.getSpeechRecognizerPermissionsAsync()).status;
    },

    requestSpeechPermission: async () =>
      (await Recognition.requestSpeechRecognizerPermissionsAsync()).granted,

    start: ({ languageTag, contextualStrings, usesPhoneMicrophone }) =>
      Recognition.start({
        lang: languageTag,
        continuous: true,
        interimResults: true,
        maxAlternatives: MAX_ALTERNATIVE_COUNT,
        contextualStrings: contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
        requiresOnDeviceRecognition: isOnDevice(languageTag),
        iosCategory: getIosRecordingCategory(usesPhoneMicrophone),
      }),

    abort: () => Recognition.abort(),

    // 'nomatch' is left out: it reports sound without words, which the app treats as silence.
    subscribe(listener) {
      const subscriptions = [
        Recognition.addListener('start', () => listener({ type: 'start' })),
        Recognition.addListener('result', ({ results, isFinal }) => {
          const transcripts = results.map((result) => result.transcript);
          listener({ type: 'result', transcripts, isFinal });
        }),
        Recognition.addListener('error', ({ error }) => listener({ type: 'error', code: error })),
        Recognition.addListener('end', () => listener({ type: 'end' })),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

/** From Android 13, every continuous session leaves an empty file in the cache. */
function deleteTemporaryRecordings(): void {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File && /^temp_.+\.pcm$/.test(entry.name)) entry.delete();
  }
}
