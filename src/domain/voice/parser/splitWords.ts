import { SIMPLIFIED_CHARACTERS } from './grammars/traditionalCharacters';

/** A word, a digit group such as "2.5" or "1:30", or one Han character. */
export interface Word {
  /** Lower case, half-width and Simplified, without apostrophes. */
  text: string;
  /** Offsets in the original text. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  isBeforePunctuation: boolean;
}

/** No command is this long. The limit bounds the work on a recogniser that never ends a result. */
export const MAX_TRANSCRIPT_LENGTH = 1000;

const HAN = '\\u3007\\u3400-\\u9fff';
const DIGIT = '[0-9０-９]';
// Explicit ranges, because Unicode property escapes are reported to crash Hermes on some devices.
const LETTER_RANGES = [
  'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af', // Latin
  '\\u0300-\\u1fff', // Combining marks, Greek, Cyrillic, Hebrew, Arabic, Indic, Thai, Vietnamese
  '\\u3041-\\u31ff\\uac00-\\ud7af', // Kana, Bopomofo, Hangul
  '\\uf900-\\ufdff\\u{20000}-\\u{323af}', // Compatibility forms, rare Han characters
  '\\uff21-\\uff3a\\uff41-\\uff5a\\uff66-\\uffdc', // Full-width Latin, half-width kana and Hangul
];
const LETTER = `[${LETTER_RANGES.join('')}]`;
// The full-width comma only separates clauses; the ASCII comma is also a decimal separator.
const WORD_PATTERN = new RegExp(
  `[${HAN}×½]|(?<=\\s)\\.${DIGIT}+|${DIGIT}+(?:[.,:/．：]${DIGIT}+)?|${LETTER}+(?:['’‘]${LETTER}+)*|([,.;!?，。；！？、…])`,
  'gu',
);
const NORMALIZED_PATTERN = /^[a-z0-9\u3400-\u9fff]+$/;

function normalizeWord(text: string): string {
  const normalizedText = NORMALIZED_PATTERN.test(text)
    ? text
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/['’‘\u0300-\u036f]/g, '')
        .replace('⁄', '/');
  return SIMPLIFIED_CHARACTERS.get(normalizedText) ?? normalizedText;
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    if (match[1] === undefined) {
      words.push({
        text: normalizeWord(match[0]),
        startIndex: match.index,
        endIndex: WORD_PATTERN.lastIndex,
        isBeforePunctuation: false,
      });
    } else if (words.length > 0) {
      words[words.length - 1].isBeforePunctuation = true;
    }
  }
  return words;
}

export function isHanText(text: string): boolean {
  return text >= '\u3400' && text < '\ua000';
}
