import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '../../src/domain/language';
import { getPercentile } from '../bench/measure';
import type { EvaluationResult, EvaluationRow } from './evaluation';
import { evaluateRow, measureParseDurations, readEvaluationRows } from './evaluation';

const USAGE = 'Usage: npm run eval:voice -- FILE… [--predictions OUTPUT_FILE]';
const KIND_COLUMN_WIDTH = 20;
const SCORE_COLUMN_WIDTH = 20;

function formatShare(count: number, total: number): string {
  return total === 0 ? '–' : `${count}/${total} ${((100 * count) / total).toFixed(1)} %`;
}

function printTableRow(label: string, cells: readonly string[]): void {
  const paddedCells = cells.map((cell) => cell.padStart(SCORE_COLUMN_WIDTH));
  console.log(label.padEnd(KIND_COLUMN_WIDTH) + paddedCells.join(''));
}

function printScores(
  label: string,
  results: readonly EvaluationResult[],
  field: 'isCorrect' | 'isWrongAction',
): void {
  const groups = LANGUAGES.map((language) =>
    results.filter(({ row }) => row.language === language),
  );
  const cells = [...groups, results].map((group) =>
    formatShare(group.filter((result) => result[field]).length, group.length),
  );
  printTableRow(label, cells);
}

function printMedianDurations(rows: readonly EvaluationRow[]): void {
  const groups = LANGUAGES.map((language) => rows.filter((row) => row.language === language));
  const cells = [...groups, rows].map((group) =>
    group.length === 0
      ? '–'
      : `${(1000 * getPercentile(measureParseDurations(group), 50)).toFixed(1)} µs`,
  );
  printTableRow('median time', cells);
}

function printReport(filePath: string, results: readonly EvaluationResult[]): void {
  console.log(`\n${filePath}`);
  printTableRow('kind', [...LANGUAGES, 'all']);
  for (const kind of new Set(results.map(({ row }) => row.kind))) {
    const kindResults = results.filter(({ row }) => row.kind === kind);
    printScores(kind, kindResults, 'isCorrect');
  }
  printScores('all correct', results, 'isCorrect');
  printScores('wrong actions', results, 'isWrongAction');
  printMedianDurations(results.map(({ row }) => row));
  for (const { row, commands } of results.filter(({ isCorrect }) => !isCorrect)) {
    console.log(
      `${row.language} "${row.transcript}": expected ${JSON.stringify(row.expected)}, got ${JSON.stringify(commands)}`,
    );
  }
}

function runEvaluation(): void {
  const { positionals: filePaths, values } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'string' } },
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const results = filePaths.flatMap((filePath) => {
    const fileResults = readEvaluationRows(filePath).map(evaluateRow);
    printReport(filePath, fileResults);
    return fileResults;
  });
  if (values.predictions !== undefined) {
    const lines = results.map(({ commands }) => `${JSON.stringify(commands)}\n`);
    writeFileSync(values.predictions, lines.join(''));
  }
}

try {
  runEvaluation();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
