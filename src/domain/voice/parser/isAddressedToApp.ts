import type { Segment } from './matchRules';
import { isUnexplained } from './matchRules';
import type { Word } from './splitWords';
import { isHanText } from './splitWords';
import type { Token, TokenKind } from './token';
import { STRAY_KINDS } from './token';

/** Kinds that seldom complete a pattern outside a workout. */
const WORKOUT_KINDS: readonly TokenKind[] = [
  'rep',
  'set',
  'currentSet',
  'setCount',
  'rest',
  'speed',
  'workout',
  'perRep',
  'perSet',
  'exerciseName',
];

/** Commands of one phrase that is seldom heard outside a workout. */
const WORKOUT_COMMAND_KINDS: readonly TokenKind[] = [
  'pause',
  'skipRest',
  'nextSet',
  'plainCounter',
];

/** How many other words may accompany a command. The clearer the command, the more. */
interface Allowance {
  fillerCount: number;
  strayWordCount: number;
}

function getAllowance(tokens: readonly Token[]): Allowance {
  const hasKind = (kind: TokenKind): boolean => tokens.some((token) => token.kind === kind);
  const isSingleKeyword = tokens.length === 1 && !hasKind('mass') && !hasKind('exerciseName');
  if (tokens.some(({ isApproximate }) => isApproximate)) {
    const fillerCount = tokens.length > 1 ? 2 : Number(hasKind('exerciseName'));
    return { fillerCount, strayWordCount: 0 };
  }
  if ((hasKind('rep') && hasKind('number')) || (hasKind('rest') && hasKind('duration'))) {
    return { fillerCount: 8, strayWordCount: 2 };
  }
  if (isSingleKeyword) {
    return {
      fillerCount: hasKind('finish') ? 2 : 3,
      strayWordCount: WORKOUT_COMMAND_KINDS.some(hasKind) ? 1 : 0,
    };
  }
  // In Indonesian and Chinese, "one set" is also "a set" of anything.
  const hasArticle = tokens.some(({ kind, value }) => kind === 'number' && value === 1);
  const isDistinctive = tokens.length > 2 || (tokens.length > 1 && WORKOUT_KINDS.some(hasKind));
  return isDistinctive && !hasArticle
    ? { fillerCount: 6, strayWordCount: 1 }
    : { fillerCount: 4, strayWordCount: 0 };
}

/** Separates commands from conversation that happens to contain a command word. */
export function isAddressedToApp(segments: readonly Segment[], words: readonly Word[]): boolean {
  const remaining: Allowance = { fillerCount: 0, strayWordCount: 0 };
  for (const segment of segments) {
    const [{ kind, nextIndex, isApproximate }] = segment.tokens;
    if (segment.rule) {
      if (segment.rule.outputs.length === 0) return false;
      const { fillerCount, strayWordCount } = getAllowance(segment.tokens);
      remaining.fillerCount += fillerCount;
      remaining.strayWordCount += strayWordCount;
    } else if (isUnexplained(segment)) {
      if (!STRAY_KINDS.includes(kind)) return false;
      // A Chinese word has two characters on average.
      remaining.strayWordCount -= isHanText(words[nextIndex - 1].text) ? 0.5 : 1;
      remaining.fillerCount -= 2;
    } else if (kind === 'filler' || isApproximate) {
      remaining.fillerCount -= 1;
    } else if (kind === 'remark') {
      remaining.fillerCount += 2;
    }
  }
  return remaining.fillerCount >= 0 && remaining.strayWordCount >= 0;
}
