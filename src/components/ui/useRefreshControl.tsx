import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/design/useColors';
import { useAction } from '@/hooks/useAction';
import type { QueryState } from '@/query/queryTypes';

/** Pull to refresh. A failure is shown, because the cached content stays on screen. */
export function useRefreshControl(
  query: Pick<QueryState<unknown>, 'refetch'> | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useColors();
  const refresh = useAction(async () => {
    const result = await query?.refetch();
    if (result?.error) throw result.error;
  });
  return (
    query && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        tintColor={primary}
        colors={[primary]}
      />
    )
  );
}
