import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/device/environment';
import { type AlertChannels, getAlertChannels, type PermissionState } from '@/domain/alertChannels';
import { hasErrorCode } from '@/domain/errors';
import { capabilitiesQuery, userQuery } from '@/services/user';

import { useAccount } from './useAccount';
import { usePermission } from './usePermission';
import { useServerData } from './useServerData';

/** Keeps the server's push token for this session in step with the notification permission. */
export function usePushRegistration(): {
  permission: PermissionState | undefined;
  hasRegistrationFailed: boolean;
} {
  const { api } = useAccount();
  const { notifications } = useAdapters();
  const permission = usePermission('notifications').state;
  const { error } = useQuery({
    queryKey: ['pushRegistration', permission],
    enabled: permission !== undefined,
    // A permission that is revoked and granted again must register again.
    gcTime: 0,
    queryFn: async () => {
      if (permission === 'granted')
        await api.callOperation('put', '/me/device', { body: await notifications.getPushToken() });
      else await api.callOperation('delete', '/me/device');
      return permission;
    },
  });
  // Being offline says nothing about the token that the server already has.
  return { permission, hasRegistrationFailed: error !== null && !hasErrorCode(error, 'network') };
}

export function useAlertChannels(): AlertChannels | undefined {
  const user = useServerData(userQuery).data;
  const capabilities = useServerData(capabilitiesQuery).data;
  const { permission, hasRegistrationFailed } = usePushRegistration();
  return (
    user &&
    capabilities &&
    permission &&
    getAlertChannels(user, capabilities, { permission, hasRegistrationFailed })
  );
}
