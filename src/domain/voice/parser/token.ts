import type { WeightUnit } from '../../units/weight';
import type { PhraseKind } from './grammars/grammar';

/** Kinds that are computed from the transcript, unlike those that a grammar lists. */
type ComputedKind =
  | 'number'
  | 'duration'
  /** A duration short enough to be one rep. */
  | 'shortDuration'
  /** "30 more seconds". */
  | 'extraDuration'
  /** "one thirty" as 90 seconds. */
  | 'minutesAndSeconds'
  /** "one thirty five" as 135. */
  | 'hundredsAndTens'
  | 'mass'
  | 'exerciseName'
  /** A name that is too uncertain to act on without a verb such as "switch to". */
  | 'uncertainName'
  | 'unknown';

export type TokenKind = PhraseKind | ComputedKind;

/** One possible meaning of a run of words. Tokens overlap; the matcher selects among them. */
export interface Token {
  kind: TokenKind;
  /** Index of the first word after the token. */
  nextIndex: number;
  /** Added to the cost of a parse that uses the token. */
  cost: number;
  value?: number;
  unit?: WeightUnit;
  /** More than one id marks an ambiguous name. The best match is first. */
  exerciseIds?: readonly string[];
}

/** The tokens that start at each word index. */
export type TokenLattice = Token[][];
