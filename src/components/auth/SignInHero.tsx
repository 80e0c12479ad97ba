import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Rings } from '@/components/art/Rings';
import { SpeciesArt } from '@/components/art/SpeciesArt';
import { LOGO_MARK } from '@/design/art.gen';
import { LIGHT_COLORS, RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';

const SATELLITES = [
  { species: 'dog', size: 76, position: { left: '10%', top: '26%' } },
  { species: 'cat', size: 68, position: { right: '11%', top: '23%' } },
  { species: 'rabbit', size: 56, position: { left: '17%', bottom: '13%' } },
  { species: 'bird', size: 60, position: { right: '16%', bottom: '15%' } },
] as const;

export function SignInHero(): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  return (
    <View
      aria-hidden
      style={[
        styles.hero,
        { height: Math.max(230, height * 0.44), backgroundColor: colors.surfaceEmphasis },
      ]}
    >
      <Rings diameters={[380, 270, 170]} opacity={0.05} />
      <View style={[styles.logo, { backgroundColor: colors.onEmphasis }]}>
        <SvgXml xml={LOGO_MARK} width={66} height={66} color={LIGHT_COLORS.primary} />
      </View>
      {SATELLITES.map(({ species, size, position }) => (
        <SpeciesArt
          key={species}
          species={species}
          size={size}
          style={[styles.satellite, position]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    overflow: 'hidden',
  },
  logo: {
    width: 104,
    height: 104,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  satellite: { position: 'absolute' },
});
