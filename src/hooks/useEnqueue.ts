import { useCallback } from 'react';

import type { MutationDraft } from '@/queue/mutation';
import { confirmDeletion } from '@/stores/confirmationStore';

import { useAccount } from './useAccount';
import { showErrorToast, useAction } from './useAction';

/** Queues an edit that has no form. A failure to store it is shown. */
export function useEnqueue(): (draft: MutationDraft) => void {
  const { outbox } = useAccount();
  return useCallback((draft) => void outbox.enqueueMutation(draft).catch(showErrorToast), [outbox]);
}

interface DeletionOptions {
  /** What else is lost. */
  message?: string;
  onDeleted?: () => void;
}

/** Queues a deletion after a confirmation that names the draft's subject. */
export function useDeletion({ message, onDeleted }: DeletionOptions = {}): (
  draft: MutationDraft,
) => void {
  const { outbox } = useAccount();
  return useAction(async (draft: MutationDraft) => {
    if (!(await confirmDeletion(draft.subject, message))) return;
    await outbox.enqueueMutation(draft);
    onDeleted?.();
  }).run;
}
