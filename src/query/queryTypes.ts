import { hasErrorCode } from '@/domain/errors';
import { ApiClient } from '@/network/ApiClient';
import type { Page } from '@/network/pages';

import type { ResourceKey } from './queryKeys';

export interface DataQuery<Data> {
  key: ResourceKey;
  fetchData: (api: ApiClient) => Promise<Data>;
}

export interface PagedQuery<Item> {
  key: ResourceKey;
  fetchPage: (api: ApiClient, cursor: string | undefined) => Promise<Page<Item>>;
}

export interface QueryState<Data> {
  /** Undefined until there is data from the server or the cache. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<{ error: Error | null }>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

/** Cached data outlasts a failed refetch, unless the record no longer exists. */
export function hasDisplayableData<Data>(
  query: QueryState<Data>,
): query is QueryState<Data> & { data: Data } {
  return query.data !== undefined && !hasErrorCode(query.error, 'not_found');
}
