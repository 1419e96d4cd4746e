import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseSetCards } from '../../components/history/ExerciseSetCards';
import { NotesField } from '../../components/history/NotesField';
import { SummaryHeadline } from '../../components/history/SummaryHeadline';
import { WorkoutFallback } from '../../components/history/WorkoutFallback';
import { WorkoutStats } from '../../components/history/WorkoutStats';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useStreak, useWorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { useOpenTab } from '../../src/hooks/useAppNavigation';
import { useWorkoutStore } from '../../src/hooks/useAppStores';
import type { RootStackParamList } from '../../src/routes';

export function WorkoutSummaryScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'WorkoutSummary'>): ReactNode {
  const { workoutId } = route.params;
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useWorkoutDetails(workoutId);
  const streak = useStreak();
  const continueWorkout = useWorkoutStore((state) => state.continueWorkout);
  const canContinue = useWorkoutStore(
    ({ workout }) => workout.finished?.session.workoutId === workoutId,
  );
  const details = query.data;

  const continueButton = (
    <Button
      variant="tonal"
      size="small"
      icon="play"
      label={t('history.summary.continue')}
      onPress={() => {
        continueWorkout(workoutId);
        openTab('Train');
      }}
      style={styles.continueButton}
    />
  );

  // The workout is already stored, and the notes save themselves as the screen closes.
  const saveButton = <Button label={t('common.save')} onPress={() => openTab('History')} />;

  return (
    <Screen headerAction={canContinue && continueButton} footer={saveButton}>
      {details ? (
        <>
          <SummaryHeadline details={details} />
          <WorkoutStats details={details} streakDayCount={streak.data?.dayCount} />
          {/* Read-only, because continuing resumes from the workout store's copy of the last set. */}
          <ExerciseSetCards details={details} />
          <NotesField workout={details.workout} />
        </>
      ) : (
        <WorkoutFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ continueButton: { flexShrink: 1 } });
