import type { Vocabulary } from './createVocabulary';
import { expandPhrases } from './expandPhrases';

/** The iOS recogniser accepts no more. */
const MAX_HINT_COUNT = 100;

/** Returns hints for the recogniser: commands, then the preferred exercises, then the others. */
export function getContextualStrings(
  { lexicon, namesById }: Vocabulary,
  preferredExerciseIds: readonly string[],
): string[] {
  const hints = new Set([
    ...expandPhrases(lexicon.grammar.hints),
    ...preferredExerciseIds.flatMap((exerciseId) => namesById.get(exerciseId) ?? []),
    ...namesById.values(),
  ]);
  return [...hints].slice(0, MAX_HINT_COUNT);
}
