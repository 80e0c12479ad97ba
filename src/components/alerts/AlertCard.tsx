import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet, ScanEvent } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { getMapPoint } from '@/domain/scans';
import { describeAccuracy, describeAlert } from '@/i18n/descriptions';
import { formatElapsedTime } from '@/i18n/format';

interface AlertCardProps {
  event: ScanEvent;
  pet: Pet;
  now: number;
}

export function AlertCard({ event, pet, now }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const point = getMapPoint(event);
  return (
    <Touchable onPress={() => router.push(`/alerts/${event.id}`)}>
      <Card style={styles.card}>
        <PetAvatar pet={pet} size={48} />
        <Column gap="xs" fills>
          <Row wraps gap="none" style={styles.heading}>
            <AppText variant="bodyStrong">{describeAlert(event, pet.name)}</AppText>
            <AppText variant="caption">{formatElapsedTime(event.scannedAt, now)}</AppText>
          </Row>
          <AppText variant="caption" numberOfLines={2}>
            {event.finderMessage
              ? `“${event.finderMessage}”`
              : t(`scanSources.${event.source}.detail`)}
          </AppText>
          <Row wraps gap="xs">
            <Badge tone="primary" label={t(`scanSources.${event.source}.name`)} />
            {point ? (
              <Badge tone="success" icon="location" label={describeAccuracy(point)} />
            ) : (
              <Badge label={t('alerts.noLocation')} />
            )}
            {!event.openedAt && <Badge tone="danger" isSolid label={t('alerts.new')} />}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  heading: { justifyContent: 'space-between', columnGap: SPACING.sm },
});
