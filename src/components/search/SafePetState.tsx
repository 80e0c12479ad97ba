import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingState } from '@/components/pending/PendingState';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Pet } from '@/contract/api.gen';

interface SafePetStateProps {
  pet: Pet;
}

/** What the screens of a search show once the pet is home. */
export function SafePetState({ pet }: SafePetStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        image={<PetAvatar pet={pet} size={160} />}
        title={t('found.title', { name: pet.name })}
        text={t('found.text')}
        action={{ label: t('found.done'), onPress: () => router.dismissTo('/') }}
      />
      <PendingState recordId={pet.id} isPublic />
    </ScrollContent>
  );
}
