import leven from 'leven';

import type { NameEntry, Vocabulary } from './createVocabulary';
import { getCharacterMask } from './createVocabulary';
import { visitPhrases } from './phraseIndex';
import { isHanText } from './splitWords';
import type { Token, TokenLattice } from './token';

/** Above zero, so that a command wins over a custom exercise with the same name. */
const EXACT_NAME_COST = 1.5;
const STEMMED_NAME_COST = 2;
const MISSPELLED_NAME_COST = 20;
const PARTIAL_NAME_COST = 25;
const MAX_NAME_WORD_COUNT = 9;
const NUMERIC_PATTERN = /^[\d.]+$/;

function listExerciseIds(entries: readonly NameEntry[]): string[] {
  return [...new Set(entries.map(({ exerciseId }) => exerciseId))];
}

function createNameToken(entries: readonly NameEntry[], nextIndex: number, cost: number): Token {
  const bestRank = Math.min(...entries.map(({ rank }) => rank));
  return {
    // A bare number never acts, even if an exercise has it as its name.
    kind: NUMERIC_PATTERN.test(entries[0].stemKey) ? 'uncertainName' : 'exerciseName',
    nextIndex,
    cost,
    exerciseIds: listExerciseIds(entries.filter(({ rank }) => rank === bestRank)),
  };
}

/** Adds a token for each name or alias that occurs literally or with the same stems. */
export function addNameTokens(
  lattice: TokenLattice,
  texts: readonly string[],
  stems: readonly string[],
  vocabulary: Vocabulary,
): void {
  lattice.forEach((tokens, index) => {
    visitPhrases(vocabulary.exactNameIndex, texts, index, (entries, nextIndex) => {
      tokens.push(createNameToken(entries, nextIndex, EXACT_NAME_COST));
    });
    visitPhrases(vocabulary.stemmedNameIndex, stems, index, (entries, nextIndex) => {
      tokens.push(createNameToken(entries, nextIndex, STEMMED_NAME_COST));
    });
  });
}

/** A short word is one edit away from many ordinary words, so it must match exactly. */
function getMaxDistance(key: string): number {
  const [oneEditLength, twoEditLength] = isHanText(key) ? [4, 7] : [6, 11];
  return Number(key.length >= oneEditLength) + Number(key.length >= twoEditLength);
}

function hasAtMostBits(mask: number, bitCount: number): boolean {
  let remainingMask = mask;
  for (let index = 0; index < bitCount; index++) remainingMask &= remainingMask - 1;
  return remainingMask === 0;
}

function findMisspelledName(key: string, nextIndex: number, vocabulary: Vocabulary): Token | null {
  const maxDistance = getMaxDistance(key);
  const mask = getCharacterMask(key);
  let bestDistance = maxDistance;
  let bestEntries: NameEntry[] = [];
  for (let length = key.length - maxDistance; length <= key.length + maxDistance; length++) {
    for (const entry of vocabulary.entriesByKeyLength.get(length) ?? []) {
      if (!hasAtMostBits(mask ^ entry.characterMask, 2 * maxDistance)) continue;
      const distance = leven(key, entry.stemKey, { maxDistance: maxDistance + 1 });
      if (distance < bestDistance) [bestDistance, bestEntries] = [distance, []];
      if (distance === bestDistance) bestEntries.push(entry);
    }
  }
  if (bestEntries.length === 0) return null;
  const cost = MISSPELLED_NAME_COST + bestDistance;
  const exerciseIds = listExerciseIds(bestEntries);
  return { kind: 'exerciseName', nextIndex, cost, isApproximate: true, exerciseIds };
}

/** Finds the names that contain all of `stems`, in any order. */
function findPartialName(stems: string[], nextIndex: number, vocabulary: Vocabulary): Token | null {
  const key = stems.join('');
  const entries = (vocabulary.entriesByStem.get(stems[0]) ?? [])
    .filter((entry) => stems.every((stem) => entry.stems.includes(stem)))
    .sort((a, b) => a.stems.length - b.stems.length || a.rank - b.rank);
  if (entries.length === 0 || key.length < 2) return null;

  const reorderedEntries = entries.filter(({ stemKey }) => stemKey.length === key.length);
  const exerciseIds = listExerciseIds(reorderedEntries.length > 0 ? reorderedEntries : entries);
  // A shared last word, such as "press", names a family of exercises. "side" names none.
  const isFamilyName =
    listExerciseIds(entries.filter(({ stemKey }) => stemKey.endsWith(key))).length > 2;
  const isSpecific = isHanText(key)
    ? new Set(stems).size >= 4
    : new Set(stems.filter((stem) => stem.length > 2)).size >= 2;
  const kind = isFamilyName || isSpecific ? 'exerciseName' : 'uncertainName';
  return { kind, nextIndex, cost: PARTIAL_NAME_COST, isApproximate: true, exerciseIds };
}

/**
 * Adds tokens for misspelled and incomplete names. The search is slow, so it covers only the runs
 * of words that include both `firstIndex` and `lastIndex`.
 */
export function addApproximateNameTokens(
  lattice: TokenLattice,
  stems: readonly string[],
  [firstIndex, lastIndex]: [number, number],
  vocabulary: Vocabulary,
): void {
  const minStartIndex = Math.max(0, lastIndex + 1 - MAX_NAME_WORD_COUNT);
  for (let startIndex = minStartIndex; startIndex <= firstIndex; startIndex++) {
    const maxNextIndex = Math.min(stems.length, startIndex + MAX_NAME_WORD_COUNT);
    for (let nextIndex = lastIndex + 1; nextIndex <= maxNextIndex; nextIndex++) {
      const spanStems = stems.slice(startIndex, nextIndex).filter(Boolean);
      const token =
        findMisspelledName(spanStems.join(''), nextIndex, vocabulary) ??
        findPartialName(spanStems, nextIndex, vocabulary);
      if (token) lattice[startIndex].push(token);
    }
  }
}
