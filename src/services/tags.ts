import type { Tag, TagUpdate } from '@/contract/api.gen';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const tagsQuery: DataQuery<Tag[]> = {
  key: ['tags'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/tags', { query })),
};

export function buildTagUpdate(tag: Tag, fields: TagUpdate): MutationDraft {
  return {
    queue: 'records',
    label: fields.state === 'deactivated' ? 'deactivateTag' : 'updateTag',
    subject: tag.label || tag.code,
    recordId: tag.id,
    parentId: tag.petId,
    request: buildRequest('patch', '/tags/{id}', { path: { id: tag.id }, body: fields }),
    changes: [{ action: 'update', key: tagsQuery.key, id: tag.id, fields }],
  };
}

export function buildTagDeletion(tag: Tag): MutationDraft {
  return buildDeletion({
    path: '/tags/{id}',
    resource: 'tags',
    recordId: tag.id,
    parentId: tag.petId,
    subject: tag.label || tag.code,
  });
}
