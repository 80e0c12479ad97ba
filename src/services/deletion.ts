import { buildRequest, type PathWith } from '@/network/request';
import type { Resource } from '@/query/queryKeys';
import type { MutationDraft, QueueName } from '@/queue/mutation';

type DeletionPath = Extract<PathWith<'delete'>, `${string}/{id}`>;

interface Deletion extends Pick<MutationDraft, 'subject' | 'recordId' | 'parentId'> {
  path: DeletionPath;
  resource: Resource;
  queue?: QueueName;
}

export function buildDeletion({
  path,
  resource,
  queue = 'records',
  ...target
}: Deletion): MutationDraft {
  return {
    ...target,
    queue,
    label: 'delete',
    request: buildRequest('delete', path, { path: { id: target.recordId } }),
    changes: [{ action: 'delete', key: [resource], id: target.recordId }],
  };
}
