import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesArt } from '@/components/art/SpeciesArt';
import type { Pet } from '@/contract/api.gen';
import { RADII } from '@/design/tokens';

import { CoverPhoto } from './CoverPhoto';

interface PetAvatarProps {
  pet: Pick<Pet, 'species' | 'coverPhotoId'>;
  size: number;
  isSquare?: boolean;
}

/** The cover photo, over the species art that shows until it has loaded. */
export function PetAvatar({ pet, size, isSquare }: PetAvatarProps): ReactNode {
  const borderRadius = isSquare ? RADII.button : RADII.full;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      <SpeciesArt species={pet.species} size={size} style={{ borderRadius }} />
      {pet.coverPhotoId && <CoverPhoto photoId={pet.coverPhotoId} size="thumbnail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
