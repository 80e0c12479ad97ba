import type { OwnerCard } from '@/contract/api.gen';
import type { PagedQuery, PagedQueryState } from '@/query/queryTypes';
import { blockedOwnersQuery } from '@/services/owners';

import { usePagedList, useServerData } from './useServerData';

/** usePagedList without the items of blocked owners, so that a block shows at once, offline too. */
export function useUnblockedList<Item>(
  query: PagedQuery<Item>,
  getOwner: (item: Item) => OwnerCard,
): PagedQueryState<Item> {
  const state = usePagedList(query);
  const blockedIds = new Set(useServerData(blockedOwnersQuery).data?.map((owner) => owner.id));
  return { ...state, data: state.data?.filter((item) => !blockedIds.has(getOwner(item).id)) };
}
