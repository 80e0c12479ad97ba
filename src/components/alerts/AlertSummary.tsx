import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ScanEvent } from '@/contract/api.gen';
import { getMapPoint, type MapPoint } from '@/domain/scans';
import { joinDetails } from '@/domain/text';
import { openExternalUrl } from '@/hooks/navigation';
import { useNow } from '@/hooks/useDeviceState';
import { formatMoment, formatPhone } from '@/i18n/format';

import { ScanMap } from './ScanMap';

function buildDirectionsUrl({ latitude, longitude }: MapPoint): string {
  const baseUrl =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  return `${baseUrl}${latitude},${longitude}`;
}

interface AlertSummaryProps {
  event: ScanEvent;
}

/** Where and when the pet was seen, and the ways to get to it. */
export function AlertSummary({ event }: AlertSummaryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const point = getMapPoint(event);
  const { finderPhone, locationSharedAt } = event;
  const timeline = joinDetails([
    `${t(`scanSources.${event.source}.action`)} ${formatMoment(event.scannedAt, now)}`,
    locationSharedAt && `${t('alerts.locationShared')} ${formatMoment(locationSharedAt, now)}`,
  ]);

  return (
    <>
      {point ? (
        <ScanMap points={[point]} />
      ) : (
        <ListGroup>
          <ListRow
            icon="location-outline"
            title={t('alerts.noLocation')}
            subtitle={t('alerts.askForLocation')}
          />
        </ListGroup>
      )}
      {(point ?? finderPhone) && (
        <Row wraps>
          {point && (
            <Button
              fills
              icon="navigate"
              label={t('alerts.directions')}
              onPress={() => openExternalUrl(buildDirectionsUrl(point))}
            />
          )}
          {finderPhone && (
            <Button
              fills
              variant="secondary"
              icon="call-outline"
              label={t('alerts.callFinder')}
              onPress={() => openExternalUrl(`tel:${finderPhone}`)}
            />
          )}
        </Row>
      )}
      <AppText variant="caption" isCentered selectable>
        {timeline}
        {finderPhone && `\n${formatPhone(finderPhone)}`}
      </AppText>
    </>
  );
}
