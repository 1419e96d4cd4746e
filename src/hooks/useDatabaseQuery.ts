import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { DatabaseTask } from '../db/database';
import { useAppStores } from './useAppStores';

/**
 * Reads from the database and re-reads after a write. `queryKey` starts with the data's scope,
 * 'history' or 'body', and lists every value that `task` depends on.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  task: DatabaseTask<Result>,
): UseQueryResult<Result> {
  const { database } = useAppStores();
  return useQuery({ queryKey, queryFn: () => database.read(task) });
}
