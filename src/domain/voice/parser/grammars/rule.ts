import type { WorkoutCommand } from '../../../workout/commands';

/** 'replaceValue' gives the previous command a new value, as in "speed 3, I mean 4". */
export type RuleOutput = WorkoutCommand['type'] | 'replaceValue';

export interface Rule {
  /**
   * Sequences of token kinds, in the notation of `Grammar.phrases`. Fillers and interjections may
   * stand between the tokens.
   */
  patterns: string;
  /** The outputs take the matched values in order. Without outputs, the utterance is ignored. */
  outputs: readonly RuleOutput[];
  /** A weak rule does not apply inside a sentence or beside another control command. */
  isWeak?: boolean;
  /** Decides between two readings of the same words. */
  extraCost?: number;
}

export const AMOUNT = '(number|duration)';
