import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { type Species, speciesValues } from '@/contract/api.gen';
import { SPECIES_ART } from '@/design/art.gen';
import { RADII, SPECIES_COLORS } from '@/design/tokens';

/** Parsed once, because a list shows the same picture in every row. */
const PARSED_ART = new Map(speciesValues.map((species) => [species, parse(SPECIES_ART[species])]));

interface SpeciesArtProps {
  species: Species;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The species' picture on its tinted circle. */
export function SpeciesArt({ species, size, style }: SpeciesArtProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: SPECIES_COLORS[species] },
        style,
      ]}
    >
      <SvgAst
        ast={PARSED_ART.get(species) ?? null}
        override={{ width: size * 0.72, height: size * 0.72 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
