import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadHistoryPage } from '../../db/repositories/historyRepository';
import {
  createMonthSections,
  type HistoryCursor,
  type MonthSection,
} from '../../domain/history/historyPage';
import { useAppStores } from '../useAppStores';

interface HistoryList {
  /** Undefined until the first page has loaded, and after a failed re-read. */
  sections: MonthSection[] | undefined;
  hasNextPage: boolean;
  isError: boolean;
  refetch(): void;
  loadNextPage(): void;
}

export function useHistoryList(isVisible: boolean): HistoryList {
  const { database } = useAppStores();
  const { data, hasNextPage, isError, isFetching, isFetchNextPageError, refetch, fetchNextPage } =
    useInfiniteQuery({
      queryKey: ['history', 'pages'],
      queryFn: ({ pageParam }) =>
        database.read((connection) => loadHistoryPage(connection, pageParam)),
      initialPageParam: null as HistoryCursor | null,
      getNextPageParam: (page) => page.nextCursor,
      // A write re-reads every loaded page. A hidden list must not do that after each set.
      enabled: isVisible,
    });
  const sections = useMemo(() => data && createMonthSections(data.pages), [data]);

  return {
    sections: isError && !isFetchNextPageError ? undefined : sections,
    hasNextPage,
    isError,
    refetch: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    loadNextPage() {
      if (hasNextPage && !isFetching && !isError) void fetchNextPage();
    },
  };
}
