import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { Pet, Photo } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { useGalleryPicker } from '@/hooks/usePhotoPicker';
import { usePetRecords } from '@/hooks/useServerData';
import { photosQuery } from '@/services/photos';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;

interface PetGalleryProps {
  pet: Pet;
}

export function PetGallery({ pet }: PetGalleryProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = usePetRecords(photosQuery, pet.id);
  const refreshControl = useRefreshControl(query);
  const picking = useGalleryPicker(pet);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const addAction = {
    icon: 'add',
    label: t('gallery.addPhotos'),
    isDisabled: picking.isRunning,
    onPress: () => setIsChoosingSource(true),
  } as const;

  function renderPhotos(photos: Photo[]): ReactNode {
    if (photos.length === 0) {
      return (
        <ScrollContent query={query}>
          <EmptyState
            image="images-outline"
            title={t('gallery.emptyTitle')}
            text={t('gallery.emptyText')}
            action={addAction}
          />
        </ScrollContent>
      );
    }
    return (
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PhotoTile photo={item} isCover={item.id === pet.coverPhotoId} />
          </View>
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: SPACING.md, paddingBottom: insets.bottom + SPACING.md }}
      />
    );
  }

  return (
    <Screen title={t('gallery.title')} action={<IconButton {...addAction} />}>
      <QueryContent query={query} skeletonHeights={[114, 114]}>
        {renderPhotos}
      </QueryContent>
      {isChoosingSource && (
        <PhotoSourceSheet onChoose={picking.run} onClose={() => setIsChoosingSource(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.xs },
});
