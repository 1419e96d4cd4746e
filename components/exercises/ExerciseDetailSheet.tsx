import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog, useWorkoutStore } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ExerciseDetails } from './ExerciseDetails';

interface ExerciseDetailSheetProps {
  /** Null hides the sheet. */
  exerciseId: string | null;
  onClose: () => void;
}

export function ExerciseDetailSheet({ exerciseId, onClose }: ExerciseDetailSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exercisesById } = useCatalog();
  const dispatchCommands = useWorkoutStore((state) => state.dispatchCommands);
  const loadedId = useWorkoutStore((state) => state.workout.exercise?.id);
  const exercise = exerciseId === null ? undefined : exercisesById.get(exerciseId);

  function loadExercise(id: string): void {
    dispatchCommands([{ type: 'loadExercise', exerciseId: id }], 'button');
    onClose();
  }

  return (
    <Sheet
      isVisible={exercise !== undefined}
      title={exercise?.names[language] ?? ''}
      onClose={onClose}
    >
      {exercise && <ExerciseDetails exercise={exercise} />}
      {exercise && exercise.id !== loadedId && (
        <Button icon="play" label={t('common.start')} onPress={() => loadExercise(exercise.id)} />
      )}
    </Sheet>
  );
}
