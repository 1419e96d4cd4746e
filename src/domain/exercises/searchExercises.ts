import { LANGUAGES, type Language } from '../language';
import type { Equipment, Exercise } from './exercise';
import { splitWords } from './splitWords';

/** 'none' selects body-weight exercises. */
export type EquipmentFilter = Equipment | 'none';

interface SearchEntry {
  exercise: Exercise;
  /** Encoded by `encodeTerms`. Each element adds weaker terms to the one before it. */
  termsByRank: string[];
}

export type SearchIndex = readonly SearchEntry[];

const WORD_START = '|';

/** `getKeywords` returns further text that finds an exercise, such as its muscle labels. */
export function createSearchIndex(
  exercises: readonly Exercise[],
  language: Language,
  getKeywords: (exercise: Exercise) => string[],
): SearchIndex {
  return exercises.map((exercise) => {
    const { names, aliases } = exercise;
    const nameTerms = encodeTerms([names[language]]);
    const aliasTerms = encodeTerms(LANGUAGES.flatMap((code) => [names[code], ...aliases[code]]));
    const keywordTerms = encodeTerms(getKeywords(exercise));
    return { exercise, termsByRank: [nameTerms, aliasTerms, aliasTerms + keywordTerms] };
  });
}

/**
 * Returns the exercises in which every word of `query` starts a word, in any language. Names that
 * start with the query come first, then other name matches, then aliases, then keywords.
 */
export function searchExercises(
  index: SearchIndex,
  query: string,
  equipmentFilter: EquipmentFilter | null,
): Exercise[] {
  const stems = query
    .split(/\s+/)
    .map((word) => removePluralEnding(splitWords(word).join('')))
    .filter((stem) => stem !== '');
  const patterns = stems.map((stem) => WORD_START + stem);
  const namePrefix = WORD_START + stems.join('');

  const matches: { exercise: Exercise; rank: number }[] = [];
  for (const { exercise, termsByRank } of index) {
    if (!matchesEquipment(exercise, equipmentFilter)) continue;
    const rank = termsByRank.findIndex((terms) =>
      patterns.every((pattern) => terms.includes(pattern)),
    );
    if (rank === -1) continue;
    matches.push({ exercise, rank: termsByRank[0].startsWith(namePrefix) ? -1 : rank });
  }
  return matches.sort((left, right) => left.rank - right.rank).map(({ exercise }) => exercise);
}

/**
 * Joins the suffixes of each term that begin at a word: "Knee push-ups" becomes
 * "|kneepushups|pushups|ups". One substring test then finds "push", "push-up" and "pushup".
 */
function encodeTerms(terms: string[]): string {
  let encodedTerms = '';
  for (const term of new Set(terms)) {
    const words = splitWords(term);
    words.forEach((_, index) => {
      encodedTerms += WORD_START + words.slice(index).join('');
    });
  }
  return encodedTerms;
}

function removePluralEnding(word: string): string {
  return word.replace(/^(.{3,}?)e?s$/, '$1');
}

function matchesEquipment({ equipment }: Exercise, filter: EquipmentFilter | null): boolean {
  if (filter === null) return true;
  return filter === 'none' ? equipment.length === 0 : equipment.includes(filter);
}
