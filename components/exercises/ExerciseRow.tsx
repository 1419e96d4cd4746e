import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useStartExercise } from '../../src/hooks/exercises/useStartExercise';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useLanguage } from '../../src/hooks/useLanguage';
import { CatalogRow } from './CatalogRow';

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
}: {
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const startExercise = useStartExercise();
  const { id, names, sets, reps, countMode, isUnilateral, equipment } = exercise;

  const count = countMode === 'seconds' ? t('common.seconds', { value: reps }) : String(reps);
  const volume = `${sets} × ${isUnilateral ? t('common.eachSide', { value: count }) : count}`;
  const mainEquipment = equipment.slice(0, 1).map((item) => t(`exercises.equipment.${item}`));

  return (
    <CatalogRow
      name={names[language]}
      caption={[volume, ...mainEquipment].join(' · ')}
      posterId={id}
      onOpen={() => navigation.navigate('ExerciseDetail', { exerciseId: id })}
      onStart={() => startExercise(exercise)}
    />
  );
});
