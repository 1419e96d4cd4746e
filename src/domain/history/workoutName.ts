import { BUNDLED_EXERCISES_BY_ID } from '../exercises/bundledCatalog';
import type { Language, Localized } from '../language';
import type { SetRecord, Workout } from './workoutRecords';

export interface NamingContext {
  language: Language;
  /** The name of the plain counter in `language`. */
  counterName: string;
}

export const MAX_WORKOUT_NAME_LENGTH = 80;

type NamedSet = Pick<SetRecord, 'exerciseId' | 'exerciseName'>;

const NAME_SEPARATORS: Localized = { en: ', ', id: ', ', zh: '、' };

/** Returns the name stored with the set, translated when it is a bundled name. */
export function getSetName(set: NamedSet, context: NamingContext): string {
  if (set.exerciseName === '') return context.counterName;
  const names = BUNDLED_EXERCISES_BY_ID.get(set.exerciseId ?? '')?.names;
  const isBundledName = names !== undefined && Object.values(names).includes(set.exerciseName);
  return isBundledName ? names[context.language] : set.exerciseName;
}

/** Joins the distinct exercise names in order. Plain counter sets name a workout only alone. */
export function getAutomaticName(sets: readonly NamedSet[], context: NamingContext): string {
  const names = sets
    .filter((set) => set.exerciseName !== '')
    .map((set) => getSetName(set, context));
  return [...new Set(names)].join(NAME_SEPARATORS[context.language]) || context.counterName;
}

export function getWorkoutName(
  workout: Pick<Workout, 'customName'>,
  sets: readonly NamedSet[],
  context: NamingContext,
): string {
  return workout.customName ?? getAutomaticName(sets, context);
}

/** Returns null, which keeps the name automatic, for a blank or unchanged `typedName`. */
export function toCustomName(typedName: string, automaticName: string): string | null {
  const name = typedName.trim();
  return name === '' || name === automaticName ? null : name;
}
