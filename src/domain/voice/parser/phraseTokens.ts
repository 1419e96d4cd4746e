import type { Lexicon } from './lexicon';
import { removeAffixes } from './lexicon';
import { visitPhrases } from './phraseIndex';
import type { TokenLattice } from './token';
import { MISHEARD_WORD_COST } from './token';

/** Adds a token for each phrase of the grammar, as written, without affixes or with homophones. */
export function addPhraseTokens(
  lattice: TokenLattice,
  texts: readonly string[],
  lexicon: Lexicon,
): void {
  function addTokens(spelling: readonly string[], hasHomophones: boolean): void {
    lattice.forEach((tokens, index) => {
      visitPhrases(lexicon.phraseIndex, spelling, index, (meanings, nextIndex) => {
        // One character has too many homophones to count without a neighbour.
        if (hasHomophones && nextIndex === index + 1) return;
        for (const meaning of meanings) {
          const isApproximate = meaning.isApproximate || hasHomophones;
          const cost = isApproximate ? MISHEARD_WORD_COST : 0;
          tokens.push({ kind: meaning.kind, nextIndex, cost, isApproximate });
        }
      });
    });
  }

  const isChanged = (text: string, index: number): boolean => text !== texts[index];
  const baseTexts = texts.map((text) => removeAffixes(text, lexicon));
  const correctedTexts = texts.map((text) => lexicon.correctSpellings.get(text) ?? text);
  addTokens(texts, false);
  if (baseTexts.some(isChanged)) addTokens(baseTexts, false);
  if (correctedTexts.some(isChanged)) addTokens(correctedTexts, true);
}
