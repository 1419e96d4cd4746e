import type { Word } from '../splitWords';
import type { NumberMatch, NumberSpelling } from './numberSpelling';
import { getAdjacentText, indexByPosition } from './numberSpelling';

const DIGITS = new Map([
  ...indexByPosition('nol satu dua tiga empat lima enam tujuh delapan sembilan'.split(' ')),
  ...Object.entries({ se: 1, ampat: 4, nam: 6, tuju: 7, lapan: 8 }),
]);
const TEEN_SCALE = 0;
const SCALES = new Map(
  Object.entries({
    belas: TEEN_SCALE,
    blas: TEEN_SCALE,
    puluh: 10,
    pulu: 10,
    lusin: 12,
    ratus: 100,
    ribu: 1000,
  }),
);
// Recognisers join or split the parts freely: "tiga puluh", "tigapuluh", "duapuluhlima".
const MORPHEME = [...DIGITS.keys(), ...SCALES.keys()].sort((a, b) => b.length - a.length).join('|');
const MORPHEME_PATTERN = new RegExp(MORPHEME, 'g');
const NUMBER_WORD_PATTERN = new RegExp(`^(?!se$)(?:${MORPHEME})+(?:an)?$`);

interface Morpheme {
  text: string;
  wordIndex: number;
}

function collectMorphemes(words: readonly Word[], index: number): Morpheme[] {
  const morphemes: Morpheme[] = [];
  for (let wordIndex = index; ; wordIndex++) {
    const wordText = getAdjacentText(words, index, wordIndex);
    if (!NUMBER_WORD_PATTERN.test(wordText)) return morphemes;
    for (const text of wordText.match(MORPHEME_PATTERN) ?? []) morphemes.push({ text, wordIndex });
  }
}

function readInteger(words: readonly Word[], index: number): NumberMatch | null {
  const morphemes = collectMorphemes(words, index);
  let match: NumberMatch | null = null;
  let value = 0;
  // Each term must be smaller than the scale of the term before it.
  let limit = Infinity;
  for (let position = 0; position < morphemes.length; position++) {
    const digit = DIGITS.get(morphemes[position].text);
    if (digit === undefined) break;
    const scale = SCALES.get(morphemes[position + 1]?.text);
    const term = scale === TEEN_SCALE ? 10 + digit : digit * (scale ?? 1);
    if (term >= limit) break;
    if (scale !== undefined) position++;
    value += term;
    limit = scale ?? 0;
    match = { value, nextIndex: morphemes[position].wordIndex + 1 };
  }
  return match;
}

export const INDONESIAN_NUMBERS: NumberSpelling = {
  readInteger,
  decimalSeparators: ['koma', 'titik'],
  fractions: [
    { words: ['setengah'], value: 0.5 },
    { words: ['stengah'], value: 0.5 },
    { words: ['separuh'], value: 0.5 },
    { words: ['1/2'], value: 0.5 },
    { words: ['seperempat'], value: 0.25 },
  ],
};
