import { partialMatchKey } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ResourceKey } from '@/query/queryKeys';
import type { RecordChange } from '@/query/recordChanges';
import { getVisibleChanges, type QueuedMutation } from '@/queue/mutation';
import type { MutationState } from '@/queue/MutationStore';

import { useAccount } from './useAccount';

function useMutationState<Selection>(select: (state: MutationState) => Selection): Selection {
  return useStore(useAccount().outbox.store.state, useShallow(select));
}

export function usePendingMutations(): QueuedMutation[] {
  return useMutationState((state) => state.mutations);
}

/** The queued changes that apply to the query with this key, in order. */
export function usePendingChanges(key: ResourceKey): RecordChange[] {
  return useMutationState((state) =>
    state.mutations.flatMap(getVisibleChanges).filter((change) => partialMatchKey(key, change.key)),
  );
}

/** The mutation whose state a record's row shows: a rejected one, or else the first that changes it. */
export function useRecordMutation(recordId: string): QueuedMutation | undefined {
  return useMutationState((state) => {
    const mutations = state.mutations.filter(
      (mutation) =>
        mutation.recordId === recordId ||
        mutation.changes.some((change) => change.action === 'update' && change.id === recordId),
    );
    return mutations.find((mutation) => mutation.rejection) ?? mutations[0];
  });
}

/** The fraction of its file uploaded while the mutation is being sent, and otherwise undefined. */
export function useMutationProgress(mutation: QueuedMutation | undefined): number | undefined {
  return useMutationState((state) => mutation && state.progress[mutation.sequence]);
}
