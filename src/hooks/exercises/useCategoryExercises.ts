import type { Exercise } from '../../domain/exercises/exercise';
import { useCatalog } from '../useAppStores';

/** Returns no exercises for a null or deleted category. */
export function useCategoryExercises(categoryId: string | null): Exercise[] {
  const { exercisesByCategoryId } = useCatalog();
  return (categoryId === null ? undefined : exercisesByCategoryId.get(categoryId)) ?? [];
}
