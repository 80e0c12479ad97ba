import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { ChipSync } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useDeviceState';
import { formatMoment } from '@/i18n/format';
import { invalidateResources } from '@/query/queryKeys';

const STATE_BADGES = {
  synced: { tone: 'success', icon: 'checkmark' },
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'close' },
} as const;

interface SyncRowProps {
  chipId: string;
  sync: ChipSync;
}

export function SyncRow({ chipId, sync }: SyncRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { api, queryClient } = useAccount();
  const retry = useAction(async () => {
    await api.callOperation('post', '/chips/{id}/retry', {
      path: { id: chipId },
      body: { database: sync.database },
    });
    await invalidateResources(queryClient, ['chips']);
  });
  const subtitle = sync.lastAttempt
    ? t('chips.lastAttempt', { time: formatMoment(sync.lastAttempt, now) })
    : t('chips.firstAttempt');

  return (
    <View style={sync.state === 'failed' && styles.withButton}>
      <ListRow
        title={sync.database}
        subtitle={subtitle}
        trailing={<Badge {...STATE_BADGES[sync.state]} label={t(`syncStates.${sync.state}`)} />}
      />
      {sync.state === 'failed' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={retry.run}
          isLoading={retry.isRunning}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingBottom: SPACING.lg },
});
