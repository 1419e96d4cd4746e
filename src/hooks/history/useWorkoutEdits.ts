import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatabaseTask } from '../../db/database';
import { deleteSet, insertSet, updateSet } from '../../db/repositories/setRepository';
import {
  advanceWorkoutVersion,
  deleteWorkout,
  updateWorkout,
} from '../../db/repositories/workoutRepository';
import type { SetRecord, Workout } from '../../domain/history/workoutRecords';
import { useAppStores, useShowToast } from '../useAppStores';
import { useDatabaseWrite } from '../useSave';

/** Each edit resolves to whether it was saved, and shows a failure itself. */
interface WorkoutEdits {
  updateWorkout(changes: Partial<Pick<Workout, 'customName' | 'notes'>>): Promise<boolean>;
  deleteWorkout(): Promise<boolean>;
  addSet(set: SetRecord): Promise<boolean>;
  updateSet(set: SetRecord): Promise<boolean>;
  /** Offers Undo. */
  deleteSet(set: SetRecord): Promise<boolean>;
}

/** Edits a finished workout. The workout store is the only writer of the active one. */
export function useWorkoutEdits(workoutId: string): WorkoutEdits {
  const { t } = useTranslation();
  const { clock } = useAppStores().services;
  const write = useDatabaseWrite('history');
  const showToast = useShowToast();

  return useMemo(() => {
    function writeEdit(task: DatabaseTask<void>): Promise<boolean> {
      return write(async (connection) => {
        await task(connection);
        await advanceWorkoutVersion(connection, workoutId, clock.getEpochMs());
      });
    }

    function addSet(set: SetRecord): Promise<boolean> {
      return writeEdit((connection) => insertSet(connection, set));
    }

    return {
      addSet,
      updateSet: (set) => writeEdit((connection) => updateSet(connection, set.id, set)),
      updateWorkout: (changes) =>
        writeEdit((connection) => updateWorkout(connection, workoutId, changes)),
      async deleteSet(set) {
        const isSaved = await writeEdit((connection) => deleteSet(connection, set.id));
        const action = { label: t('common.undo'), onPress: () => void addSet(set) };
        if (isSaved) showToast({ message: t('history.set.deleted'), tone: 'info', action });
        return isSaved;
      },
      async deleteWorkout() {
        const isSaved = await write((connection) => deleteWorkout(connection, workoutId));
        if (isSaved) showToast({ message: t('history.workout.deleted'), tone: 'info' });
        return isSaved;
      },
    };
  }, [clock, showToast, t, workoutId, write]);
}
