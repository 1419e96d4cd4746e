import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutState } from '../../domain/workout/workoutState';
import { useAppNavigation, useOpenTab } from '../useAppNavigation';
import { useAppStores, useShowToast } from '../useAppStores';
import { isAnyInputUnsaved } from '../useUnsavedInput';

/**
 * Opens the summary when a workout is finished, from any screen, and returns to Train when a voice
 * command goes on training. Neither interrupts a form with unsaved input.
 */
export function useSummaryRouting(): void {
  const { t } = useTranslation();
  const { workoutStore } = useAppStores();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const showToast = useShowToast();

  useEffect(() => {
    function presentFinishedWorkout(workoutId: string): void {
      if (!isAnyInputUnsaved()) return navigation.push('WorkoutSummary', { workoutId });
      showToast({
        message: t('history.summary.saved'),
        tone: 'success',
        action: {
          label: t('common.undo'),
          onPress: () => workoutStore.getState().continueWorkout(workoutId),
        },
      });
    }

    function closeSummary(): void {
      const isSummaryOpen = navigation.getState().routes.at(-1)?.name === 'WorkoutSummary';
      if (isSummaryOpen && !isAnyInputUnsaved()) openTab('Train');
    }

    return workoutStore.subscribe(({ summaryWorkoutId, workout }, previous) => {
      if (summaryWorkoutId !== null && summaryWorkoutId !== previous.summaryWorkoutId)
        presentFinishedWorkout(summaryWorkoutId);
      else if (isTrainingEvent(workout, previous.workout)) closeSummary();
    });
  }, [navigation, openTab, showToast, t, workoutStore]);
}

function isTrainingEvent(workout: WorkoutState, previous: WorkoutState): boolean {
  return (
    workout.session !== null ||
    workout.exercise?.id !== previous.exercise?.id ||
    workout.parameters !== previous.parameters
  );
}
