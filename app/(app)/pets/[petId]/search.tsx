import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelBanner } from '@/components/alerts/ChannelBanner';
import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { PetScreen } from '@/components/pets/PetScreen';
import { StatusButton } from '@/components/pets/StatusButton';
import { LostHighlight } from '@/components/search/LostHighlight';
import { OutreachActions } from '@/components/search/OutreachActions';
import { SafePetState } from '@/components/search/SafePetState';
import { SearchChecklist } from '@/components/search/SearchChecklist';
import { Sightings } from '@/components/search/Sightings';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Pet } from '@/contract/api.gen';

export default function SearchRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('search.open');

  function renderSearchKit(pet: Pet): ReactNode {
    if (!pet.lostSince)
      return (
        <Screen title={title}>
          <SafePetState pet={pet} />
        </Screen>
      );
    return (
      <Screen
        title={title}
        action={
          <IconButton
            icon="pencil"
            variant="text"
            label={t('lost.editDetails')}
            onPress={() => router.push(`/pets/${pet.id}/lost`)}
          />
        }
      >
        <ScrollContent footer={<StatusButton pet={pet} />}>
          <LostHighlight pet={pet} />
          <PendingState recordId={pet.id} isPublic />
          <ChannelBanner />
          <SectionTitle title={t('search.spreadTheWord')} />
          <OutreachActions pet={pet} />
          <SectionTitle title={t('search.locations')} />
          <Sightings petId={pet.id} lostSince={pet.lostSince} />
          <SectionTitle title={t('search.checklist')} />
          <SearchChecklist pet={pet} />
          <Notice
            icon="shield-outline"
            tone="warning"
            title={t('search.scamTitle')}
            text={t('search.scamText')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return <PetScreen title={title}>{renderSearchKit}</PetScreen>;
}
