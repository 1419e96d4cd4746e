import type { Word } from '../splitWords';
import type { NumberMatch, NumberSpelling } from './numberSpelling';
import { getAdjacentText } from './numberSpelling';

const DIGITS_PATTERN = /^(\d+|(?=\.))(?:([.,/])(\d+))?$/;
const THOUSANDS_GROUP_LENGTH = 3;

function readDigits(words: readonly Word[], index: number): NumberMatch | null {
  const match = DIGITS_PATTERN.exec(words[index]?.text ?? '');
  if (!match) return null;
  const [, leadingDigits, separator, trailingDigits = ''] = match;
  const nextIndex = index + 1;
  if (separator === '/') {
    const isFraction = Number(leadingDigits) < Number(trailingDigits);
    return isFraction ? { value: Number(leadingDigits) / Number(trailingDigits), nextIndex } : null;
  }
  const decimalPoint = trailingDigits.length === THOUSANDS_GROUP_LENGTH ? '' : '.';
  const value = Number(leadingDigits + decimalPoint + trailingDigits);
  return Number.isFinite(value) ? { value, nextIndex } : null;
}

function readFraction(
  words: readonly Word[],
  startIndex: number,
  index: number,
  spelling: NumberSpelling,
): NumberMatch | null {
  const firstText = words[index]?.text;
  const fraction = spelling.fractions.find(
    (candidate) =>
      candidate.words[0] === firstText &&
      candidate.words.every(
        (text, offset) => getAdjacentText(words, startIndex, index + offset) === text,
      ),
  );
  return fraction ? { value: fraction.value, nextIndex: index + fraction.words.length } : null;
}

/** Reads the part after a decimal separator: "five", "twenty five" or "two five". */
function readDecimals(
  words: readonly Word[],
  index: number,
  spelling: NumberSpelling,
): NumberMatch | null {
  if (words[index - 1].isBeforePunctuation) return null;
  const first = readDigits(words, index) ?? spelling.readInteger(words, index);
  if (!first || !Number.isInteger(first.value) || first.value >= 100) return null;
  // Only quarters have a second digit. Any other number that follows is a separate one.
  const second = [2, 7].includes(first.value) && spelling.readInteger(words, first.nextIndex);
  return second && second.value === 5
    ? { value: Number(`0.${first.value}5`), nextIndex: second.nextIndex }
    : { value: Number(`0.${first.value}`), nextIndex: first.nextIndex };
}

/** Reads the longest number that starts at `index`, in digits, words or both. */
export function readNumber(
  words: readonly Word[],
  index: number,
  spelling: NumberSpelling,
): NumberMatch | null {
  const integer = readDigits(words, index) ?? spelling.readInteger(words, index);
  if (!integer) {
    return spelling.decimalSeparators.includes(words[index].text)
      ? readDecimals(words, index + 1, spelling)
      : readFraction(words, index, index, spelling);
  }

  const nextText = getAdjacentText(words, index, integer.nextIndex);
  const fraction = spelling.decimalSeparators.includes(nextText)
    ? readDecimals(words, integer.nextIndex + 1, spelling)
    : readFraction(words, index, integer.nextIndex, spelling);
  return fraction
    ? { value: integer.value + fraction.value, nextIndex: fraction.nextIndex }
    : integer;
}

/** Reads "m:ss" as seconds. */
export function readClockTime(words: readonly Word[], index: number): NumberMatch | null {
  const match = /^(\d{1,3}):([0-5]\d)$/.exec(words[index].text);
  return match && { value: Number(match[1]) * 60 + Number(match[2]), nextIndex: index + 1 };
}
