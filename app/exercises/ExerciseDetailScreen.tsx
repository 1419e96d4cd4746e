import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedItemScreen } from '../../components/exercises/DeletedItemScreen';
import { EditToggle } from '../../components/exercises/EditToggle';
import { ExerciseDetails } from '../../components/exercises/ExerciseDetails';
import { ExerciseProgress } from '../../components/history/ExerciseProgress';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useCatalog } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useStartExercises } from '../../src/hooks/useStartExercises';
import type { RootStackParamList } from '../../src/routes';

export function ExerciseDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'ExerciseDetail'>): ReactNode {
  const { exerciseId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const exercise = useCatalog().exercisesById.get(exerciseId);
  const { startExercise } = useStartExercises();
  if (!exercise) return <DeletedItemScreen />;

  return (
    <Screen
      title={exercise.names[language]}
      headerAction={
        <EditToggle onPress={() => navigation.navigate('ExerciseForm', { exerciseId })} />
      }
      footer={
        <Button icon="play" label={t('common.start')} onPress={() => startExercise(exerciseId)} />
      }
    >
      <ExerciseDetails exercise={exercise} />
      <ExerciseProgress exercise={exercise} />
    </Screen>
  );
}
