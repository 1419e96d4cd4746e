import type { ParseResult } from './buildCommands';
import { buildCommands } from './buildCommands';
import type { Vocabulary } from './createVocabulary';
import { addApproximateNameTokens } from './exerciseTokens';
import { isAddressedToApp } from './isAddressedToApp';
import type { Segment } from './matchRules';
import { matchRules, SKIP_COSTS } from './matchRules';
import { MAX_TRANSCRIPT_LENGTH, splitWords } from './splitWords';
import { tokenize } from './tokenize';

const MAX_WORD_COUNT = 64;

/** Returns the indexes of the first and the last word that the parse does not explain. */
function findUnexplainedRange(segments: readonly Segment[]): [number, number] | null {
  const indexes = segments
    .filter(({ rule, tokens: [{ kind }] }) => !rule && (kind === 'unknown' || !SKIP_COSTS.has(kind)))
    .map(({ tokens }) => tokens[0].nextIndex - 1);
  return indexes.length > 0 ? [indexes[0], indexes[indexes.length - 1]] : null;
}

/**
 * Returns the commands in one utterance. Speech that is not addressed to the app gives none, and so
 * does a transcript too long to be one.
 */
export function parseCommands(transcript: string, vocabulary: Vocabulary): ParseResult {
  const words = transcript.length <= MAX_TRANSCRIPT_LENGTH ? splitWords(transcript) : [];
  if (words.length > MAX_WORD_COUNT) return { commands: [], ambiguousExerciseIds: null };

  const { lattice, stems } = tokenize(words, vocabulary);
  let segments = matchRules(lattice, words);
  const unexplainedRange = findUnexplainedRange(segments);
  if (unexplainedRange) {
    addApproximateNameTokens(lattice, stems, unexplainedRange, vocabulary);
    segments = matchRules(lattice, words);
  }
  return buildCommands(isAddressedToApp(segments, words) ? segments : [], words);
}
