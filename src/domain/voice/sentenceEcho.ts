import type { Language } from '../language';
import { findNumbers } from './parser/findNumbers';
import { splitWords } from './parser/splitWords';

/** True when `transcript` repeats `sentence`, or the end of it, in any spelling of its numbers. */
export function isSentenceEcho(transcript: string, sentence: string, language: Language): boolean {
  return normalizeSpeech(sentence, language).endsWith(normalizeSpeech(transcript, language));
}

/** Returns the words, each preceded by a space, with every number in digits. */
function normalizeSpeech(text: string, language: Language): string {
  const textWithDigits = findNumbers(text, language).reduceRight(
    (result, { value, startIndex, endIndex }) =>
      `${result.slice(0, startIndex)} ${value} ${result.slice(endIndex)}`,
    text,
  );
  return splitWords(textWithDigits)
    .map((word) => ` ${word.text}`)
    .join('');
}
