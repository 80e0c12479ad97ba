import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/contract/api.gen';
import { useColors } from '@/design/useColors';
import { findLatestScanWhileLost } from '@/domain/scans';
import { useNow } from '@/hooks/useDeviceState';
import { useActiveTags } from '@/hooks/usePetSummaries';
import { usePagedList } from '@/hooks/useServerData';
import { describePet } from '@/i18n/descriptions';
import { scansQuery } from '@/services/scans';

import { LostSummary } from './LostSummary';
import { NextReminder } from './NextReminder';
import { PetAvatar } from './PetAvatar';
import { PetName } from './PetName';
import { PetStatistics } from './PetStatistics';
import { StatusButton } from './StatusButton';

interface PetCardProps {
  pet: Pet;
}

export function PetCard({ pet }: PetCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const isLost = pet.status === 'lost';
  const activeTag = useActiveTags(pet.id)?.at(-1);
  const latestScan = findLatestScanWhileLost(usePagedList(scansQuery).data ?? [], pet);

  function getMainAction(): ComponentProps<typeof Button> {
    if (latestScan?.consent)
      return {
        icon: 'map-outline',
        label: t('pets.seeOnMap'),
        onPress: () => router.push(`/alerts/${latestScan.id}`),
      };
    if (isLost)
      return {
        icon: 'search-outline',
        label: t('search.open'),
        onPress: () => router.push(`/pets/${pet.id}/search`),
      };
    if (activeTag)
      return {
        icon: 'qr-code-outline',
        label: t('pets.showTag'),
        onPress: () => router.push(`/tags/${activeTag.id}`),
      };
    return {
      icon: 'qr-code-outline',
      label: t('pets.makeTag'),
      onPress: () => router.push(`/pets/${pet.id}/tags`),
    };
  }

  return (
    <Card style={isLost && { borderWidth: 1, borderColor: colors.danger }}>
      <Touchable onPress={() => router.push(`/pets/${pet.id}`)}>
        <Row>
          <PetAvatar pet={pet} size={72} isSquare />
          <Column gap="xs" fills>
            <PetName pet={pet} />
            <AppText variant="caption">{describePet(pet, now)}</AppText>
          </Column>
        </Row>
      </Touchable>
      <PendingState recordId={pet.id} isPublic />
      {isLost ? (
        <LostSummary pet={pet} latestScan={latestScan} />
      ) : (
        <PetStatistics petId={pet.id} />
      )}
      <NextReminder petId={pet.id} />
      <Row wraps>
        <Button {...getMainAction()} variant={isLost ? 'danger' : 'secondary'} isCompact fills />
        <StatusButton pet={pet} isCompact fills />
      </Row>
    </Card>
  );
}
