import { useState } from 'react';
import { getNextUpdatedAt } from '../../domain/backup/getNextUpdatedAt';
import type { DatedEntry } from '../../domain/body/bodyRecords';
import { useAppStores } from '../useAppStores';

/**
 * Returns a function that gives the `id` and `updatedAt` of the entry being saved. The id is fixed
 * for the life of the form, so that submitting twice saves one entry.
 */
export function useEntryStamp(
  editedEntry: DatedEntry | undefined,
): () => Pick<DatedEntry, 'id' | 'updatedAt'> {
  const { services } = useAppStores();
  const [id] = useState(() => editedEntry?.id ?? services.createId());
  return () => ({ id, updatedAt: getNextUpdatedAt(editedEntry, services.clock.getEpochMs()) });
}
