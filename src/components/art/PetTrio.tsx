import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { SpeciesArt } from './SpeciesArt';

export function PetTrio(): ReactNode {
  return (
    <Row gap="none">
      <SpeciesArt species="cat" size={76} />
      <SpeciesArt
        species="dog"
        size={120}
        style={[styles.front, { borderColor: useColors().background }]}
      />
      <SpeciesArt species="rabbit" size={76} />
    </Row>
  );
}

const styles = StyleSheet.create({
  front: { zIndex: 1, marginHorizontal: -SPACING.lg, borderWidth: 4 },
});
