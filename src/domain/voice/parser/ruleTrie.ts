import { expandPhrases } from './expandPhrases';
import type { Rule } from './grammars/rule';
import { RULES } from './grammars/rules';

/** `children` is keyed by token kind. `rule` is set where a pattern ends. */
export interface RuleNode {
  children: Map<string, RuleNode>;
  rule: Rule | null;
}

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

let ruleTrie: RuleNode | undefined;

/** Built on first use, to keep its few thousand patterns out of the app's start-up. */
export function getRuleTrie(): RuleNode {
  return (ruleTrie ??= createRuleTrie());
}
