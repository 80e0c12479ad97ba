import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PetEditor } from '@/components/editor/PetEditor';
import { PetScreen } from '@/components/pets/PetScreen';

export default function EditPetRoute(): ReactNode {
  const { t } = useTranslation();
  return <PetScreen title={t('common.edit')}>{(pet) => <PetEditor pet={pet} />}</PetScreen>;
}
