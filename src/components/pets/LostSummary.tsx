import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet, ScanEvent } from '@/contract/api.gen';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { describeAlert } from '@/i18n/descriptions';
import { formatElapsedTime } from '@/i18n/format';

interface LostSummaryProps {
  pet: Pet;
  latestScan: ScanEvent | undefined;
}

export function LostSummary({ pet, latestScan }: LostSummaryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const title = latestScan ? `${describeAlert(latestScan, pet.name)}.` : t('pets.noScans');
  const text = latestScan
    ? joinDetails([
        formatElapsedTime(latestScan.lastActivityAt, now),
        latestScan.consent ? t('alerts.locationShared') : t('alerts.noLocation'),
      ])
    : t('pets.searchAdvice');
  return (
    <Touchable
      onPress={() =>
        router.push(latestScan ? `/alerts/${latestScan.id}` : `/pets/${pet.id}/search`)
      }
    >
      <Notice
        tone="danger"
        icon={latestScan?.consent ? 'location' : 'megaphone-outline'}
        title={title}
        text={text}
      />
    </Touchable>
  );
}
