import type { WorkoutCommand } from '../../workout/commands';
import type { Lexicon } from './lexicon';
import type { Segment } from './matchRules';
import { isUnexplained } from './matchRules';
import { visitPhrases } from './phraseIndex';
import type { Word } from './splitWords';
import type { TokenKind } from './token';

/** Commands that end a set or the workout. A false trigger of one costs more than a miss. */
const TERMINATING_TYPES: readonly string[] = [
  'stopCounting',
  'startNewSession',
  'finishWorkout',
] satisfies WorkoutCommand['type'][];

const RETRACTION_KINDS: readonly TokenKind[] = ['correction', 'revision', 'weakPause'];

export function isTerminatingType(type: string): boolean {
  return TERMINATING_TYPES.includes(type);
}

function hasIndirectPhrase(words: readonly Word[], lexicon: Lexicon): boolean {
  const texts = words.map(({ text }) => text);
  let isFound = false;
  texts.forEach((_, index) => {
    visitPhrases(lexicon.indirectPhraseIndex, texts, index, () => {
      isFound = true;
    });
  });
  return isFound;
}

/** True for "finish workout, wait" and "stop, oh no". */
function hasRetraction(segments: readonly Segment[]): boolean {
  const commandIndex = segments.findLastIndex(({ rule }) => rule?.outputs.some(isTerminatingType));
  return segments
    .slice(commandIndex + 1)
    .some(({ tokens }) => RETRACTION_KINDS.includes(tokens[0].kind));
}

/**
 * The additional check for an utterance with a terminating command. It rejects unexplained words,
 * questions, plans and retractions.
 */
export function isDirectRequest(
  segments: readonly Segment[],
  words: readonly Word[],
  lexicon: Lexicon,
): boolean {
  return !(
    segments.some(isUnexplained) ||
    hasIndirectPhrase(words, lexicon) ||
    hasRetraction(segments)
  );
}
