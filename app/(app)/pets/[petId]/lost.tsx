import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PetScreen } from '@/components/pets/PetScreen';
import { LostDetailsForm } from '@/components/search/LostDetailsForm';
import { SafePetState } from '@/components/search/SafePetState';

export default function LostDetailsRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('lost.title');
  return (
    <PetScreen title={title}>
      {(pet) => (
        <Screen title={title}>
          {pet.status === 'lost' ? <LostDetailsForm pet={pet} /> : <SafePetState pet={pet} />}
        </Screen>
      )}
    </PetScreen>
  );
}
