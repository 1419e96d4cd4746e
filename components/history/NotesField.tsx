import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Workout } from '../../src/domain/history/workoutRecords';
import { useNotesDraft } from '../../src/hooks/history/useNotesDraft';
import { DiscardSheet } from '../ui/DiscardSheet';
import { TextField } from '../ui/TextField';

/** Saves itself, also when the user leaves the screen. */
export function NotesField({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { notes, setNotes, isLeaveBlocked, discardAndLeave, cancelLeave } = useNotesDraft(workout);
  return (
    <>
      <TextField
        label={t('history.workout.notes')}
        placeholder={t('history.workout.notesPlaceholder')}
        value={notes}
        onChangeText={setNotes}
        multiline
      />
      <DiscardSheet isVisible={isLeaveBlocked} onDiscard={discardAndLeave} onCancel={cancelLeave} />
    </>
  );
}
