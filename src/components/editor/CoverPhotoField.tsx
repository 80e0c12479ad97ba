import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoSourceSheet } from '@/components/gallery/PhotoSourceSheet';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/contract/api.gen';
import { RADII } from '@/design/tokens';
import type { PickedFile } from '@/domain/files';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

const PREVIEW_SIZE = 80;

interface CoverPhotoFieldProps {
  pet: Pick<Pet, 'species' | 'coverPhotoId'>;
  pickedPhoto: PickedFile | null;
  onPick: (photo: PickedFile) => void;
}

export function CoverPhotoField({ pet, pickedPhoto, onPick }: CoverPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const picking = usePhotoPicker(onPick);
  const hasPhoto = pickedPhoto !== null || pet.coverPhotoId !== null;

  return (
    <>
      <Touchable onPress={() => setIsChoosingSource(true)} disabled={picking.isRunning}>
        <Row gap="lg">
          {pickedPhoto ? (
            <Image source={pickedPhoto.uri} accessibilityLabel="" style={styles.preview} />
          ) : (
            <PetAvatar pet={pet} size={PREVIEW_SIZE} isSquare />
          )}
          <Column gap="none" fills>
            <AppText variant="bodyStrong" color="primary">
              {hasPhoto ? t('editor.changePhoto') : t('editor.addPhoto')}
            </AppText>
            <AppText variant="caption">{t('editor.photoHint')}</AppText>
          </Column>
        </Row>
      </Touchable>
      {isChoosingSource && (
        <PhotoSourceSheet onChoose={picking.run} onClose={() => setIsChoosingSource(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADII.button },
});
