import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ActiveWorkout } from '../../components/history/ActiveWorkout';
import { WorkoutEditor } from '../../components/history/WorkoutEditor';
import { WorkoutFallback } from '../../components/history/WorkoutFallback';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useWorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate, formatTime } from '../../src/i18n/formatDate';
import type { RootStackParamList } from '../../src/routes';

export function WorkoutDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'WorkoutDetail'>): ReactNode {
  const language = useLanguage();
  const query = useWorkoutDetails(route.params.workoutId);
  const details = query.data;
  if (!details) {
    return (
      <Screen>
        <WorkoutFallback query={query} />
      </Screen>
    );
  }

  const { localDate, startedAt, status } = details.workout;
  return (
    <Screen
      title={formatDate(localDate, 'dateWithWeekday', language)}
      headerAction={<Text color="textMuted">{formatTime(startedAt, language)}</Text>}
    >
      {status === 'active' ? (
        <ActiveWorkout details={details} />
      ) : (
        <WorkoutEditor details={details} />
      )}
    </Screen>
  );
}
