import { useEffect, useState } from 'react';
import { useAppStores } from '../useAppStores';

/** Returns the whole seconds since the epoch time `startedAt`, updated every second. */
export function useElapsedSec(startedAt: number): number {
  const { clock } = useAppStores().services;
  const [nowEpochMs, setNowEpochMs] = useState(() => clock.getEpochMs());

  // A JavaScript timer is right here: it stops with the screen, when nobody can read the value.
  useEffect(() => {
    const intervalId = setInterval(() => setNowEpochMs(clock.getEpochMs()), 1000);
    return () => clearInterval(intervalId);
  }, [clock]);

  return Math.max(0, Math.floor((nowEpochMs - startedAt) / 1000));
}
