import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/contract/api.gen';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useMutationProgress, useRecordMutation } from '@/hooks/usePendingMutations';
import { describePhoto } from '@/i18n/descriptions';

import { StoredPhoto } from './StoredPhoto';

interface PhotoTileProps {
  photo: Photo;
  isCover?: boolean;
}

export function PhotoTile({ photo, isCover }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useRecordMutation(photo.id);
  const progress = useMutationProgress(mutation);
  return (
    <Touchable
      aria-label={describePhoto(photo)}
      onPress={() => router.push(`/pets/${photo.petId}/photo?photoId=${photo.id}`)}
      style={[styles.tile, { backgroundColor: useColors().primaryContainer }]}
    >
      <Icon name="image-outline" />
      <StoredPhoto photo={photo} size="thumbnail" />
      <Row wraps gap="xs" style={styles.badges}>
        {isCover && <Badge tone="primary" isSolid label={t('gallery.cover')} />}
        {mutation?.rejection && <Badge tone="danger" label={t('pending.rejected')} />}
        {mutation && !mutation.rejection && (
          <Badge
            tone="warning"
            label={progress ? `${Math.round(progress * 100)}%` : t('pending.queued')}
          />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, alignItems: 'center', borderRadius: RADII.input, overflow: 'hidden' },
  badges: { position: 'absolute', left: SPACING.xs, right: SPACING.xs, bottom: SPACING.xs },
});
