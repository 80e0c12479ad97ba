import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PetGallery } from '@/components/gallery/PetGallery';
import { PetScreen } from '@/components/pets/PetScreen';

export default function GalleryRoute(): ReactNode {
  const { t } = useTranslation();
  return <PetScreen title={t('gallery.title')}>{(pet) => <PetGallery pet={pet} />}</PetScreen>;
}
