import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Database } from '../../db/database';
import { findLatestLoads } from '../../db/repositories/loadRepository';
import type { CatalogStore } from '../catalogStore';

export interface LatestLoadsDependencies {
  database: Database;
  queryClient: QueryClient;
  catalogStore: CatalogStore;
}

/**
 * Keeps each exercise's last load in memory, because "bench press, start" reads it back at once.
 * As a 'history' query, it is re-read whenever a set is saved, edited or imported.
 */
export async function watchLatestLoads({
  database,
  queryClient,
  catalogStore,
}: LatestLoadsDependencies): Promise<() => ReadonlyMap<string, number>> {
  const options = {
    queryKey: ['history', 'latestLoads'],
    queryFn: () =>
      database.read((connection) =>
        findLatestLoads(connection, [...catalogStore.getState().catalog.exercisesById.keys()]),
      ),
  };
  let latestLoads = await queryClient.fetchQuery(options);
  new QueryObserver(queryClient, options).subscribe(({ data }) => {
    if (data) latestLoads = data;
  });
  return () => latestLoads;
}
