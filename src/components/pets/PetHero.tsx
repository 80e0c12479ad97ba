import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Rings } from '@/components/art/Rings';
import { SpeciesArt } from '@/components/art/SpeciesArt';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';
import type { Pet } from '@/contract/api.gen';
import { LIGHT_COLORS, SPACING, SPECIES_COLORS } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';

import { CoverPhoto } from './CoverPhoto';

const HERO_HEIGHT = 240;

interface PetHeroProps {
  pet: Pet;
}

export function PetHero({ pet }: PetHeroProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.hero, { backgroundColor: SPECIES_COLORS[pet.species] }]}>
      <Rings diameters={[270, 180]} opacity={0.35} />
      <SpeciesArt species={pet.species} size={170} style={styles.art} />
      {pet.coverPhotoId && <CoverPhoto photoId={pet.coverPhotoId} size="full" />}
      <Row style={styles.controls}>
        <IconButton
          icon="chevron-back"
          variant="secondary"
          label={t('common.back')}
          onPress={goBack}
        />
        <Button
          icon="pencil"
          isCompact
          label={t('common.edit')}
          onPress={() => router.push(`/pets/${pet.id}/edit`)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { height: HERO_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  art: { backgroundColor: LIGHT_COLORS.transparent },
  controls: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.lg,
    right: SPACING.lg,
    justifyContent: 'space-between',
  },
});
