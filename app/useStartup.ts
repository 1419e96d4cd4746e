import { useEffect, useState } from 'react';
import type { Services } from '../src/services/services';
import { createAppStores, type AppStores } from '../src/store/appStores';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; retry: () => void };

// Android can destroy and recreate the activity while a workout runs in the background. The new
// root component must join the running stores, or two counters would speak and write at once.
const storesByServices = new WeakMap<Services, Promise<AppStores>>();

export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    function startApp(): void {
      const storesPromise = storesByServices.get(services) ?? createAppStores(services);
      storesByServices.set(services, storesPromise);
      storesPromise.then(
        (stores) => setStartup({ status: 'ready', stores }),
        () => {
          storesByServices.delete(services);
          setStartup({ status: 'failed', retry: startApp });
        },
      );
    }
    startApp();
  }, [services]);

  return startup;
}
