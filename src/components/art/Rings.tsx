import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface RingsProps {
  diameters: number[];
  opacity: number;
}

/** Concentric translucent circles behind the centre of the parent. */
export function Rings({ diameters, opacity }: RingsProps): ReactNode {
  const backgroundColor = useColors().onEmphasis;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      {diameters.map((diameter) => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter, opacity, backgroundColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: RADII.full },
});
