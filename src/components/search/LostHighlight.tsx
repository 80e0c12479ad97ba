import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { PetName } from '@/components/pets/PetName';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import type { Pet } from '@/contract/api.gen';
import { useColors } from '@/design/useColors';
import { useNow } from '@/hooks/useDeviceState';
import { formatDayAndTime } from '@/i18n/format';

interface LostHighlightProps {
  pet: Pet;
}

export function LostHighlight({ pet }: LostHighlightProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { lastSeen } = pet.lostDetails;
  return (
    <Card style={{ backgroundColor: useColors().surfaceEmphasis }}>
      <Row>
        <PetAvatar pet={pet} size={72} isSquare />
        <Column gap="xs" fills>
          <PetName pet={pet} color="onEmphasis" />
          {pet.lostSince && (
            <AppText variant="caption" color="onEmphasisSecondary">
              {t('lost.since', { time: formatDayAndTime(pet.lostSince, now) })}
            </AppText>
          )}
          {lastSeen && (
            <AppText variant="caption" color="onEmphasisSecondary">
              {t('lost.lastSeenAt', { place: lastSeen })}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
