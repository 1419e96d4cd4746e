import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import type { Localized } from '../../src/domain/language';
import { LANGUAGES } from '../../src/domain/language';
import type {
  Vocabulary,
  VocabularyExercise,
} from '../../src/domain/voice/parser/createVocabulary';
import { createVocabulary } from '../../src/domain/voice/parser/createVocabulary';
import { parseCommands } from '../../src/domain/voice/parser/parseCommands';
import type { WorkoutCommand } from '../../src/domain/workout/commands';
import { getPercentile } from '../bench/measure';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../../__tests__/fixtures');
const WARM_UP_PARSE_COUNT = 5000;
const PASS_COUNT = 5;

const rowSchema = z.object({
  language: z.enum(LANGUAGES),
  transcript: z.string(),
  expected: z.array(z.looseObject({ type: z.string() })),
  kind: z.string(),
});

export type EvaluationRow = z.infer<typeof rowSchema>;

export interface EvaluationResult {
  row: EvaluationRow;
  commands: WorkoutCommand[];
  isCorrect: boolean;
  /** The parser gave a command that the row does not expect. A missed command is not one. */
  isWrongAction: boolean;
}

export function createVocabularies(
  exercises: readonly VocabularyExercise[],
): Localized<Vocabulary> {
  return {
    en: createVocabulary('en', exercises),
    id: createVocabulary('id', exercises),
    zh: createVocabulary('zh', exercises),
  };
}

export const BUNDLED_VOCABULARIES = createVocabularies(BUNDLED_EXERCISES);

/** Reads a JSON Lines file. An invalid row throws an error that names its line. */
export function readEvaluationRows(filePath: string): EvaluationRow[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        return rowSchema.parse(JSON.parse(line.trim()));
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new Error(`${filePath}:${index + 1} is not an evaluation row. ${reason}`);
      }
    });
}

/** Reads the model-labelled rows in __tests__/fixtures. */
export function readFixtureRows(): EvaluationRow[] {
  return readdirSync(FIXTURE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .flatMap((fileName) => readEvaluationRows(path.join(FIXTURE_DIRECTORY, fileName)));
}

/** In an evaluation row, a count has no unit. */
function omitCountUnit(command: WorkoutCommand): WorkoutCommand {
  const isCount = command.type === 'changeRepCount' || command.type === 'correctLastSet';
  return isCount ? { type: command.type, value: command.value } : command;
}

export function evaluateRow(row: EvaluationRow): EvaluationResult {
  const result = parseCommands(row.transcript, BUNDLED_VOCABULARIES[row.language]);
  const commands = result.commands.map(omitCountUnit);
  return {
    row,
    commands,
    isCorrect: isDeepStrictEqual(commands, row.expected),
    isWrongAction: commands.some(
      (command) => !row.expected.some((expected) => isDeepStrictEqual(command, expected)),
    ),
  };
}

/**
 * Returns the warm time of each row in milliseconds. It is the median of several passes, which
 * leaves out pauses that other processes cause.
 */
export function measureParseDurations(
  rows: readonly Pick<EvaluationRow, 'language' | 'transcript'>[],
  vocabularies = BUNDLED_VOCABULARIES,
): number[] {
  const measurePass = (): number[] =>
    rows.map(({ language, transcript }) => {
      const startMs = performance.now();
      parseCommands(transcript, vocabularies[language]);
      return performance.now() - startMs;
    });
  for (let count = 0; count < WARM_UP_PARSE_COUNT && rows.length > 0; count += rows.length)
    measurePass();
  const passes = Array.from({ length: PASS_COUNT }, measurePass);
  return rows.map((_, index) =>
    getPercentile(
      passes.map((durationsMs) => durationsMs[index]),
      50,
    ),
  );
}
