import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ScanMap } from '@/components/alerts/ScanMap';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { sortByTime } from '@/domain/dates';
import { getMapPoint } from '@/domain/scans';
import { useNow } from '@/hooks/useDeviceState';
import { useServerData } from '@/hooks/useServerData';
import { describeError } from '@/i18n/describeError';
import { describeAccuracy } from '@/i18n/descriptions';
import { formatDayAndTime } from '@/i18n/format';
import { buildSightingsQuery } from '@/services/scans';

interface SightingsProps {
  petId: string;
  lostSince: string;
}

/** The locations shared during this loss, in time order. */
export function Sightings({ petId, lostSince }: SightingsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useServerData(buildSightingsQuery(petId, lostSince));
  if (!query.data) {
    if (!query.error) return <ActivityIndicator aria-label={t('common.loading')} />;
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        text={describeError(query.error)}
        actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }

  const sightings = sortByTime(
    query.data.flatMap((event) => {
      const point = getMapPoint(event);
      return point && event.locationSharedAt
        ? [{ ...point, sharedAt: event.locationSharedAt }]
        : [];
    }),
    (sighting) => sighting.sharedAt,
  );
  if (sightings.length === 0) return <Notice icon="map-outline" text={t('search.noSightings')} />;
  return (
    <>
      <ScanMap points={sightings} />
      <ListGroup>
        {sightings.map((sighting, index) => (
          <ListRow
            key={sighting.id}
            leading={<Badge tone="danger" isSolid label={String(index + 1)} />}
            title={formatDayAndTime(sighting.sharedAt, now)}
            subtitle={describeAccuracy(sighting)}
            onPress={() => router.push(`/alerts/${sighting.id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
