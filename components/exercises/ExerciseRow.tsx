import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useStartExercises } from '../../src/hooks/useStartExercises';
import { formatVolume } from '../../src/i18n/formatVolume';
import { CatalogRow } from './CatalogRow';

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
}: {
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { startExercise } = useStartExercises();
  const { id, names, equipment } = exercise;
  const mainEquipment = equipment.slice(0, 1).map((item) => t(`exercises.equipment.${item}`));

  return (
    <CatalogRow
      name={names[language]}
      caption={[formatVolume(exercise, t), ...mainEquipment].join(' · ')}
      posterId={id}
      onOpen={() => navigation.navigate('ExerciseDetail', { exerciseId: id })}
      onStart={() => startExercise(id)}
    />
  );
});
