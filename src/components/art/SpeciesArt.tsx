import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Species } from '@/contract/api.gen';
import { SPECIES_ART } from '@/design/art.gen';
import { RADII, SPECIES_COLORS } from '@/design/tokens';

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
      <SvgXml xml={SPECIES_ART[species]} width={size * 0.72} height={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
