const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
/** White space, then the ASCII, general and CJK punctuation ranges. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3000-\u303f]+/;

/**
 * Returns lower-case words without accents, punctuation or full-width forms. Each Chinese
 * character is a word.
 */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(HAN_CHARACTER, ' $& ')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}
