import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Confetti } from '@/components/art/Confetti';
import { Screen } from '@/components/navigation/Screen';
import { PetScreen } from '@/components/pets/PetScreen';
import { SafePetState } from '@/components/search/SafePetState';
import { Column } from '@/components/ui/layout';

export default function FoundRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('found.heading');
  return (
    <PetScreen title={title}>
      {(pet) => (
        <Screen title={title}>
          <Column fills>
            <SafePetState pet={pet} />
            <Confetti />
          </Column>
        </Screen>
      )}
    </PetScreen>
  );
}
