import type { WeightUnit } from '../../units/weight';
import type { PhraseKind } from './grammars/grammar';

/** Kinds that are computed from the transcript, unlike those that a grammar lists. */
export const COMPUTED_KINDS = [
  'number',
  'duration',
  /** A duration short enough to be one rep. */
  'shortDuration',
  /** A number without a unit that is large enough to be a rest in seconds. */
  'restSeconds',
  /** "30 more seconds". */
  'extraDuration',
  /** "one thirty" as 90 seconds. */
  'minutesAndSeconds',
  /** "one thirty five" as 135. */
  'hundredsAndTens',
  'mass',
  'exerciseName',
  /** A name that is too uncertain to act on without a verb such as "switch to". */
  'uncertainName',
  'unknown',
] as const;

export type TokenKind = PhraseKind | (typeof COMPUTED_KINDS)[number];

/**
 * Kinds that do not change the meaning of a command that they stand next to. Most others do, as
 * "more" in "2 more sets".
 */
export const STRAY_KINDS: readonly TokenKind[] = [
  'unknown',
  'of',
  'to',
  'each',
  'perSet',
  'perRep',
  'times',
  'time',
  'today',
  'hold',
  'switch',
  'too',
  'new',
  'unitLink',
];

export const MISHEARD_WORD_COST = 3;

/** One possible meaning of a run of words. Tokens overlap; the matcher selects among them. */
export interface Token {
  kind: TokenKind;
  /** Index of the first word after the token. */
  nextIndex: number;
  /** Added to the cost of a parse that uses the token. */
  cost: number;
  /** The words only resemble the phrase, number or name. */
  isApproximate?: boolean;
  value?: number;
  unit?: WeightUnit;
  /** More than one id marks an ambiguous name. The best match is first. */
  exerciseIds?: readonly string[];
}

/** The tokens that start at each word index. */
export type TokenLattice = Token[][];
