import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Workout } from '../../domain/history/workoutRecords';
import { useAppNavigation } from '../useAppNavigation';
import { useWorkoutEdits } from './useWorkoutEdits';

const AUTOSAVE_DELAY_MS = 600;

interface NotesDraft {
  notes: string;
  setNotes(notes: string): void;
  /** True after the user tried to leave the screen and the notes could not be saved. */
  isLeaveBlocked: boolean;
  discardAndLeave(): void;
  cancelLeave(): void;
}

/** Saves the notes after a pause in typing, and before the screen closes. */
export function useNotesDraft(workout: Workout): NotesDraft {
  const navigation = useAppNavigation();
  const { updateWorkout } = useWorkoutEdits(workout.id);
  // Until the user types, the stored notes show, which may be re-read after the first render.
  const [typedNotes, setNotes] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const notes = typedNotes ?? workout.notes;
  const isUnsaved = notes !== workout.notes;

  useEffect(() => {
    if (!isUnsaved) return;
    const timeoutId = setTimeout(() => void updateWorkout({ notes }), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isUnsaved, notes, updateWorkout]);

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    void updateWorkout({ notes }).then((isSaved) =>
      isSaved ? navigation.dispatch(action) : setBlockedAction(action),
    );
  });

  return {
    notes,
    setNotes,
    isLeaveBlocked: blockedAction !== null,
    discardAndLeave: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
  };
}
