import type { ParseResult } from './buildCommands';
import { buildCommands } from './buildCommands';
import type { Vocabulary } from './createVocabulary';
import { addApproximateNameTokens } from './exerciseTokens';
import { isAddressedToApp } from './isAddressedToApp';
import { isDirectRequest, isTerminatingType } from './isDirectRequest';
import type { Segment } from './matchRules';
import { isUnexplained, matchRules } from './matchRules';
import { MAX_TRANSCRIPT_LENGTH, splitWords } from './splitWords';
import { tokenize } from './tokenize';

const MAX_WORD_COUNT = 64;

function createEmptyResult(): ParseResult {
  return { commands: [], ambiguousExerciseIds: null };
}

/** Returns the first and last index of the unexplained words, which may be an exercise name. */
function findUnexplainedRange(segments: readonly Segment[]): [number, number] | null {
  if (segments.some(({ tokens }) => tokens[0].kind === 'unrelated')) return null;
  const indexes = segments.filter(isUnexplained).map(({ tokens }) => tokens[0].nextIndex - 1);
  return indexes.length > 0 ? [indexes[0], indexes[indexes.length - 1]] : null;
}

/**
 * Returns the commands in one utterance. Speech that is not addressed to the app gives none, and so
 * does a transcript too long to be one.
 */
export function parseCommands(transcript: string, vocabulary: Vocabulary): ParseResult {
  const words = transcript.length <= MAX_TRANSCRIPT_LENGTH ? splitWords(transcript) : [];
  if (words.length > MAX_WORD_COUNT) return createEmptyResult();

  const { lattice, stems } = tokenize(words, vocabulary);
  let segments = matchRules(lattice, words, vocabulary.ruleTrie);
  const unexplainedRange = findUnexplainedRange(segments);
  if (unexplainedRange) {
    addApproximateNameTokens(lattice, stems, unexplainedRange, vocabulary);
    segments = matchRules(lattice, words, vocabulary.ruleTrie);
  }
  if (!isAddressedToApp(segments, words)) return createEmptyResult();

  const result = buildCommands(segments, words);
  const isTerminating = result.commands.some(({ type }) => isTerminatingType(type));
  return isTerminating && !isDirectRequest(segments, words, vocabulary.lexicon)
    ? createEmptyResult()
    : result;
}
