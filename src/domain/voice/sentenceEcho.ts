import type { Vocabulary } from './parser/createVocabulary';
import { readNumber } from './parser/numbers/readNumber';
import { splitWords } from './parser/splitWords';

/** True when `transcript` repeats `sentence`, or the end of it, in any spelling of its numbers. */
export function isSentenceEcho(
  transcript: string,
  sentence: string,
  vocabulary: Vocabulary,
): boolean {
  return normalizeSpeech(sentence, vocabulary).endsWith(normalizeSpeech(transcript, vocabulary));
}

/** Returns the words, each preceded by a space, with every number in digits. */
function normalizeSpeech(text: string, { lexicon }: Vocabulary): string {
  const words = splitWords(text);
  let normalizedText = '';
  let index = 0;
  while (index < words.length) {
    const number = readNumber(words, index, lexicon.grammar.numbers);
    normalizedText += ` ${number?.value ?? words[index].text}`;
    index = number?.nextIndex ?? index + 1;
  }
  return normalizedText;
}
