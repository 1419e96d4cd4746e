import type { Word } from '../splitWords';
import type { NumberMatch, NumberSpelling } from './numberSpelling';
import { getAdjacentText, indexByPosition } from './numberSpelling';

const DIGITS = new Map([
  ...indexByPosition([...'零一二三四五六七八九']),
  ...Object.entries({ 〇: 0, 两: 2, 俩: 2, 仨: 3 }),
]);
const SCALES = new Map(Object.entries({ 十: 10, 百: 100, 千: 1000, 万: 10000 }));

function readInteger(words: readonly Word[], index: number): NumberMatch | null {
  let value = 0;
  let nextIndex = index;
  let previousScale = Infinity;
  for (;;) {
    const hasZero = nextIndex > index && DIGITS.get(getAdjacentText(words, index, nextIndex)) === 0;
    const digitIndex = hasZero ? nextIndex + 1 : nextIndex;
    const digit = DIGITS.get(getAdjacentText(words, index, digitIndex));
    const scaleIndex = digit === undefined ? digitIndex : digitIndex + 1;
    const scale = SCALES.get(getAdjacentText(words, index, scaleIndex));

    if (scale !== undefined && scale < previousScale) {
      value += (digit ?? 1) * scale;
      previousScale = scale;
      nextIndex = scaleIndex + 1;
    } else if (digit !== undefined && (scale === undefined || value === 10)) {
      // Counted reps run together: 十一十二 is 11, 12, while 二十二十一 is 20, 21.
      // A final digit without 零 takes the next lower scale: 一百二 is 120, 一百零二 is 102.
      const impliedScale = hasZero || nextIndex === index ? 1 : previousScale / 10;
      return { value: value + digit * impliedScale, nextIndex: scaleIndex };
    } else {
      return nextIndex === index ? null : { value, nextIndex };
    }
  }
}

export const CHINESE_NUMBERS: NumberSpelling = {
  readInteger,
  decimalSeparators: ['点'],
  fractions: [
    { words: ['个', '半'], value: 0.5 },
    { words: ['半'], value: 0.5 },
  ],
};
