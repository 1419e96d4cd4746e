import type { CatalogState } from '../../store/catalogStore';
import { useAppStores } from '../useAppStores';

type CatalogActions = Omit<CatalogState, 'catalog' | 'deletedBuiltInCount'>;

/** The actions never change, so this does not subscribe to the store. */
export function useCatalogActions(): CatalogActions {
  return useAppStores().catalogStore.getState();
}
