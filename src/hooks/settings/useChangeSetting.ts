import type { Settings } from '../../domain/settings';
import { useAppStores } from '../useAppStores';
import { useSave } from '../useSave';

type ChangeSetting = <Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
) => Promise<boolean>;

/** Returns a function that saves a setting, shows a failure, and reports success. */
export function useChangeSetting(): ChangeSetting {
  const { settingsStore } = useAppStores();
  const save = useSave();
  return (key, value) => save(settingsStore.getState().changeSetting(key, value));
}
