import { useEffect, useEffectEvent } from 'react';

import type { MutationDraft } from '@/queue/mutation';

import { useIsScreenVisible } from './useDeviceState';
import { useEnqueue } from './useEnqueue';
import { useRecordMutation } from './usePendingMutations';

/**
 * Queues the edit that marks something as seen, but only while the user can see the screen: a
 * receipt for an alert cancels its escalation. Pass null once there is nothing unseen.
 */
export function useReceipt(receipt: MutationDraft | null): void {
  const enqueue = useEnqueue();
  const isQueued = useRecordMutation(receipt?.recordId ?? '') !== undefined;
  const isDue = useIsScreenVisible() && receipt !== null && !isQueued;
  const enqueueReceipt = useEffectEvent(() => receipt && enqueue(receipt));

  useEffect(() => {
    if (isDue) enqueueReceipt();
  }, [isDue]);
}
