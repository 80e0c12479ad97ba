import type { ReactNode } from 'react';

import { StoredPhoto } from '@/components/gallery/StoredPhoto';
import { useListedRecord } from '@/hooks/useServerData';
import { photosQuery } from '@/services/photos';
import type { FileSize } from '@/services/storedFiles';

interface CoverPhotoProps {
  photoId: string;
  size: FileSize;
}

/** Fills its parent once the photo is on the phone. */
export function CoverPhoto({ photoId, size }: CoverPhotoProps): ReactNode {
  const photo = useListedRecord(photosQuery, photoId).data;
  return photo && <StoredPhoto photo={photo} size={size} />;
}
