import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatabaseTask } from '../db/database';
import { useAppStores, useShowToast } from './useAppStores';

/** Returns a function that awaits a write, shows a toast if it fails, and reports success. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        showToast({ message: t('common.saveFailed'), tone: 'error' });
        return false;
      }
    },
    [showToast, t],
  );
}

/** Like `useSave`, for a transaction. It then refreshes the queries of `scope`. */
export function useDatabaseWrite(
  scope: 'history' | 'body',
): (task: DatabaseTask<unknown>) => Promise<boolean> {
  const { database, queryClient } = useAppStores();
  const save = useSave();
  return useCallback(
    async (task) => {
      const isSaved = await save(database.write(task));
      if (isSaved) await queryClient.invalidateQueries({ queryKey: [scope] });
      return isSaved;
    },
    [database, queryClient, save, scope],
  );
}
