import { useCallback } from 'react';
import type { WorkoutCommand } from '../../domain/workout/commands';
import type { CommandResult } from '../../store/workout/workoutStore';
import { useAppStores, useShowToast } from '../useAppStores';

/** Returns the function that a button calls. A refused command shows its reason in a toast. */
export function useSendCommand(): (command: WorkoutCommand) => CommandResult {
  const { workoutStore } = useAppStores();
  const showToast = useShowToast();
  return useCallback(
    (command) => {
      const result = workoutStore.getState().dispatchCommands([command], 'button');
      if (!result.isAccepted) showToast({ message: result.text, tone: 'info' });
      return result;
    },
    [showToast, workoutStore],
  );
}
