import type { Exercise } from '../../domain/exercises/exercise';
import { useOpenTab } from '../useAppNavigation';
import { useWorkoutStore } from '../useAppStores';

/** Returns a function that loads an exercise on Train, with its category in the strip. */
export function useStartExercise(): (exercise: Exercise) => void {
  const selectQueue = useWorkoutStore((state) => state.selectQueue);
  const openTab = useOpenTab();
  return ({ id, categoryId }) => {
    selectQueue({ kind: 'category', categoryId }, id);
    openTab('Train');
  };
}
