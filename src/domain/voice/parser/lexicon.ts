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

/** A grammar, indexed for lookup. */
export interface Lexicon {
  grammar: Grammar;
  phraseIndex: PhraseIndex<PhraseKind>;
  phraseWords: ReadonlySet<string>;
  numberHomophones: ReadonlyMap<string, number>;
  /** Maps a misheard word to its spelling in exercise names. */
  nameSpellings: ReadonlyMap<string, string>;
}

function createLexicon(grammar: Grammar): Lexicon {
  const phraseIndex = createPhraseIndex<PhraseKind>();
  const phraseWords = new Set<string>();
  for (const kind of Object.keys(grammar.phrases) as PhraseKind[]) {
    for (const phrase of expandPhrases(grammar.phrases[kind])) {
      const texts = phrase.replace(/'/g, '').split(' ');
      addPhrase(phraseIndex, texts.join(''), kind);
      for (const text of texts) phraseWords.add(text);
    }
  }
  const nameSpellings = Object.entries(grammar.nameHomophones).flatMap(([spelling, homophones]) =>
    homophones.split(' ').map((homophone) => [homophone, spelling] as const),
  );
  return {
    grammar,
    phraseIndex,
    phraseWords,
    numberHomophones: new Map(Object.entries(grammar.numberHomophones)),
    nameSpellings: new Map(nameSpellings),
  };
}

const lexicons: Partial<Localized<Lexicon>> = {};

export function getLexicon(language: Language): Lexicon {
  return (lexicons[language] ??= createLexicon(GRAMMARS[language]));
}

/** Returns the form of `text` that the phrases use, or `text` if they have none. */
export function removeAffixes(text: string, lexicon: Lexicon): string {
  let baseText = text;
  for (const affix of lexicon.grammar.affixes) {
    if (lexicon.phraseWords.has(baseText)) return baseText;
    baseText = baseText.replace(affix, '');
  }
  return lexicon.phraseWords.has(baseText) ? baseText : text;
}
