import type { ReactNode } from 'react';

import { hasDisplayableData, type QueryState } from '@/query/queryTypes';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

const ROW_SKELETON_HEIGHTS = [72, 72, 72, 72];

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeletonHeights = ROW_SKELETON_HEIGHTS,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (hasDisplayableData(query)) return children(query.data);
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return (
    <ScrollContent>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ScrollContent>
  );
}
