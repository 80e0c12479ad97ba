import { QueryClient } from '@tanstack/react-query';

import type { FileAdapter } from '@/device/adapters';
import { isPlainObject } from '@/domain/changedFields';
import { getContentPath, getRecordDirectory } from '@/domain/filePaths';
import { ApiClient } from '@/network/ApiClient';
import type { CachePersistence } from '@/query/cachePersistence';
import { invalidateResources } from '@/query/queryKeys';
import { applyChanges, type RecordChange } from '@/query/recordChanges';

import type { MutationTransport } from './MutationQueue';
import { MutationStore } from './MutationStore';

interface TransportDependencies {
  userId: string;
  api: ApiClient;
  files: FileAdapter;
  store: MutationStore;
  queryClient: QueryClient;
  cache: CachePersistence;
}

export function createMutationTransport({
  userId,
  api,
  files,
  store,
  queryClient,
  cache,
}: TransportDependencies): MutationTransport {
  return {
    async sendMutation(mutation) {
      if (!mutation.uploadField) return api.sendRequest(mutation.request);
      const part = await files.buildUploadPart(getContentPath(userId, mutation));
      const { objectKey } = await api.uploadFile(part, (fraction) =>
        store.setProgress(mutation.sequence, fraction),
      );
      // "Set as cover" may have changed the request during the upload.
      const { request } = store.findMutation(mutation.sequence) ?? mutation;
      return api.sendRequest({
        ...request,
        body: { ...request.body, [mutation.uploadField]: objectKey },
      });
    },

    // The cache is stored before the mutation is removed, so no crash can hide the edit.
    async commitMutation(mutation, response) {
      const serverFields =
        isPlainObject(response) && response.id === mutation.recordId ? response : {};
      for (const change of mutation.changes) {
        const serverChange: RecordChange = {
          action: 'update',
          key: change.key,
          id: mutation.recordId,
          fields: serverFields,
        };
        await queryClient.cancelQueries({ queryKey: change.key });
        queryClient.setQueriesData({ queryKey: change.key }, (data: unknown) =>
          applyChanges(data, [change, serverChange]),
        );
      }
      await cache.waitForWrites();
      void invalidateResources(
        queryClient,
        mutation.changes.map((change) => change.key[0]),
      );

      // An uploaded document or photo stays as its record's offline copy. A post's photo does not.
      if (mutation.request.method === 'delete' || mutation.uploadField === 'photoKey') {
        await files.deleteDirectory(getRecordDirectory(userId, mutation));
      }
    },
  };
}
