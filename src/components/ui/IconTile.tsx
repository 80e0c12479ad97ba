import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The 96-point circle of an empty state, instead of a row's tile. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={isLarge ? 42 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 96, height: 96, borderRadius: RADII.full, alignSelf: 'center' },
});
