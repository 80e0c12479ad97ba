import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { hasDisplayableData, type QueryState } from '@/query/queryTypes';

import { Screen } from './Screen';

interface RecordScreenProps<Data> {
  /** Shown until the record has loaded. */
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

export function RecordScreen<Data>({ title, query, children }: RecordScreenProps<Data>): ReactNode {
  if (hasDisplayableData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} skeletonHeights={[240, 72, 72]}>
        {children}
      </QueryContent>
    </Screen>
  );
}
