import { useEffect } from 'react';

import { useEnvironment } from '@/device/environment';
import { observeConnectivity } from '@/query/connectivity';
import { revokeEndedSessions } from '@/services/signOut';
import { restoreSession } from '@/stores/sessionStore';

import { useIsOnline } from './useDeviceState';

/** Starts what runs whether or not a user is signed in. */
export function useAppStartup(): void {
  const { apiUrl, adapters } = useEnvironment();
  const isOnline = useIsOnline();

  useEffect(() => {
    observeConnectivity(apiUrl);
    void restoreSession(adapters.secureStorage);
  }, [apiUrl, adapters]);

  useEffect(() => {
    if (isOnline) void revokeEndedSessions({ apiUrl, adapters });
  }, [apiUrl, adapters, isOnline]);
}
