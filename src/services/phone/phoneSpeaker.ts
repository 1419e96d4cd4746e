import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { LANGUAGE_TAGS, type Localized } from '../../domain/language';
import type { Speaker } from '../speaker';

// Android reports Indonesian as "in" before version 15. Hong Kong voices speak Cantonese.
const VOICE_TAG_PATTERNS: Localized<RegExp> = {
  en: /^en\b/,
  id: /^(id|in)\b/,
  zh: /^(zh|cmn)\b(?!-HK)/,
};

export function createPhoneSpeaker(): Speaker {
  let hasListedVoices = false;

  return {
    async hasVoice(language) {
      try {
        const voices = await Speech.getAvailableVoicesAsync();
        hasListedVoices = true;
        return voices.some((voice) => VOICE_TAG_PATTERNS[language].test(voice.language));
      } catch {
        // Some Android engines speak but cannot list their voices. An engine that could list them
        // earlier was shut down with a destroyed activity, and stays silent until the next launch.
        return !hasListedVoices;
      }
    },

    speak: (text, language) =>
      new Promise((resolve) => {
        // `speak` always queues. Both calls run in order on Expo's serial native queue.
        void Speech.stop();
        Speech.speak(text, {
          // Android passes the whole tag to `Locale(language)`, where "en-US" is no language.
          language: Platform.OS === 'android' ? language : LANGUAGE_TAGS[language],
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: () => resolve(),
        });
      }),

    stop: () => void Speech.stop(),
  };
}
