import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { WeightSheet } from '@/components/weights/WeightSheet';
import { WeightTrend } from '@/components/weights/WeightTrend';
import type { WeightEntry } from '@/contract/api.gen';
import { getWeightInUnit, sortWeights } from '@/domain/weights';
import { useNow } from '@/hooks/useDeviceState';
import { useListedRecord, usePetRecords, useServerData } from '@/hooks/useServerData';
import { formatDay, formatWeight } from '@/i18n/format';
import { petsQuery } from '@/services/pets';
import { userQuery } from '@/services/user';
import { weightsQuery } from '@/services/weights';

export default function WeightRoute(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const query = usePetRecords(weightsQuery, petId);
  const entries = useMemo(() => sortWeights(query.data ?? []), [query.data]);
  const unit = useServerData(userQuery).data?.units ?? 'kg';
  const petName = useListedRecord(petsQuery, petId).data?.name;
  const [sheet, setSheet] = useState<{ entry?: WeightEntry } | null>(null);
  const addAction = { icon: 'add', label: t('weights.add'), onPress: () => setSheet({}) } as const;

  const renderEntry = (entry: WeightEntry): ReactNode => (
    <>
      <ListRow
        icon="scale-outline"
        title={formatWeight(getWeightInUnit(entry, unit), unit)}
        subtitle={formatDay(entry.measuredOn, now)}
        onPress={() => setSheet({ entry })}
      />
      <PendingState recordId={entry.id} />
    </>
  );

  return (
    <Screen title={t('weights.title')} action={<IconButton {...addAction} />}>
      <QueryContent query={query} skeletonHeights={[310, 72, 72]}>
        {() => (
          <RecordList
            query={query}
            items={entries}
            isGrouped
            getSection={() => ({ title: t('weights.entries') })}
            renderItem={renderEntry}
            header={
              entries.length > 0 && <WeightTrend entries={entries} unit={unit} petName={petName} />
            }
            emptyState={
              <EmptyState
                image="scale-outline"
                title={t('weights.emptyTitle')}
                text={t('weights.emptyText')}
                action={addAction}
              />
            }
          />
        )}
      </QueryContent>
      {sheet && (
        <WeightSheet
          petId={petId}
          entry={sheet.entry}
          defaultUnit={unit}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
