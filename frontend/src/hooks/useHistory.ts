import { HISTORY_PAGE_SIZE, type HistoryQuery } from '@duckrow/domain/sync';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from '../providers/client-context';

export interface History<Item> {
  items: Item[];
  isLoading: boolean;
  error: Error | null;
  /** Fetches the next page, or the one that failed. */
  loadMore: () => void;
}

const FIRST_PAGE: HistoryQuery = {};

/** Pages of what is too old for the cache, newest first. `timeOf` gives the instant that the route orders by. */
export function useHistory<Item extends { id: string }>(
  url: string,
  filter: object,
  timeOf: (item: Item) => string | null,
): History<Item> {
  const { api } = useClient();
  const query = useInfiniteQuery({
    queryKey: [url, filter],
    queryFn: ({ pageParam, signal }) =>
      api<Item[]>({ method: 'GET', url, params: { ...filter, ...pageParam }, signal }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page): HistoryQuery | undefined => {
      const last = page[HISTORY_PAGE_SIZE - 1];
      return last && { before: timeOf(last) ?? undefined, beforeId: last.id };
    },
  });
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  function loadMore(): void {
    if (query.isFetching) return;
    if (query.hasNextPage) void query.fetchNextPage();
    else if (query.isError) void query.refetch();
  }

  return { items, isLoading: query.isFetching, error: query.error, loadMore };
}
