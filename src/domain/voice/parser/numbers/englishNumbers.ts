import type { Word } from '../splitWords';
import type { NumberMatch, NumberSpelling } from './numberSpelling';
import { getAdjacentText, indexByPosition } from './numberSpelling';

const UNITS = indexByPosition(
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/),
);
const TENS = new Map(
  Object.entries({
    twenty: 20,
    thirty: 30,
    forty: 40,
    fourty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }),
);
const SCALES = new Map(Object.entries({ dozen: 12, hundred: 100, thousand: 1000 }));

function readBelowHundred(words: readonly Word[], index: number): NumberMatch | null {
  const text = getAdjacentText(words, index, index);
  const tens = TENS.get(text);
  if (tens === undefined) {
    const value = UNITS.get(text);
    return value === undefined ? null : { value, nextIndex: index + 1 };
  }
  const units = UNITS.get(getAdjacentText(words, index, index + 1)) ?? 0;
  return units >= 1 && units <= 9
    ? { value: tens + units, nextIndex: index + 2 }
    : { value: tens, nextIndex: index + 1 };
}

function readInteger(words: readonly Word[], index: number): NumberMatch | null {
  if (words[index]?.text === 'couple') {
    return { value: 2, nextIndex: words[index + 1]?.text === 'of' ? index + 2 : index + 1 };
  }
  const multiplier = readBelowHundred(words, index);
  const scaleIndex = multiplier?.nextIndex ?? index;
  const scale = SCALES.get(getAdjacentText(words, index, scaleIndex));
  if (scale === undefined) return multiplier;

  const value = (multiplier?.value ?? 1) * scale;
  const nextText = getAdjacentText(words, index, scaleIndex + 1);
  const remainder = nextText && readInteger(words, scaleIndex + (nextText === 'and' ? 2 : 1));
  return remainder && scale >= 100 && remainder.value < scale
    ? { value: value + remainder.value, nextIndex: remainder.nextIndex }
    : { value, nextIndex: scaleIndex + 1 };
}

export const ENGLISH_NUMBERS: NumberSpelling = {
  readInteger,
  decimalSeparators: ['point', 'dot'],
  fractions: [
    { words: ['and', 'a', 'half'], value: 0.5 },
    { words: ['and', 'one', 'half'], value: 0.5 },
    { words: ['and', 'a', 'quarter'], value: 0.25 },
    { words: ['and', 'half'], value: 0.5 },
    { words: ['and', '1/2'], value: 0.5 },
    { words: ['half'], value: 0.5 },
    { words: ['1/2'], value: 0.5 },
    { words: ['quarter'], value: 0.25 },
  ],
};
