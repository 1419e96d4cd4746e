import type { Vocabulary } from './createVocabulary';
import { MAX_TRANSCRIPT_LENGTH, splitWords } from './splitWords';
import type { TokenKind } from './token';
import { tokenize } from './tokenize';

const KEYWORD_KINDS: ReadonlySet<TokenKind> = new Set<TokenKind>([
  'start',
  'pause',
  'resume',
  'stop',
  'faster',
  'slower',
  'skip',
  'skipRest',
  'next',
  'nextSet',
  'nextExercise',
  'newSession',
  'finish',
  'status',
  'plainCounter',
  'noLoad',
  'count',
  'rep',
  'set',
  'setCount',
  'rest',
  'speed',
  'weight',
  'hold',
  'switch',
  'increase',
  'did',
  'exerciseName',
]);

/** True once the user has begun a command, complete or not: "count", "rest for". */
export function containsCommandKeyword(transcript: string, vocabulary: Vocabulary): boolean {
  const { lattice } = tokenize(splitWords(transcript.slice(-MAX_TRANSCRIPT_LENGTH)), vocabulary);
  return lattice.some((tokens) => tokens.some(({ kind }) => KEYWORD_KINDS.has(kind)));
}
