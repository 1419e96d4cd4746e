import { useCallback, useSyncExternalStore } from 'react';
import {
  getRemainingMs,
  getRemainingSec,
  type WorkoutState,
} from '../../domain/workout/workoutState';
import type { CancelTimeout } from '../../services/clock';
import { useAppStores } from '../useAppStores';

/** Returns the whole seconds left in a countdown or a rest, and re-renders as each one passes. */
export function useRemainingSec(workout: WorkoutState): number {
  const { clock } = useAppStores().services;

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimeout: CancelTimeout | undefined;
      function scheduleNextSecond(): void {
        const remainingMs = getRemainingMs(workout, clock.getMonotonicMs());
        if (remainingMs === 0) return;
        cancelTimeout = clock.scheduleTimeout(
          () => {
            notify();
            scheduleNextSecond();
          },
          Math.ceil(remainingMs % 1000) || 1000,
        );
      }
      if (workout.phase === 'rest' || workout.phase === 'countdown') scheduleNextSecond();
      return () => cancelTimeout?.();
    },
    [clock, workout],
  );

  return useSyncExternalStore(subscribe, () => getRemainingSec(workout, clock.getMonotonicMs()));
}
