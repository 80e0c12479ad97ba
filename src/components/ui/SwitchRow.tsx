import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.inputBorder }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: RADII.full },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
});
