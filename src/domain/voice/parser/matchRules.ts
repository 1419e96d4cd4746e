import type { Rule } from './grammars/rule';
import type { RuleNode } from './ruleTrie';
import type { Word } from './splitWords';
import type { Token, TokenKind, TokenLattice } from './token';
import { STRAY_KINDS } from './token';

/** The tokens that one rule matched, or one token that belongs to no rule. */
export interface Segment {
  rule: Rule | null;
  tokens: Token[];
}

/** One step of a candidate parse, linked to the step before it. */
interface Step {
  previous: Step | null;
  token: Token;
  /** The position in the rule trie after this step. The root means "between rules". */
  node: RuleNode;
  isSkipped: boolean;
  completedRule: Rule | null;
  cost: number;
}

const RULE_COST = 10;
const MATCHED_TOKEN_COST = 1;
/** Keeps a rep number from joining the command after it: "8, sets 4", "8 now squats". */
const DETACHED_NUMBER_COST = 35;
const CONFLICTING_TOKEN_COST = 100;

/**
 * Costs of leaving a token outside every rule. All exceed the cost of a one-word rule, so a word
 * that can be a command is read as one.
 */
const SKIP_COSTS = new Map<TokenKind, number>([
  ['negation', 14],
  ['denial', 14],
  ['correction', 15],
  ['cancellation', 15],
  ['revision', 16],
  ['interjection', 17],
  ['filler', 18],
  ['remark', 18],
  ['briefly', 19],
  ['currentSet', 19],
  ['workout', 25],
  ['exercise', 25],
  ['count', 30],
  ['speed', 30],
  ['interval', 30],
  ['number', 30],
  ['rep', 40],
  ['set', 40],
  ...STRAY_KINDS.map((kind) => [kind, 60] as const),
]);

/** Costs of skipping a token in the middle of a rule. No other token can stand there. */
const INNER_SKIP_COSTS = new Map<TokenKind, number>([
  ['interjection', 13],
  ['filler', 13],
  ['of', 50],
  ['unknown', 62],
]);

/** Keeps only the cheapest step per trie node. */
function addStep(steps: Step[], step: Step): void {
  const index = steps.findIndex(({ node }) => node === step.node);
  if (index === -1) steps.push(step);
  else if (step.cost < steps[index].cost) steps[index] = step;
}

/** An unknown word between a keyword and a digit can be misheard tens: "count twenny five". */
function isNumberFragment(root: RuleNode, previous: Step | null, { value }: Token): boolean {
  const isAfterUnknownWord = previous?.token.kind === 'unknown' && previous.node !== root;
  return isAfterUnknownWord && value !== undefined && value < 10;
}

function extendParse(
  root: RuleNode,
  previous: Step | null,
  token: Token,
  lastWord: Word,
  steps: Step[],
): void {
  const node = previous?.node ?? root;
  const baseCost = (previous?.cost ?? 0) + token.cost;

  const child = node.children.get(token.kind);
  if (child && !isNumberFragment(root, previous, token)) {
    const cost = baseCost + MATCHED_TOKEN_COST;
    if (child.rule) {
      addStep(steps, {
        previous,
        token,
        node: root,
        isSkipped: false,
        completedRule: child.rule,
        cost: cost + RULE_COST + (child.rule.extraCost ?? 0),
      });
    }
    const isPunctuated = token.kind === 'number' && lastWord.isBeforePunctuation;
    if (child.children.size > 0) {
      addStep(steps, {
        previous,
        token,
        node: child,
        isSkipped: false,
        completedRule: null,
        cost: cost + (isPunctuated ? DETACHED_NUMBER_COST : 0),
      });
    }
  }
  const skipCost =
    node === root
      ? (SKIP_COSTS.get(token.kind) ?? CONFLICTING_TOKEN_COST)
      : INNER_SKIP_COSTS.get(token.kind);
  // "12 kali eh 15 kali" is a correction, not 12 by 15.
  const isInProduct = node !== root && previous?.token.kind === 'by';
  if (skipCost !== undefined && !isInProduct) {
    const isAfterNumber = node !== root && previous?.token.kind === 'number';
    const cost = baseCost + skipCost + (isAfterNumber ? DETACHED_NUMBER_COST : 0);
    addStep(steps, { previous, token, node, isSkipped: true, completedRule: null, cost });
  }
}

/** A token that was skipped in the middle of a rule becomes a segment before that rule's. */
function collectSegments(lastStep: Step | null): Segment[] {
  const segments: Segment[] = [];
  let ruleTokens: Token[] = [];
  for (let step = lastStep; step; step = step.previous) {
    if (step.isSkipped) {
      segments.push({ rule: null, tokens: [step.token] });
    } else if (step.completedRule) {
      ruleTokens = [step.token];
      segments.push({ rule: step.completedRule, tokens: ruleTokens });
    } else {
      ruleTokens.unshift(step.token);
    }
  }
  return segments.reverse();
}

/** True for a token that no rule uses and that is more than a filler, a number or a bare noun. */
export function isUnexplained({ rule, tokens: [{ kind }] }: Segment): boolean {
  return rule === null && (STRAY_KINDS.includes(kind) || !SKIP_COSTS.has(kind));
}

/** Finds the cheapest way to cover all words with rules and skipped tokens (Viterbi search). */
export function matchRules(
  lattice: TokenLattice,
  words: readonly Word[],
  root: RuleNode,
): Segment[] {
  const stepsByIndex: Step[][] = [[], ...lattice.map(() => [])];
  lattice.forEach((tokens, index) => {
    for (const previous of index === 0 ? [null] : stepsByIndex[index]) {
      for (const token of tokens) {
        extendParse(
          root,
          previous,
          token,
          words[token.nextIndex - 1],
          stepsByIndex[token.nextIndex],
        );
      }
    }
  });
  return collectSegments(stepsByIndex[lattice.length].find(({ node }) => node === root) ?? null);
}
