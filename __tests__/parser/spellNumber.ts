import type { Language } from '../../src/domain/language';

const ENGLISH_UNITS =
  ' one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ENGLISH_TENS = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const INDONESIAN_DIGITS = ' satu dua tiga empat lima enam tujuh delapan sembilan'.split(' ');
const CHINESE_DIGITS = ['', ...'一二三四五六七八九'];

function spellEnglish(hundreds: number, tens: number, units: number): string {
  const rest =
    tens < 2 ? ENGLISH_UNITS[tens * 10 + units] : `${ENGLISH_TENS[tens]} ${ENGLISH_UNITS[units]}`;
  return hundreds ? `${ENGLISH_UNITS[hundreds]} hundred ${rest && `and ${rest}`}` : rest;
}

function spellIndonesian(hundreds: number, tens: number, units: number): string {
  const spellTerm = (digit: number, scale: string) =>
    digit === 0 ? '' : `${digit === 1 ? 'se' : `${INDONESIAN_DIGITS[digit]} `}${scale}`;
  const rest =
    tens === 1 && units > 0
      ? spellTerm(units, 'belas')
      : `${spellTerm(tens, 'puluh')} ${INDONESIAN_DIGITS[units]}`;
  return `${spellTerm(hundreds, 'ratus')} ${rest}`;
}

function spellChinese(hundreds: number, tens: number, units: number): string {
  const hundredsText = hundreds ? `${CHINESE_DIGITS[hundreds]}百` : '';
  const zeroText = hundreds && !tens && units ? '零' : '';
  const tensText = tens ? `${tens === 1 && !hundreds ? '' : CHINESE_DIGITS[tens]}十` : '';
  return hundredsText + zeroText + tensText + CHINESE_DIGITS[units];
}

const SPELLERS = { en: spellEnglish, id: spellIndonesian, zh: spellChinese };

/** Spells an integer from 1 to 999. */
export function spellNumber(value: number, language: Language): string {
  return SPELLERS[language](
    Math.floor(value / 100),
    Math.floor(value / 10) % 10,
    value % 10,
  ).trim();
}
