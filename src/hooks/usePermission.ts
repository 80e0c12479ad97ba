import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/device/environment';
import type { PermissionState } from '@/domain/alertChannels';

import { useAction } from './useAction';

interface Permission {
  state: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings once that prompt is gone for good. */
  requestAccess: () => void;
}

export function usePermission(feature: 'notifications' | 'camera'): Permission {
  const adapters = useAdapters();
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', feature],
    queryFn: () => adapters[feature].getPermission(),
    // The user may return from the system settings at any time.
    staleTime: 0,
  });
  const request = useAction(async () => {
    await (state === 'denied'
      ? adapters.openSystemSettings()
      : adapters[feature].requestPermission());
    await refetch();
  });
  return { state, requestAccess: request.run };
}
