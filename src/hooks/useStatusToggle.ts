import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/contract/api.gen';
import { playHaptic } from '@/device/haptics';
import { buildPetStatusUpdate } from '@/services/pets';
import { requestConfirmation } from '@/stores/confirmationStore';

import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** Marks a safe pet lost or a lost pet found, after one confirmation. */
export function useStatusToggle(pet: Pet, { opensNextScreen = true } = {}): () => void {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const status = pet.status === 'lost' ? 'safe' : 'lost';

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`statusChange.${status}.question`, { name: pet.name }),
      message: t(`statusChange.${status}.effect`),
      confirmLabel: t(`statusChange.${status}.action`),
      isDestructive: status === 'lost',
    });
    if (!isConfirmed) return;
    await outbox.enqueueMutation(buildPetStatusUpdate(pet, status));
    playHaptic();
    if (opensNextScreen) router.push(`/pets/${pet.id}/${status === 'lost' ? 'lost' : 'found'}`);
  }).run;
}
