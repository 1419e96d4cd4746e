import type { Lexicon } from './lexicon';
import type { NumberMatch } from './numbers/numberSpelling';
import type { Word } from './splitWords';

/** English plurals, and the Indonesian "-nya", which also attaches to English names. */
function removeInflection(text: string): string {
  if (text.length < 3 || !(text.endsWith('s') || text.endsWith('nya'))) return text;
  return text
    .replace(/(...)nya$/, '$1')
    .replace(/(?:ies|yes)$/, 'y')
    .replace(/(ch|sh|ss|x)es$|([^s])s$/, '$1$2');
}

/**
 * Returns one stem per word, so that different spellings of an exercise name compare equal.
 * A number becomes its digits, followed by an empty stem for each further word of it.
 * `numbers` holds the number that starts at each word index.
 */
export function stemWords(
  words: readonly Word[],
  numbers: readonly (NumberMatch | null)[],
  lexicon: Lexicon,
): string[] {
  let numberEndIndex = 0;
  return words.map(({ text }, index) => {
    if (index < numberEndIndex) return '';
    const number = numbers[index];
    if (number) {
      numberEndIndex = number.nextIndex;
      return String(number.value);
    }
    const stem = removeInflection(text);
    return lexicon.correctSpellings.get(text) ?? lexicon.correctSpellings.get(stem) ?? stem;
  });
}
