import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { QueryState } from '@/query/queryTypes';
import type { Account } from '@/services/account';
import { type FileRecord, type FileSize, loadRecordFile } from '@/services/storedFiles';

import { useAccount } from './useAccount';

export function buildFileQueryOptions(
  account: Account,
  record: FileRecord,
  size: FileSize,
): UseQueryOptions<string> {
  return {
    queryKey: ['file', size, record.id],
    queryFn: () => loadRecordFile(account, record, size),
    staleTime: Infinity,
  };
}

/** The local URI of a document's or photo's file, which is downloaded if needed. */
export function useStoredFile(record: FileRecord, size: FileSize): QueryState<string> {
  return useQuery(buildFileQueryOptions(useAccount(), record, size));
}
