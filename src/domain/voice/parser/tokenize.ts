import type { Vocabulary } from './createVocabulary';
import { addNameTokens } from './exerciseTokens';
import { readNumber } from './numbers/readNumber';
import { addPhraseTokens } from './phraseTokens';
import { addQuantityTokens } from './quantityTokens';
import type { Word } from './splitWords';
import { stemWords } from './stemWords';
import type { Token, TokenLattice } from './token';

/** Keeps "do you have" from being read as three fillers, and "good morning" as an exercise. */
function preferUnrelatedPhrase(tokens: Token[]): Token[] {
  const phraseEndIndex = tokens.findLast(({ kind }) => kind === 'unrelated')?.nextIndex;
  if (phraseEndIndex === undefined) return tokens;
  return tokens
    .filter(({ kind, nextIndex }) =>
      kind === 'filler' ? nextIndex > phraseEndIndex : nextIndex >= phraseEndIndex,
    )
    .map((token) =>
      token.kind === 'exerciseName' && token.nextIndex === phraseEndIndex
        ? { ...token, kind: 'uncertainName' }
        : token,
    );
}

/** Lists every meaning of every run of words. Each word starts at least one token. */
export function tokenize(
  words: readonly Word[],
  vocabulary: Vocabulary,
): { lattice: TokenLattice; stems: string[] } {
  const { lexicon } = vocabulary;
  const texts = words.map(({ text }) => text);
  const numbers = words.map((_, index) => readNumber(words, index, lexicon.grammar.numbers));
  const stems = stemWords(words, numbers, lexicon);

  const lattice = numbers.map((number): Token[] =>
    number ? [{ kind: 'number', nextIndex: number.nextIndex, cost: 0, value: number.value }] : [],
  );
  addPhraseTokens(lattice, texts, lexicon);
  addQuantityTokens(lattice, words, lexicon.numberHomophones);
  addNameTokens(lattice, texts, stems, vocabulary);
  lattice.forEach((tokens, index) => {
    if (tokens.length === 0) tokens.push({ kind: 'unknown', nextIndex: index + 1, cost: 0 });
  });
  return { lattice: lattice.map(preferUnrelatedPhrase), stems };
}
