import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { Keyframe } from 'react-native-reanimated';

import { DARK_COLORS, TAG_COLORS } from '@/design/tokens';

const PIECE_COUNT = 28;
const PIECE_COLORS = [
  TAG_COLORS.rose,
  TAG_COLORS.violet,
  DARK_COLORS.primary,
  DARK_COLORS.success,
  DARK_COLORS.warning,
];

/** Pieces that drop into the top of the screen once. Reanimated skips this under reduced motion. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const drop = new Keyframe({
          from: { opacity: 0, transform: [{ translateY: -240 }] },
          to: { opacity: 1, transform: [{ translateY: 0 }] },
        });
        // Multiplying by primes scatters the pieces without randomness.
        const position: ViewStyle = {
          position: 'absolute',
          left: `${(index * 37) % 97}%`,
          top: `${3 + ((index * 11) % 19)}%`,
        };
        return (
          <Animated.View key={index} entering={drop.duration(600 + 30 * index)} style={position}>
            <View
              style={[
                styles.piece,
                {
                  backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
                  transform: [{ rotate: `${index * 47}deg` }],
                },
              ]}
            />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  piece: { width: 7, height: 14, borderRadius: 2 },
});
