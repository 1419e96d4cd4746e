import { useMemo } from 'react';
import { listQueueExercises } from '../domain/workout/exerciseQueue';
import type { ExerciseQueue } from '../domain/workout/workoutState';
import { useOpenTab } from './useAppNavigation';
import { useAppStores } from './useAppStores';

/** Each function loads an exercise and a strip on Train and shows Train. None begins counting. */
interface StartActions {
  startCategory(categoryId: string): void;
  startExercise(exerciseId: string): void;
  /** Loads `firstExerciseId`, or else the first exercise of the day that is not deleted. */
  startPlanDay(exerciseIds: string[], firstExerciseId?: string): void;
}

export function useStartExercises(): StartActions {
  const { catalogStore, workoutStore } = useAppStores();
  const openTab = useOpenTab();

  return useMemo(() => {
    function startQueue(queue: ExerciseQueue, firstExerciseId?: string): void {
      const exerciseId =
        firstExerciseId ?? listQueueExercises(queue, catalogStore.getState().catalog).at(0)?.id;
      if (exerciseId === undefined) return;
      workoutStore.getState().selectQueue(queue, exerciseId);
      openTab('Train');
    }

    return {
      startCategory: (categoryId) => startQueue({ kind: 'category', categoryId }),
      startPlanDay: (exerciseIds, firstExerciseId) =>
        startQueue({ kind: 'plan', exerciseIds }, firstExerciseId),
      startExercise(exerciseId) {
        const exercise = catalogStore.getState().catalog.exercisesById.get(exerciseId);
        if (exercise) startQueue({ kind: 'category', categoryId: exercise.categoryId }, exerciseId);
      },
    };
  }, [catalogStore, openTab, workoutStore]);
}
