import type { Vocabulary } from './createVocabulary';
import { addNameTokens } from './exerciseTokens';
import { removeAffixes } from './lexicon';
import { readNumber } from './numbers/readNumber';
import { visitPhrases } from './phraseIndex';
import { addQuantityTokens } from './quantityTokens';
import type { Word } from './splitWords';
import { stemWords } from './stemWords';
import type { Token, TokenLattice } from './token';

/** Lists every meaning of every run of words. Each word starts at least one token. */
export function tokenize(
  words: readonly Word[],
  vocabulary: Vocabulary,
): { lattice: TokenLattice; stems: string[] } {
  const { lexicon } = vocabulary;
  const texts = words.map(({ text }) => text);
  const baseTexts = texts.map((text) => removeAffixes(text, lexicon));
  const numbers = words.map((_, index) => readNumber(words, index, lexicon.grammar.numbers));
  const stems = stemWords(words, numbers, lexicon);

  const lattice = numbers.map((number, index) => {
    const tokens: Token[] = [];
    if (number) {
      tokens.push({ kind: 'number', nextIndex: number.nextIndex, cost: 0, value: number.value });
    }
    visitPhrases(lexicon.phraseIndex, baseTexts, index, (kinds, nextIndex) => {
      for (const kind of kinds) tokens.push({ kind, nextIndex, cost: 0 });
    });
    return tokens;
  });
  addQuantityTokens(lattice, words, lexicon.numberHomophones);
  addNameTokens(lattice, texts, stems, vocabulary);
  lattice.forEach((tokens, index) => {
    if (tokens.length === 0) tokens.push({ kind: 'unknown', nextIndex: index + 1, cost: 0 });
  });
  return { lattice, stems };
}
