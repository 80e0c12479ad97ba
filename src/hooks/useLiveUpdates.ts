import { useEffect } from 'react';

import { useEnvironment } from '@/device/environment';
import { subscribeToInvalidations } from '@/network/liveUpdates';
import { invalidateResources, isResource, type Resource } from '@/query/queryKeys';

import { useAccount } from './useAccount';
import { useIsForeground, useIsOnline } from './useDeviceState';

/** The resources that change without a request from this phone. */
const LIVE_RESOURCES: Resource[] = ['scans', 'chips', 'messages', 'comments', 'backupContacts'];

/** Refetches what the server reports as changed. In the background, pushes take over. */
export function useLiveUpdates(): void {
  const { apiUrl } = useEnvironment();
  const { token, queryClient } = useAccount();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    return subscribeToInvalidations(apiUrl, token, (resource) => {
      void invalidateResources(queryClient, isResource(resource) ? [resource] : LIVE_RESOURCES);
    });
  }, [apiUrl, token, queryClient, isOnline, isForeground]);
}
