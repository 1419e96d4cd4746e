import type { Word } from '../splitWords';

export interface NumberMatch {
  value: number;
  /** Index of the first word after the number. */
  nextIndex: number;
}

/** How one language spells numbers. */
export interface NumberSpelling {
  readInteger: (words: readonly Word[], index: number) => NumberMatch | null;
  decimalSeparators: readonly string[];
  /** Word sequences for a fraction, alone or after an integer. Longer sequences come first. */
  fractions: readonly { words: readonly string[]; value: number }[];
}

/** Returns the text at `index`, or '' if punctuation separates it from the word at `startIndex`. */
export function getAdjacentText(words: readonly Word[], startIndex: number, index: number): string {
  const isSeparated = index > startIndex && words[index - 1]?.isBeforePunctuation;
  return isSeparated ? '' : (words[index]?.text ?? '');
}

export function indexByPosition(texts: readonly string[]): Map<string, number> {
  return new Map(texts.map((text, index) => [text, index]));
}
