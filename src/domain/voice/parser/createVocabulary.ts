import type { Exercise } from '../../exercises/exercise';
import type { Language } from '../../language';
import type { Lexicon } from './lexicon';
import { getLexicon } from './lexicon';
import { readNumber } from './numbers/readNumber';
import type { PhraseIndex } from './phraseIndex';
import { addPhrase, appendValue, createPhraseIndex } from './phraseIndex';
import type { RuleNode } from './ruleTrie';
import { getRuleTrie } from './ruleTrie';
import { splitWords } from './splitWords';
import { stemWords } from './stemWords';

export type VocabularyExercise = Pick<Exercise, 'id' | 'names' | 'aliases'>;

/** One name or alias of an exercise. */
export interface NameEntry {
  exerciseId: string;
  /** Among equal matches, the lowest rank wins: name, alias, English name, English alias. */
  rank: number;
  stems: readonly string[];
  /** `stems` joined. */
  stemKey: string;
  /** `getCharacterMask(stemKey)`. It excludes most names before the edit distance is computed. */
  characterMask: number;
}

/** The phrases and exercise names of one language, indexed for parsing. */
export interface Vocabulary {
  language: Language;
  lexicon: Lexicon;
  ruleTrie: RuleNode;
  /** The name of each exercise in `language`, in catalog order. */
  namesById: ReadonlyMap<string, string>;
  exactNameIndex: PhraseIndex<NameEntry>;
  stemmedNameIndex: PhraseIndex<NameEntry>;
  entriesByStem: ReadonlyMap<string, readonly NameEntry[]>;
  entriesByKeyLength: ReadonlyMap<number, readonly NameEntry[]>;
}

/** A 32-bit hash of the set of characters. One edit changes at most two bits. */
export function getCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

function listNamesByRank({ names, aliases }: VocabularyExercise, language: Language): string[][] {
  const ownNames = [[names[language]], aliases[language]];
  return language === 'en' ? ownNames : [...ownNames, [names.en], aliases.en];
}

/** Call it again when the language or the catalog changes. */
export function createVocabulary(
  language: Language,
  exercises: readonly VocabularyExercise[],
): Vocabulary {
  const lexicon = getLexicon(language);
  const exactNameIndex = createPhraseIndex<NameEntry>();
  const stemmedNameIndex = createPhraseIndex<NameEntry>();
  const entriesByStem = new Map<string, NameEntry[]>();
  const entriesByKeyLength = new Map<number, NameEntry[]>();

  function addName(name: string, exerciseId: string, rank: number): void {
    const words = splitWords(name);
    if (words.length === 0) return;
    const numbers = words.map((_, index) => readNumber(words, index, lexicon.grammar.numbers));
    const stems = stemWords(words, numbers, lexicon).filter(Boolean);
    const stemKey = stems.join('');
    const entry = { exerciseId, rank, stems, stemKey, characterMask: getCharacterMask(stemKey) };
    addPhrase(exactNameIndex, words.map(({ text }) => text).join(''), entry);
    addPhrase(stemmedNameIndex, stemKey, entry);
    appendValue(entriesByKeyLength, stemKey.length, entry);
    for (const stem of new Set(stems)) appendValue(entriesByStem, stem, entry);
  }

  for (const exercise of exercises) {
    listNamesByRank(exercise, language).forEach((names, rank) => {
      for (const name of names) addName(name, exercise.id, rank);
    });
  }
  return {
    language,
    lexicon,
    ruleTrie: getRuleTrie(),
    namesById: new Map(exercises.map(({ id, names }) => [id, names[language]])),
    exactNameIndex,
    stemmedNameIndex,
    entriesByStem,
    entriesByKeyLength,
  };
}
