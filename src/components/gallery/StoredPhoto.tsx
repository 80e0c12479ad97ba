import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStoredFile } from '@/hooks/useStoredFile';
import type { FileRecord, FileSize } from '@/services/storedFiles';

interface StoredPhotoProps {
  photo: FileRecord;
  size: FileSize;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent. The thumbnail stands in until the full size is on the phone. */
export function StoredPhoto({ photo, size, contentFit = 'cover' }: StoredPhotoProps): ReactNode {
  const thumbnailUri = useStoredFile(photo, 'thumbnail').data;
  const uri = useStoredFile(photo, size).data ?? thumbnailUri;
  // The file is already on the phone, and a second copy would outlive sign-out.
  return uri ? (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      recyclingKey={photo.id}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
