import { useEffect } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStores } from '../useAppStores';

/** Opens the summary when a workout is finished, by button or by voice, from any screen. */
export function useSummaryNavigation(): void {
  const { workoutStore } = useAppStores();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      workoutStore.subscribe(({ summaryWorkoutId }, previous) => {
        if (summaryWorkoutId === null || summaryWorkoutId === previous.summaryWorkoutId) return;
        navigation.push('WorkoutSummary', { workoutId: summaryWorkoutId });
      }),
    [navigation, workoutStore],
  );
}
