import { useTranslation } from 'react-i18next';
import type { SqlConnection } from '../../db/database';
import {
  deleteHeight,
  deleteShape,
  deleteWeight,
  upsertHeight,
  upsertShape,
  upsertWeight,
} from '../../db/repositories/bodyRepository';
import type { BodyEntry } from '../../domain/body/bodyHistory';
import { useShowToast } from '../useAppStores';
import { useDatabaseWrite } from '../useSave';

/** Returns a function that deletes an entry and offers Undo. `valueText` names it in the toast. */
export function useDeleteEntry(): (entry: BodyEntry, valueText: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const writeBody = useDatabaseWrite('body');
  return async (entry, valueText) => {
    if (!(await writeBody((connection) => deleteEntry(connection, entry)))) return;
    showToast({
      message: t('body.entries.deleted', { value: valueText }),
      tone: 'info',
      action: {
        label: t('common.undo'),
        onPress: () => void writeBody((connection) => restoreEntry(connection, entry)),
      },
    });
  };
}

function deleteEntry(connection: SqlConnection, entry: BodyEntry): Promise<void> {
  if ('kg' in entry) return deleteWeight(connection, entry.id);
  return 'cm' in entry ? deleteHeight(connection, entry.id) : deleteShape(connection, entry.id);
}

function restoreEntry(connection: SqlConnection, entry: BodyEntry): Promise<void> {
  if ('kg' in entry) return upsertWeight(connection, entry);
  return 'cm' in entry ? upsertHeight(connection, entry) : upsertShape(connection, entry);
}
