import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DataQuery } from '@/query/queryTypes';
import { backupContactsQuery } from '@/services/backupContacts';
import { chipsQuery } from '@/services/chips';
import { documentsQuery } from '@/services/documents';
import { blockedOwnersQuery } from '@/services/owners';
import { petsQuery } from '@/services/pets';
import { photosQuery } from '@/services/photos';
import { doneRemindersQuery, openRemindersQuery } from '@/services/reminders';
import { scansQuery } from '@/services/scans';
import { tagsQuery } from '@/services/tags';
import { capabilitiesQuery } from '@/services/user';
import { weightsQuery } from '@/services/weights';

import { useAccount } from './useAccount';
import { useIsOnline } from './useDeviceState';
import { usePagedList, useServerData } from './useServerData';
import { buildFileQueryOptions } from './useStoredFile';

const OFFLINE_QUERIES: DataQuery<unknown>[] = [
  petsQuery,
  tagsQuery,
  chipsQuery,
  documentsQuery,
  weightsQuery,
  openRemindersQuery,
  backupContactsQuery,
  blockedOwnersQuery,
  capabilitiesQuery,
];

/** Keeps every pet's records and photo thumbnails on the phone, whichever screens were opened. */
export function useOfflinePrefetch(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  useQueries({
    queries: OFFLINE_QUERIES.map((query) => ({
      queryKey: query.key,
      queryFn: () => query.fetchData(account.api),
    })),
  });
  usePagedList(doneRemindersQuery);
  usePagedList(scansQuery);
  const photos = useServerData(photosQuery).data;

  useEffect(() => {
    let isCancelled = !isOnline;
    async function prefetchThumbnails(): Promise<void> {
      for (const photo of photos ?? []) {
        if (isCancelled) return;
        await account.queryClient.prefetchQuery(buildFileQueryOptions(account, photo, 'thumbnail'));
      }
    }
    void prefetchThumbnails();
    return () => {
      isCancelled = true;
    };
  }, [account, photos, isOnline]);
}
