import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import type { OwnerCard } from '@/contract/api.gen';
import { goBack } from '@/hooks/navigation';
import { useEnqueue } from '@/hooks/useEnqueue';
import { useServerData } from '@/hooks/useServerData';
import { formatOwnerName } from '@/i18n/descriptions';
import { blockedOwnersQuery, buildUnblock } from '@/services/owners';

export default function BlockedOwnersRoute(): ReactNode {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const query = useServerData(blockedOwnersQuery);

  const renderOwner = (owner: OwnerCard): ReactNode => (
    <>
      <ListRow
        leading={<Avatar name={formatOwnerName(owner)} />}
        title={formatOwnerName(owner)}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('blocked.unblock')}
            onPress={() => enqueue(buildUnblock(owner))}
          />
        }
      />
      <PendingState recordId={owner.id} />
    </>
  );

  return (
    <Screen title={t('blocked.title')}>
      <QueryContent query={query}>
        {(owners) => (
          <RecordList
            query={query}
            items={owners}
            isGrouped
            renderItem={renderOwner}
            emptyState={
              <EmptyState
                image="happy-outline"
                title={t('blocked.emptyTitle')}
                text={t('blocked.emptyText')}
                action={{ label: t('common.goBack'), onPress: goBack }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
