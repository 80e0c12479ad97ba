import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: useColors().primary }]}
    >
      <AppText
        variant="heading"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {Array.from(name)[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
