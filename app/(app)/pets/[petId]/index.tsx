import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PetDetail } from '@/components/pets/PetDetail';
import { PetScreen } from '@/components/pets/PetScreen';

export default function PetRoute(): ReactNode {
  const { t } = useTranslation();
  return <PetScreen title={t('reminders.pet')}>{(pet) => <PetDetail pet={pet} />}</PetScreen>;
}
