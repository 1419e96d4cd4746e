import { BUNDLED_VOCABULARIES } from '../../scripts/voice/evaluation';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { containsCommandKeyword } from '../../src/domain/voice/parser/containsCommandKeyword';
import { findNumbers } from '../../src/domain/voice/parser/findNumbers';
import { getContextualStrings } from '../../src/domain/voice/parser/getContextualStrings';

it.each<[Language, string, boolean]>([
  ['en', 'count', true],
  ['en', 'seven rest for', true],
  ['en', 'seven eight nine', false],
  ['en', 'nice weather', false],
  ['id', 'hitungannya', true],
  ['id', 'dua belas', false],
  ['zh', '七速度', true],
  ['zh', '十一十二', false],
])('containsCommandKeyword in %s "%s" is %s', (language, transcript, expected) => {
  expect(containsCommandKeyword(transcript, BUNDLED_VOCABULARIES[language])).toBe(expected);
});

it.each<[Language, string, [number, string][]]>([
  [
    'en',
    'Count twenty-one, 9',
    [
      [21, 'twenty-one'],
      [9, '9'],
    ],
  ],
  ['en', 'rest 1:30 for', [[90, '1:30']]],
  ['en', 'rest one minute', [[1, 'one']]],
  [
    'en',
    'six seven',
    [
      [6, 'six'],
      [7, 'seven'],
    ],
  ],
  [
    'id',
    'hitung duabelas tiga belas',
    [
      [12, 'duabelas'],
      [13, 'tiga belas'],
    ],
  ],
  [
    'zh',
    '🔥數１２個九',
    [
      [12, '１２'],
      [9, '九'],
    ],
  ],
  ['zh', '慢一点十四', [[14, '十四']]],
  [
    'zh',
    '十一十二',
    [
      [11, '十一'],
      [12, '十二'],
    ],
  ],
])('findNumbers locates the numbers of %s "%s"', (language, transcript, expected) => {
  const spans = findNumbers(transcript, language);
  expect(
    spans.map((span) => [span.value, transcript.slice(span.startIndex, span.endIndex)]),
  ).toEqual(expected);
});

it.each(LANGUAGES)(
  'getContextualStrings in %s keeps preferred exercises within 100 hints',
  (language) => {
    const vocabulary = BUNDLED_VOCABULARIES[language];
    const preferredName = vocabulary.namesById.get('standing-side-bend');
    const hints = getContextualStrings(vocabulary, ['deleted', 'standing-side-bend']);
    expect(hints).toHaveLength(100);
    expect(hints).toContain(preferredName);
    expect(getContextualStrings(vocabulary, [])).not.toContain(preferredName);
  },
);
