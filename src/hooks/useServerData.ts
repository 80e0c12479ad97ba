import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { AppError } from '@/domain/errors';
import { invalidateResources } from '@/query/queryKeys';
import type { DataQuery, PagedQuery, PagedQueryState, QueryState } from '@/query/queryTypes';
import { applyChanges } from '@/query/recordChanges';

import { useAccount } from './useAccount';
import { usePendingChanges } from './usePendingMutations';

/** Cached server data with the queued edits applied. */
export function useServerData<Data>(query: DataQuery<Data>): QueryState<Data> {
  const { api } = useAccount();
  const {
    data: serverData,
    error,
    refetch,
  } = useQuery({ queryKey: query.key, queryFn: () => query.fetchData(api) });
  const changes = usePendingChanges(query.key);
  const data = useMemo(() => applyChanges(serverData, changes), [serverData, changes]);
  return { data, error, refetch };
}

/** useServerData for a list that loads page by page. */
export function usePagedList<Item>(query: PagedQuery<Item>): PagedQueryState<Item> {
  const { api } = useAccount();
  const result = useInfiniteQuery({
    queryKey: query.key,
    queryFn: ({ pageParam }) => query.fetchPage(api, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = result.data?.pages;
  const changes = usePendingChanges(query.key);
  const data = useMemo(
    () =>
      applyChanges(
        pages?.flatMap((page) => page.items),
        changes,
      ),
    [pages, changes],
  );
  return {
    data,
    error: result.error,
    refetch: result.refetch,
    hasNextPage: result.hasNextPage,
    fetchNextPage: () => {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** One pet's records from a list that holds those of all pets. */
export function usePetRecords<Item extends { petId: string }>(
  query: DataQuery<Item[]>,
  petId: string,
): QueryState<Item[]> {
  const state = useServerData(query);
  const data = useMemo(
    () => state.data?.filter((record) => record.petId === petId),
    [state.data, petId],
  );
  return { ...state, data };
}

export function useListedRecord<Item extends { id: string }>(
  query: DataQuery<Item[]>,
  id: string | null,
): QueryState<Item> {
  return selectRecord(useServerData(query), id);
}

/** One record from a list. Its absence from the list is a not_found error. */
export function selectRecord<Item extends { id: string }>(
  state: QueryState<Item[]>,
  id: string | null,
): QueryState<Item> {
  const data = state.data?.find((record) => record.id === id);
  return {
    ...state,
    data,
    error: state.data && !data ? new AppError({ code: 'not_found' }) : state.error,
  };
}

/** Puts a record that the server has just created at the start of a cached list. */
export function useCacheInsert<Item extends { id: string }>({
  key,
}: DataQuery<Item[]>): (record: Item) => void {
  const { queryClient } = useAccount();
  return (record) => {
    queryClient.setQueryData<Item[]>(key, (records = []) =>
      applyChanges(records, [{ action: 'create', key, record }]),
    );
    void invalidateResources(queryClient, [key[0]]);
  };
}
