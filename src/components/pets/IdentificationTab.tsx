import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Pet } from '@/contract/api.gen';
import { groupCharacters, joinDetails } from '@/domain/text';
import { openExternalUrl } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useActiveTags } from '@/hooks/usePetSummaries';
import { usePetRecords } from '@/hooks/useServerData';
import { chipsQuery } from '@/services/chips';

import { ReadinessCard } from './ReadinessCard';

interface IdentificationTabProps {
  pet: Pet;
}

export function IdentificationTab({ pet }: IdentificationTabProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const activeTagCount = useActiveTags(pet.id)?.length;
  const chipNumbers =
    usePetRecords(chipsQuery, pet.id).data?.map((chip) => groupCharacters(chip.number)) ?? [];
  const preview = useAction(async () => {
    const { url } = await api.callOperation('post', '/pets/{id}/preview-link', {
      path: { id: pet.id },
    });
    openExternalUrl(url);
  });

  return (
    <>
      <ReadinessCard pet={pet} />
      <ListGroup>
        <ListRow
          icon="qr-code-outline"
          title={t('tags.title')}
          subtitle={
            activeTagCount ? t('tags.activeCount', { count: activeTagCount }) : t('tags.invitation')
          }
          onPress={() => router.push(`/pets/${pet.id}/tags`)}
        />
        <ListRow
          icon="hardware-chip-outline"
          title={t('chips.title')}
          subtitle={joinDetails(chipNumbers) || t('chips.invitation')}
          onPress={() => router.push(`/pets/${pet.id}/microchip`)}
        />
        <ListRow
          icon="globe-outline"
          title={t('pets.publicPage')}
          subtitle={t('pets.publicPageHint')}
          onPress={preview.run}
        />
      </ListGroup>
    </>
  );
}
