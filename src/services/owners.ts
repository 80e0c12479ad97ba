import type { OwnerCard, ReportCreate } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

export const blockedOwnersQuery: DataQuery<OwnerCard[]> = {
  key: ['blocks'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/blocks', { query })),
};

export function buildOwnerQuery(userId: string): DataQuery<OwnerCard> {
  return {
    key: ['owners', 'card', userId],
    fetchData: (api) => api.callOperation('get', '/owners/{userId}', { path: { userId } }),
  };
}

/** Blocks use the records queue, so that a rate-limited post cannot delay one. */
export function buildBlock(owner: OwnerCard): MutationDraft {
  return {
    queue: 'records',
    label: 'block',
    subject: owner.displayName,
    recordId: owner.id,
    request: buildRequest('put', '/blocks/{userId}', { path: { userId: owner.id } }),
    changes: [{ action: 'create', key: blockedOwnersQuery.key, record: owner }],
  };
}

export function buildUnblock(owner: OwnerCard): MutationDraft {
  return {
    ...buildBlock(owner),
    label: 'unblock',
    request: buildRequest('delete', '/blocks/{userId}', { path: { userId: owner.id } }),
    changes: [{ action: 'delete', key: blockedOwnersQuery.key, id: owner.id }],
  };
}

export function buildReport(fields: Omit<ReportCreate, 'id'>, subject: string): MutationDraft {
  const id = createId();
  return {
    queue: 'community',
    label: 'report',
    subject,
    recordId: id,
    request: buildRequest('post', '/reports', { body: { id, ...fields } }),
    changes: [],
  };
}
