import { useTranslation } from 'react-i18next';

import type { OwnerCard } from '@/contract/api.gen';
import { formatOwnerName } from '@/i18n/descriptions';
import { buildBlock } from '@/services/owners';
import { requestConfirmation } from '@/stores/confirmationStore';

import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** Blocks the owner after a confirmation. */
export function useBlocking(owner: OwnerCard, onBlocked?: () => void): () => void {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('community.blockQuestion', { name: formatOwnerName(owner) }),
      message: t('community.blockEffect'),
      confirmLabel: t('community.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.enqueueMutation(buildBlock(owner));
    onBlocked?.();
  }).run;
}
