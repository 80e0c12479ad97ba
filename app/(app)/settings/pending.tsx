import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { MutationStatus } from '@/components/pending/MutationStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { truncateText } from '@/domain/text';
import { goBack } from '@/hooks/navigation';
import { usePendingMutations } from '@/hooks/usePendingMutations';

const SUBJECT_LENGTH = 120;

export default function PendingChangesRoute(): ReactNode {
  const { t } = useTranslation();
  const items = usePendingMutations().map((mutation) => ({
    id: String(mutation.sequence),
    mutation,
  }));
  return (
    <Screen title={t('pending.title')}>
      <RecordList
        items={items}
        isGrouped
        renderItem={({ mutation }) => (
          <>
            <ListRow
              title={t(`mutations.${mutation.label}`)}
              subtitle={truncateText(mutation.subject, SUBJECT_LENGTH)}
            />
            <MutationStatus mutation={mutation} isManaged />
          </>
        )}
        emptyState={
          <EmptyState
            image="cloud-done-outline"
            tone="success"
            title={t('pending.emptyTitle')}
            text={t('pending.emptyText')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
