import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/alerts/AlertCard';
import { ChannelBanner } from '@/components/alerts/ChannelBanner';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import type { ScanEvent } from '@/contract/api.gen';
import { useAccount } from '@/hooks/useAccount';
import { showToast, useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useDeviceState';
import { usePagedList, useServerData } from '@/hooks/useServerData';
import { petsQuery } from '@/services/pets';
import { openRoutineAlerts, scansQuery } from '@/services/scans';

export default function AlertListRoute(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const scans = usePagedList(scansQuery);
  const pets = useServerData(petsQuery);
  const alerts =
    pets.data &&
    scans.data?.flatMap((event) => {
      const pet = pets.data?.find((candidate) => candidate.id === event.petId);
      return pet ? [{ id: event.id, event, pet }] : [];
    });

  const account = useAccount();
  const latestUnopenedEvent = scans.data?.find((event) => !event.openedAt);
  const opening = useAction(async (event: ScanEvent) => {
    await openRoutineAlerts(account, event);
    showToast(t('alerts.routineOpened'));
  });
  const markSeenButton = latestUnopenedEvent && (
    <IconButton
      icon="checkmark-done"
      variant="text"
      label={t('alerts.markSeen')}
      onPress={() => opening.run(latestUnopenedEvent)}
    />
  );

  return (
    <Screen isTab title={t('tabs.alerts')} action={markSeenButton}>
      <QueryContent
        query={{
          data: alerts,
          error: scans.error ?? pets.error,
          refetch: () => pets.refetch().then(scans.refetch),
        }}
        skeletonHeights={[104, 104, 104]}
      >
        {(items) => (
          <RecordList
            query={scans}
            items={items}
            getSection={({ event }) => ({
              title: dayjs(event.scannedAt).isBefore(now, 'day')
                ? t('alerts.earlier')
                : t('dates.today'),
            })}
            renderItem={({ event, pet }) => <AlertCard event={event} pet={pet} now={now} />}
            header={<ChannelBanner />}
            emptyState={
              <EmptyState
                image="notifications-outline"
                title={t('alerts.emptyTitle')}
                text={t('alerts.emptyText')}
                action={{
                  label: t('alerts.checkSettings'),
                  onPress: () => router.push('/settings/alerts'),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
