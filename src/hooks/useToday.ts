import { useCallback, useSyncExternalStore } from 'react';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import { useAppStores } from './useAppStores';

/** Returns the current date, which is re-read on each render and on return to the foreground. */
export function useToday(): LocalDate {
  const { appLifecycle, clock } = useAppStores().services;
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribeToForeground(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getEpochMs()));
}
