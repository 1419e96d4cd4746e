import path from 'node:path';
import {
  evaluateRow,
  FIXTURE_DIRECTORY,
  readEvaluationRows,
  readFixtureRows,
} from '../../scripts/voice/evaluation';

/** Phrasings that the parser gets wrong. Remove one when it is fixed. */
const KNOWN_FAILURES = [
  'lima menit lagi aku sampai',
  '先从深蹲开始',
  'make the rest longer, two minutes',
  'Oke, ayo!',
  '我要多休息会儿，改成3分钟',
  '休息30秒再做4组',
  'rest for tea five',
  'set count 4',
  'count won hundred',
  'rest for tea five seconds',
  '卷福',
  'a single set',
  '快得不行慢点',
  '开是',
];

it('parses every fixture row, apart from the known failures', () => {
  const failures = readFixtureRows().filter((row) => !evaluateRow(row).isCorrect);
  expect(failures.map(({ transcript }) => transcript)).toEqual(KNOWN_FAILURES);
});

it('counts an unexpected command as a wrong action, and a missed one only as incorrect', () => {
  const row = { language: 'en' as const, kind: 'control', expected: [{ type: 'pauseCounting' }] };
  expect(evaluateRow({ ...row, transcript: 'stop' })).toMatchObject({
    isCorrect: false,
    isWrongAction: true,
  });
  expect(evaluateRow({ ...row, transcript: 'hello' })).toMatchObject({
    isCorrect: false,
    isWrongAction: false,
  });
});

it('names the file and line of an invalid evaluation row', () => {
  expect(() => readEvaluationRows(path.join(FIXTURE_DIRECTORY, '../../package.json'))).toThrow(
    /package\.json:1 is not an evaluation row/,
  );
});
