import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useCatalogActions } from '../../src/hooks/exercises/useCatalogActions';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { DeleteSheet } from './DeleteSheet';
import { EditableList } from './EditableList';

/** Edits, deletes and reorders the exercises of one category. */
export function ExerciseEditor({ exercises }: { exercises: Exercise[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteExercise, reorderExercises } = useCatalogActions();
  const [exerciseToDelete, setExerciseToDelete] = useState<Exercise | null>(null);

  return (
    <>
      <EditableList
        items={exercises}
        getPosterId={({ id }) => id}
        onEdit={({ id }) => navigation.navigate('ExerciseForm', { exerciseId: id })}
        onDelete={setExerciseToDelete}
        onReorder={reorderExercises}
      />
      <DeleteSheet
        item={exerciseToDelete}
        message={t('exercises.editing.deleteExerciseMessage')}
        onDelete={deleteExercise}
        onClose={() => setExerciseToDelete(null)}
      />
    </>
  );
}
