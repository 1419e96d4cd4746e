import { useState } from 'react';
import type { Exercise } from '../../domain/exercises/exercise';
import type { WorkoutWithSets } from '../../domain/history/historyPage';
import { createExerciseSet, createFollowingSet } from '../../domain/history/setForm';
import type { SetRecord } from '../../domain/history/workoutRecords';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStores } from '../useAppStores';
import { useLanguage } from '../useLanguage';
import { useWorkoutEdits } from './useWorkoutEdits';

export interface SetDraft {
  set: SetRecord;
  /** One-based, within the exercise. */
  setNumber: number;
  isNew: boolean;
  /** Differs for each opening of the sheet, so that its form starts afresh. */
  formKey: string;
}

type SheetName = 'set' | 'exercise' | 'deleteWorkout';

interface WorkoutEditor {
  openSheet: SheetName | null;
  setOpenSheet(name: SheetName | null): void;
  /** Stays set while its sheet closes. */
  draft: SetDraft | null;
  editSet(set: SetRecord, setNumber: number): void;
  addSet(exerciseSets: readonly SetRecord[]): void;
  addExercise(exercise: Exercise): void;
  saveSet(set: SetRecord): Promise<void>;
  deleteSet(set: SetRecord): Promise<void>;
  deleteWorkout(): Promise<void>;
}

export function useWorkoutEditor({ workout, sets }: WorkoutWithSets): WorkoutEditor {
  const { createId } = useAppStores().services;
  const language = useLanguage();
  const navigation = useAppNavigation();
  const edits = useWorkoutEdits(workout.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [draft, setDraft] = useState<SetDraft | null>(null);

  function openDraft(set: SetRecord, setNumber: number, isNew: boolean): void {
    setDraft({ set, setNumber, isNew, formKey: createId() });
    setOpenSheet('set');
  }

  function addSet(exerciseSets: readonly SetRecord[]): void {
    const set = createFollowingSet(exerciseSets[exerciseSets.length - 1], createId());
    openDraft(set, exerciseSets.length + 1, true);
  }

  return {
    openSheet,
    setOpenSheet,
    draft,
    addSet,
    editSet: (set, setNumber) => openDraft(set, setNumber, false),
    addExercise(exercise) {
      const exerciseSets = sets.filter(
        (set) => set.exerciseId === exercise.id && set.countMode === exercise.countMode,
      );
      if (exerciseSets.length > 0) return addSet(exerciseSets);
      const identity = { id: createId(), exerciseName: exercise.names[language] };
      openDraft(createExerciseSet(exercise, identity, workout, sets), 1, true);
    },
    async saveSet(set) {
      if (await (draft?.isNew ? edits.addSet(set) : edits.updateSet(set))) setOpenSheet(null);
    },
    async deleteSet(set) {
      // A workout without sets is not kept, so deleting the only set asks about the workout.
      if (sets.length === 1) setOpenSheet('deleteWorkout');
      else if (await edits.deleteSet(set)) setOpenSheet(null);
    },
    async deleteWorkout() {
      setOpenSheet(null);
      if (await edits.deleteWorkout()) navigation.goBack();
    },
  };
}
