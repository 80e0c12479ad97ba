import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { isResource, type ResourceKey } from './queryKeys';
import { isPagedData } from './recordChanges';
import { ScopedStorage } from './ScopedStorage';

// Android's AsyncStorage holds 6 MB in all and about 2 MB in one entry, and the queue needs room
// too. These limits bound what is stored; the cache in memory is complete.
const MAX_STORED_LIST_LENGTH = 3000;
const MAX_STORED_DETAIL_COUNT = 40;

const KEY_PREFIX = 'query';

export interface CachePersistence {
  /** Resolves when every change to the cache so far has been written. */
  waitForWrites: () => Promise<void>;
  stopPersisting: () => void;
}

/** Restores the stored queries into queryClient, and from then on stores each query that changes. */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: ScopedStorage,
): Promise<CachePersistence> {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    maxAge: Infinity,
    serialize: serializeQuery,
  });
  await persister.restoreQueries(queryClient);

  const detailQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.queryKey.length === 3 });
  detailQueries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  for (const { queryHash } of detailQueries.slice(MAX_STORED_DETAIL_COUNT)) {
    await storage.removeItem(`${KEY_PREFIX}-${queryHash}`);
  }
  // Restored data shows at once, and is refetched when a screen first uses it.
  await queryClient.invalidateQueries();

  let pendingWrites = Promise.resolve();
  const stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    const queryKey = event.query.queryKey as ResourceKey;
    if (event.type !== 'updated' || event.action.type !== 'success' || !isResource(queryKey[0]))
      return;
    pendingWrites = pendingWrites
      .then(() => persister.persistQueryByKey(queryKey, queryClient))
      // The server still has this data, so a failed write costs only its offline copy.
      .catch((error: unknown) => console.warn(`failed to persist query ${queryKey[0]}`, error));
  });
  return { waitForWrites: () => pendingWrites, stopPersisting };
}

function serializeQuery(query: PersistedQuery): string {
  return JSON.stringify({
    ...query,
    state: { dataUpdatedAt: query.state.dataUpdatedAt, data: trimData(query.state.data) },
  });
}

function trimData(data: unknown): unknown {
  if (Array.isArray(data)) return data.slice(0, MAX_STORED_LIST_LENGTH);
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}
