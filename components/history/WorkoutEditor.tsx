import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { useWorkoutEditor } from '../../src/hooks/history/useWorkoutEditor';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { ExerciseChoices } from './ExerciseChoices';
import { ExerciseSetCards } from './ExerciseSetCards';
import { NotesField } from './NotesField';
import { SetSheet } from './SetSheet';
import { WorkoutNameButton } from './WorkoutNameButton';
import { WorkoutStats } from './WorkoutStats';

/** The detail of a finished workout. The parent spaces the children. */
export function WorkoutEditor({ details }: { details: WorkoutDetails }): ReactNode {
  const { t } = useTranslation();
  const editor = useWorkoutEditor(details);
  const { draft, openSheet, setOpenSheet } = editor;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <WorkoutNameButton details={details} variant="heading" />
      <WorkoutStats details={details} />
      <ExerciseSetCards details={details} editor={editor} />
      <Button
        variant="tonal"
        icon="add"
        label={t('history.workout.addExercise')}
        onPress={() => setOpenSheet('exercise')}
      />
      <NotesField workout={details.workout} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('history.workout.delete')}
        onPress={() => setOpenSheet('deleteWorkout')}
      />

      {draft && (
        <SetSheet
          key={draft.formKey}
          isVisible={openSheet === 'set'}
          draft={draft}
          onSave={editor.saveSet}
          onDelete={editor.deleteSet}
          onClose={closeSheet}
        />
      )}
      <Sheet
        isVisible={openSheet === 'exercise'}
        title={t('history.workout.addExercise')}
        onClose={closeSheet}
      >
        <ExerciseChoices onChoose={editor.addExercise} />
      </Sheet>
      <ConfirmSheet
        isVisible={openSheet === 'deleteWorkout'}
        title={t('history.workout.deleteTitle')}
        message={t('history.workout.deleteMessage', { count: details.sets.length })}
        confirmLabel={t('history.workout.delete')}
        onConfirm={() => void editor.deleteWorkout()}
        onCancel={closeSheet}
      />
    </>
  );
}
