import type { Language } from '../../language';
import { getLexicon } from './lexicon';
import { readClockTime, readNumber } from './numbers/readNumber';
import { visitPhrases } from './phraseIndex';
import { isHanText, splitWords } from './splitWords';

export interface NumberSpan {
  value: number;
  /** Offsets in the transcript. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

/**
 * Lists the numbers of a transcript in order. "1:30" is one number, 90. A numeral inside a fixed
 * phrase, such as 一 in 下一组, is not a number.
 */
export function findNumbers(transcript: string, language: Language): NumberSpan[] {
  const { grammar, phraseIndex } = getLexicon(language);
  const words = splitWords(transcript);
  const texts = words.map(({ text }) => text);
  const spans: NumberSpan[] = [];
  let index = 0;
  while (index < words.length) {
    let phraseEndIndex = index + 1;
    visitPhrases(phraseIndex, texts, index, (_, nextIndex) => {
      phraseEndIndex = nextIndex;
    });
    const number = readClockTime(words, index) ?? readNumber(words, index, grammar.numbers);
    if (number && (number.nextIndex >= phraseEndIndex || !isHanText(texts[index]))) {
      const { endIndex } = words[number.nextIndex - 1];
      spans.push({ value: number.value, startIndex: words[index].startIndex, endIndex });
    }
    index = Math.max(phraseEndIndex, number?.nextIndex ?? 0);
  }
  return spans;
}
