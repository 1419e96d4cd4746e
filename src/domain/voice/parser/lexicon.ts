import type { Language, Localized } from '../../language';
import { expandPhrases } from './expandPhrases';
import { CHINESE_GRAMMAR } from './grammars/chineseGrammar';
import { ENGLISH_GRAMMAR } from './grammars/englishGrammar';
import type { Grammar, PhraseKind } from './grammars/grammar';
import { INDONESIAN_GRAMMAR } from './grammars/indonesianGrammar';
import type { PhraseIndex } from './phraseIndex';
import { addPhrase, createPhraseIndex } from './phraseIndex';

const GRAMMARS: Localized<Grammar> = {
  en: ENGLISH_GRAMMAR,
  id: INDONESIAN_GRAMMAR,
  zh: CHINESE_GRAMMAR,
};

/** "bukan" is not "bu" with the suffix "-kan". */
const MIN_BASE_WORD_LENGTH = 3;

interface PhraseMeaning {
  kind: PhraseKind;
  isApproximate: boolean;
}

/** A grammar, indexed for lookup. */
export interface Lexicon {
  grammar: Grammar;
  phraseIndex: PhraseIndex<PhraseMeaning>;
  phraseWords: ReadonlySet<string>;
  indirectPhraseIndex: PhraseIndex<true>;
  numberHomophones: ReadonlyMap<string, number>;
  /** Maps a misheard word to its spelling in phrases and exercise names. */
  correctSpellings: ReadonlyMap<string, string>;
}

function splitPhrase(phrase: string): string[] {
  return phrase.replace(/'/g, '').split(' ');
}

function createLexicon(grammar: Grammar): Lexicon {
  const phraseIndex = createPhraseIndex<PhraseMeaning>();
  const phraseWords = new Set<string>();

  function addPhrases(phraseLists: Grammar['misheardPhrases'], isApproximate: boolean): void {
    for (const [kind, phraseList] of Object.entries(phraseLists)) {
      const meaning = { kind: kind as PhraseKind, isApproximate };
      for (const phrase of expandPhrases(phraseList)) {
        const texts = splitPhrase(phrase);
        addPhrase(phraseIndex, texts.join(''), meaning);
        for (const text of texts) phraseWords.add(text);
      }
    }
  }

  addPhrases(grammar.phrases, false);
  addPhrases(grammar.misheardPhrases, true);
  const indirectPhraseIndex = createPhraseIndex<true>();
  for (const phrase of expandPhrases(grammar.indirectPhrases)) {
    addPhrase(indirectPhraseIndex, splitPhrase(phrase).join(''), true);
  }
  const correctSpellings = Object.entries(grammar.wordHomophones).flatMap(
    ([spelling, homophones]) =>
      homophones.split(' ').map((homophone) => [homophone, spelling] as const),
  );
  return {
    grammar,
    phraseIndex,
    phraseWords,
    indirectPhraseIndex,
    numberHomophones: new Map(Object.entries(grammar.numberHomophones)),
    correctSpellings: new Map(correctSpellings),
  };
}

const lexicons: Partial<Localized<Lexicon>> = {};

export function getLexicon(language: Language): Lexicon {
  return (lexicons[language] ??= createLexicon(GRAMMARS[language]));
}

/** Removes affixes from `text` until a phrase contains it. Returns `text` if none ever does. */
export function removeAffixes(text: string, { grammar, phraseWords }: Lexicon): string {
  let baseText = text;
  for (const affix of grammar.affixes) {
    baseText = baseText.replace(affix, '');
    const isShortened = baseText !== text && baseText.length >= MIN_BASE_WORD_LENGTH;
    if (isShortened && phraseWords.has(baseText)) return baseText;
  }
  return text;
}
