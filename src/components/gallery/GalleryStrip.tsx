import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/design/tokens';
import { usePetRecords } from '@/hooks/useServerData';
import { photosQuery } from '@/services/photos';

import { PhotoTile } from './PhotoTile';

const STRIP_LENGTH = 3;

interface GalleryStripProps {
  petId: string;
}

export function GalleryStrip({ petId }: GalleryStripProps): ReactNode {
  const { t } = useTranslation();
  const photos = usePetRecords(photosQuery, petId).data ?? [];
  const subtitle =
    photos.length > 0 ? t('gallery.count', { count: photos.length }) : t('gallery.addPhotos');
  return (
    <ListGroup>
      <View>
        <ListRow
          icon="images-outline"
          title={t('gallery.title')}
          subtitle={subtitle}
          onPress={() => router.push(`/pets/${petId}/gallery`)}
        />
        <Row gap="none" style={styles.strip}>
          {photos.slice(0, STRIP_LENGTH).map((photo) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile photo={photo} />
            </View>
          ))}
        </Row>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.xs },
  cell: {
    width: `${100 / STRIP_LENGTH}%`,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
