import type { ReactNode } from 'react';

import { useRecordMutation } from '@/hooks/usePendingMutations';

import { MutationStatus } from './MutationStatus';

interface PendingStateProps {
  recordId: string;
  /** Whether the record's edits change what a finder sees. */
  isPublic?: boolean;
}

/** The state of a record's unsent edit, for its row. It renders nothing when there is none. */
export function PendingState({ recordId, isPublic }: PendingStateProps): ReactNode {
  const mutation = useRecordMutation(recordId);
  return mutation && <MutationStatus mutation={mutation} isPublic={isPublic} />;
}
