import type { Language } from '../../domain/language';
import type { RecognitionProblem } from '../../domain/voice/recognitionState';
import type { Recognizer } from '../../services/recognizer';

/** 'needsExplanation' means that iOS would show its speech recognition prompt next. */
export type AccessResult = 'granted' | 'needsExplanation' | RecognitionProblem;

/** Shows the microphone prompt if it is unanswered. */
export async function requestMicrophoneAccess(
  recognizer: Recognizer,
  language: Language,
): Promise<AccessResult> {
  if (!recognizer.isAvailable()) return 'unavailable';
  if (!(await recognizer.requestMicrophonePermission())) return 'denied';
  const speechPermission = await recognizer.getSpeechPermission(language);
  if (speechPermission === 'undetermined') return 'needsExplanation';
  return speechPermission === 'granted' ? 'granted' : 'speechDenied';
}

/** Returns the permission that is refused, without showing any prompt. */
export async function findDenial(
  recognizer: Recognizer,
  language: Language,
): Promise<'denied' | 'speechDenied' | null> {
  if (!(await recognizer.hasMicrophonePermission())) return 'denied';
  return (await recognizer.getSpeechPermission(language)) === 'denied' ? 'speechDenied' : null;
}
