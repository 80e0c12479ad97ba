import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingState } from '@/components/pending/PendingState';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Pet } from '@/contract/api.gen';
import { useDeletion } from '@/hooks/useEnqueue';
import { useStatusToggle } from '@/hooks/useStatusToggle';
import { buildPetDeletion } from '@/services/pets';

interface PetActionsProps {
  pet: Pet;
  allowLeaving: () => void;
}

/** The editor's controls that act at once, without Save. */
export function PetActions({ pet, allowLeaving }: PetActionsProps): ReactNode {
  const { t } = useTranslation();
  const isLost = pet.status === 'lost';
  const toggleStatus = useStatusToggle(pet, { opensNextScreen: false });
  const deleteRecord = useDeletion({
    message: t('editor.deleteWarning'),
    onDeleted() {
      allowLeaving();
      router.dismissTo('/');
    },
  });

  return (
    <>
      <SectionTitle title={t('editor.status')} />
      <ListGroup>
        <SwitchRow
          icon="megaphone-outline"
          title={isLost ? t('editor.markedLost') : t('statusChange.lost.action')}
          subtitle={isLost ? t('editor.foundHint') : t('editor.statusHint')}
          value={isLost}
          onChange={toggleStatus}
        />
      </ListGroup>
      <PendingState recordId={pet.id} isPublic />
      <Button
        variant="dangerText"
        label={t('editor.delete')}
        onPress={() => deleteRecord(buildPetDeletion(pet))}
      />
    </>
  );
}
