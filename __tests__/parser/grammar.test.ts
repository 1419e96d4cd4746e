import { LANGUAGES } from '../../src/domain/language';
import { expandPhrases } from '../../src/domain/voice/parser/expandPhrases';
import { RULES } from '../../src/domain/voice/parser/grammars/rules';
import { getLexicon } from '../../src/domain/voice/parser/lexicon';
import { splitWords } from '../../src/domain/voice/parser/splitWords';
import { COMPUTED_KINDS } from '../../src/domain/voice/parser/token';

const PATTERNS = RULES.flatMap((rule) => expandPhrases(rule.patterns));

it('expands alternatives, optional words and nested groups', () => {
  expect(expandPhrases('(a|b (c|)) d, e')).toEqual(['a d', 'b c d', 'b d', 'e']);
});

it('uses only existing token kinds in the rules', () => {
  const kinds = new Set([...Object.keys(getLexicon('en').grammar.phrases), ...COMPUTED_KINDS]);
  expect(
    PATTERNS.flatMap((pattern) => pattern.split(' ')).filter((kind) => !kinds.has(kind)),
  ).toEqual([]);
});

it('assigns each pattern to one rule', () => {
  expect(PATTERNS.filter((pattern, index) => PATTERNS.indexOf(pattern) !== index)).toEqual([]);
});

it.each(LANGUAGES)('lists the %s phrases in their normalised form', (language) => {
  const keys = [...getLexicon(language).phraseIndex.valuesByKey.keys()];
  expect(
    keys.filter(
      (key) =>
        splitWords(key)
          .map(({ text }) => text)
          .join('') !== key,
    ),
  ).toEqual([]);
});
