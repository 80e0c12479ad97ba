import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/gallery/PhotoViewer';
import { RecordScreen } from '@/components/navigation/RecordScreen';
import { PetScreen } from '@/components/pets/PetScreen';
import { usePetRecords } from '@/hooks/useServerData';
import { photosQuery } from '@/services/photos';

export default function PhotoRoute(): ReactNode {
  const { t } = useTranslation();
  const { petId, photoId } = useLocalSearchParams<{ petId: string; photoId: string }>();
  const query = usePetRecords(photosQuery, petId);
  const title = t('gallery.title');
  return (
    <RecordScreen title={title} query={query}>
      {(photos) => (
        <PetScreen title={title}>
          {(pet) => <PhotoViewer pet={pet} photos={photos} initialPhotoId={photoId} />}
        </PetScreen>
      )}
    </RecordScreen>
  );
}
