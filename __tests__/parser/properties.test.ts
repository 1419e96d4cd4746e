import fc from 'fast-check';
import { BUNDLED_VOCABULARIES, readFixtureRows } from '../../scripts/voice/evaluation';
import { LANGUAGES } from '../../src/domain/language';
import { containsCommandKeyword } from '../../src/domain/voice/parser/containsCommandKeyword';
import { findNumbers } from '../../src/domain/voice/parser/findNumbers';
import { parseCommands } from '../../src/domain/voice/parser/parseCommands';
import { splitWords } from '../../src/domain/voice/parser/splitWords';
import { describeCommands } from './describeCommands';
import { spellNumber } from './spellNumber';

const OPTIONS = { seed: 2, numRuns: 1000 };
const FIXTURE_ROWS = readFixtureRows();
const FIXTURE_WORDS = FIXTURE_ROWS.flatMap((row) =>
  splitWords(row.transcript).map(({ text }) => text),
);

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const rowArbitrary = fc.nat(FIXTURE_ROWS.length - 1).map((index) => FIXTURE_ROWS[index]);
const wordArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.nat(FIXTURE_WORDS.length - 1).map((index) => FIXTURE_WORDS[index]) },
  fc.constantFrom(
    ',',
    '1/0',
    '0:00',
    '9'.repeat(400),
    'constructor',
    '__proto__',
    '\u0301',
    'point',
    '点',
  ),
);
const transcriptArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(wordArbitrary, { maxLength: 8 }).map((words) => words.join(' ')),
);

it('never throws, and gives only finite values and known exercises', () => {
  fc.assert(
    fc.property(languageArbitrary, transcriptArbitrary, (language, transcript) => {
      const vocabulary = BUNDLED_VOCABULARIES[language];
      containsCommandKeyword(transcript, vocabulary);
      return parseCommands(transcript, vocabulary).commands.every(
        (command) =>
          (!('value' in command) || (Number.isFinite(command.value) && command.value >= 0)) &&
          (!('exerciseId' in command) || vocabulary.namesById.has(command.exerciseId)),
      );
    }),
    { ...OPTIONS, numRuns: 5000 },
  );
});

it('finds number spans in order and inside the transcript', () => {
  fc.assert(
    fc.property(languageArbitrary, transcriptArbitrary, (language, transcript) => {
      const indexes = findNumbers(transcript, language).flatMap((span) => [
        span.startIndex,
        span.endIndex,
      ]);
      const bounds = [0, ...indexes, transcript.length];
      expect(bounds).toEqual([...bounds].sort((a, b) => a - b));
    }),
    OPTIONS,
  );
});

it.each([
  ['en', 'count'],
  ['id', 'hitung'],
  ['zh', '数'],
] as const)('reads every count from 1 to 999 in %s words', (language, keyword) => {
  for (let count = 1; count <= 999; count++) {
    const transcript = `${keyword} ${spellNumber(count, language)}`;
    expect(describeCommands(language, transcript)).toBe(`changeRepCount ${count}`);
  }
});

it('reads minutes and seconds in words', () => {
  const words = {
    en: ['rest', 'minutes', 'seconds'],
    id: ['istirahat', 'menit', 'detik'],
    zh: ['休息', '分', '秒'],
  };
  fc.assert(
    fc.property(
      languageArbitrary,
      fc.integer({ min: 1, max: 14 }),
      fc.integer({ min: 1, max: 59 }),
      (language, minutes, seconds) => {
        const [rest, minute, second] = words[language];
        const transcript = [
          rest,
          spellNumber(minutes, language),
          minute,
          spellNumber(seconds, language),
          second,
        ].join(' ');
        expect(describeCommands(language, transcript)).toBe(
          `changeRestDuration ${minutes * 60 + seconds}`,
        );
      },
    ),
    OPTIONS,
  );
});

it('gives nothing for a run of bare numbers', () => {
  fc.assert(
    fc.property(
      languageArbitrary,
      fc.array(fc.integer({ min: 1, max: 999 }), { maxLength: 5 }),
      (language, numbers) => {
        const transcript = numbers.map((number) => spellNumber(number, language)).join(' ');
        expect(describeCommands(language, transcript)).toBe('');
      },
    ),
    OPTIONS,
  );
});

it('ignores case, width, whitespace and surrounding punctuation', () => {
  const toFullWidth = (text: string) =>
    text.replace(/[A-Za-z0-9]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    );
  const transformArbitrary = fc.constantFrom(
    (text: string) => text.toUpperCase(),
    (text: string) => text.toLowerCase(),
    toFullWidth,
  );
  const spaceArbitrary = fc.constantFrom(' ', '  ', '\t', '\n', '\u00a0', '\u3000');
  const markArbitrary = fc.constantFrom('', '.', '!', '?', '。', '…', '"');
  fc.assert(
    fc.property(
      rowArbitrary,
      transformArbitrary,
      spaceArbitrary,
      markArbitrary,
      ({ language, transcript }, transform, space, mark) => {
        const variant = mark + space + transform(transcript).replaceAll(' ', space) + mark;
        expect(describeCommands(language, variant)).toBe(describeCommands(language, transcript));
      },
    ),
    OPTIONS,
  );
});
