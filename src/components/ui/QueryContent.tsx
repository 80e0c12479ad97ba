import type { ReactNode } from 'react';

import { hasErrorCode } from '@/domain/errors';
import type { QueryState } from '@/query/queryTypes';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

const ROW_SKELETON_HEIGHTS = [72, 72, 72, 72];

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its error or a skeleton. Cached data outlasts a failed refetch. */
export function QueryContent<Data>({
  query,
  skeletonHeights = ROW_SKELETON_HEIGHTS,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found'))
    return children(query.data);
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return (
    <ScrollContent>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ScrollContent>
  );
}
