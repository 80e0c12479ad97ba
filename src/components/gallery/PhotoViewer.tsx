import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { FooterBar } from '@/components/ui/FooterBar';
import { Row } from '@/components/ui/layout';
import type { Pet, Photo } from '@/contract/api.gen';
import { AppError } from '@/domain/errors';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useDeletion } from '@/hooks/useEnqueue';
import { useMutationProgress, useRecordMutation } from '@/hooks/usePendingMutations';
import { describePhoto } from '@/i18n/descriptions';
import { buildPhotoDeletion, setCoverPhoto } from '@/services/photos';

import { StoredPhoto } from './StoredPhoto';
import { ZoomPager } from './ZoomPager';

interface PhotoViewerProps {
  pet: Pet;
  photos: Photo[];
  initialPhotoId: string;
}

export function PhotoViewer({ pet, photos, initialPhotoId }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = Math.max(
    0,
    photos.findIndex((candidate) => candidate.id === photoId),
  );
  const photo = photos[index];
  const deleteRecord = useDeletion({ onDeleted: goBack });
  const coverChange = useAction((id: string) => setCoverPhoto(outbox, pet, id));
  // Once the file has gone, the upload's request can no longer be changed.
  const isFinishingUpload = useMutationProgress(useRecordMutation(photoId)) === 1;
  if (!photo)
    return (
      <Screen title={t('gallery.title')}>
        <ErrorState error={new AppError({ code: 'not_found' })} onRetry={goBack} />
      </Screen>
    );
  const isCover = photo.id === pet.coverPhotoId;

  return (
    <Screen title={t('gallery.position', { position: index + 1, total: photos.length })}>
      <ZoomPager
        key={photos.length}
        items={photos}
        initialIndex={index}
        renderImage={(item) => <StoredPhoto photo={item} size="full" contentFit="contain" />}
        onIndexChange={(newIndex) => setPhotoId(photos[newIndex]?.id ?? photoId)}
      />
      <FooterBar>
        <PendingState recordId={photo.id} />
        <Row wraps>
          <Button
            fills
            variant="secondary"
            icon={isCover ? 'star' : 'star-outline'}
            label={isCover ? t('gallery.cover') : t('gallery.setAsCover')}
            isDisabled={isCover || isFinishingUpload}
            onPress={() => coverChange.run(photo.id)}
          />
          <Button
            fills
            variant="dangerSecondary"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => deleteRecord(buildPhotoDeletion(photo, describePhoto(photo)))}
          />
        </Row>
      </FooterBar>
    </Screen>
  );
}
