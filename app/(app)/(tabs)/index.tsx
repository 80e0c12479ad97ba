import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelBanner } from '@/components/alerts/ChannelBanner';
import { PetTrio } from '@/components/art/PetTrio';
import { Screen } from '@/components/navigation/Screen';
import { AddPetRow } from '@/components/pets/AddPetRow';
import { PetCard } from '@/components/pets/PetCard';
import { AccountPrompts } from '@/components/settings/AccountPrompts';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { sortPets } from '@/domain/pets';
import { useServerData } from '@/hooks/useServerData';
import { petsQuery } from '@/services/pets';

export default function PetListRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useServerData(petsQuery);
  const addAction = {
    icon: 'add',
    label: t('pets.add'),
    onPress: () => router.push('/pets/new'),
  } as const;

  return (
    <Screen isTab title={t('pets.title')} action={<IconButton {...addAction} />}>
      <QueryContent query={query} skeletonHeights={[264, 264]}>
        {(pets) => (
          <RecordList
            query={query}
            items={sortPets(pets)}
            renderItem={(pet) => <PetCard pet={pet} />}
            header={<AccountPrompts />}
            footer={
              <>
                <AddPetRow />
                <ChannelBanner />
              </>
            }
            emptyState={
              <EmptyState
                image={<PetTrio />}
                title={t('pets.emptyTitle')}
                text={t('pets.emptyText')}
                action={addAction}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
