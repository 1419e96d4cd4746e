import { expandPhrases } from './expandPhrases';
import type { Rule } from './grammars/rules';
import { RULES } from './grammars/rules';
import type { Word } from './splitWords';
import type { Token, TokenKind, TokenLattice } from './token';

/** The tokens that one rule matched, or one token that belongs to no rule. */
export interface Segment {
  rule: Rule | null;
  tokens: Token[];
}

interface RuleNode {
  children: Map<string, RuleNode>;
  rule: Rule | null;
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
/** Keeps "8, sets 4" from being read as 8 sets. */
const PUNCTUATED_NUMBER_COST = 30;
const UNEXPLAINED_TOKEN_COST = 100;

/**
 * Costs of the tokens that may stay outside every rule. All exceed the cost of a one-word rule, so
 * a word that can be a command is read as one.
 */
export const SKIP_COSTS: ReadonlyMap<TokenKind, number> = new Map<TokenKind, number>([
  ['negation', 14],
  ['denial', 14],
  ['correction', 15],
  ['cancellation', 15],
  ['revision', 16],
  ['interjection', 17],
  ['filler', 18],
  ['workout', 25],
  ['exercise', 25],
  ['count', 30],
  ['speed', 30],
  ['interval', 30],
  ['number', 30],
  ['unknown', 60],
]);

function createRuleTrie(): RuleNode {
  const root: RuleNode = { children: new Map(), rule: null };
  for (const rule of RULES) {
    for (const pattern of expandPhrases(rule.patterns)) {
      let node = root;
      for (const kind of pattern.split(' ')) {
        const child = node.children.get(kind) ?? { children: new Map(), rule: null };
        node.children.set(kind, child);
        node = child;
      }
      node.rule ??= rule;
    }
  }
  return root;
}

const ROOT_NODE = createRuleTrie();

/** Keeps only the cheapest step per trie node. */
function addStep(steps: Step[], step: Step): void {
  const index = steps.findIndex(({ node }) => node === step.node);
  if (index === -1) steps.push(step);
  else if (step.cost < steps[index].cost) steps[index] = step;
}

function extendParse(previous: Step | null, token: Token, lastWord: Word, steps: Step[]): void {
  const node = previous?.node ?? ROOT_NODE;
  const baseCost = (previous?.cost ?? 0) + token.cost;

  const child = node.children.get(token.kind);
  if (child) {
    const cost = baseCost + MATCHED_TOKEN_COST;
    if (child.rule) {
      addStep(steps, {
        previous,
        token,
        node: ROOT_NODE,
        isSkipped: false,
        completedRule: child.rule,
        cost: cost + RULE_COST + (child.rule.extraCost ?? 0),
      });
    }
    const isPunctuated = token.kind === 'number' && lastWord.isBeforePunctuation;
    addStep(steps, {
      previous,
      token,
      node: child,
      isSkipped: false,
      completedRule: null,
      cost: cost + (isPunctuated ? PUNCTUATED_NUMBER_COST : 0),
    });
  }
  if (node === ROOT_NODE || token.kind === 'filler' || token.kind === 'interjection') {
    const cost = baseCost + (SKIP_COSTS.get(token.kind) ?? UNEXPLAINED_TOKEN_COST);
    addStep(steps, { previous, token, node, isSkipped: true, completedRule: null, cost });
  }
}

function collectSegments(lastStep: Step | null): Segment[] {
  const segments: Segment[] = [];
  for (let step = lastStep; step; step = step.previous) {
    if (step.node === ROOT_NODE) segments.unshift({ rule: step.completedRule, tokens: [] });
    if (step.node === ROOT_NODE || !step.isSkipped) segments[0].tokens.unshift(step.token);
  }
  return segments;
}

/** Finds the cheapest way to cover all words with rules and skipped tokens (Viterbi search). */
export function matchRules(lattice: TokenLattice, words: readonly Word[]): Segment[] {
  const stepsByIndex: Step[][] = [[], ...lattice.map(() => [])];
  lattice.forEach((tokens, index) => {
    for (const previous of index === 0 ? [null] : stepsByIndex[index]) {
      for (const token of tokens) {
        extendParse(previous, token, words[token.nextIndex - 1], stepsByIndex[token.nextIndex]);
      }
    }
  });
  return collectSegments(stepsByIndex[lattice.length].find(({ node }) => node === ROOT_NODE) ?? null);
}
