import type { Segment } from './matchRules';
import { SKIP_COSTS } from './matchRules';
import type { Word } from './splitWords';
import { isHanText } from './splitWords';
import type { TokenKind } from './token';

/** Words that seldom occur in a matching pattern outside a workout. */
const WORKOUT_KINDS: readonly TokenKind[] = ['rep', 'set', 'setCount', 'rest', 'workout', 'perRep'];

function isDistinctive({ rule, tokens }: Segment): boolean {
  return (
    rule !== null && tokens.length > 1 && tokens.some(({ kind }) => WORKOUT_KINDS.includes(kind))
  );
}

/**
 * Separates commands from conversation that contains a command word. Every word must be explained,
 * except for one unknown word per distinctive command.
 */
export function isAddressedToApp(segments: readonly Segment[], words: readonly Word[]): boolean {
  let unknownWordCount = 0;
  for (const { rule, tokens } of segments) {
    const [{ kind, nextIndex }] = tokens;
    if (rule ? rule.outputs.length === 0 : !SKIP_COSTS.has(kind)) return false;
    // A Chinese word has two characters on average.
    if (kind === 'unknown') unknownWordCount += isHanText(words[nextIndex - 1].text) ? 0.5 : 1;
  }
  return unknownWordCount <= segments.filter(isDistinctive).length;
}
