import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number | undefined;
}

/** An unread count on the corner of an icon. */
export function CountBadge({ count }: CountBadgeProps): ReactNode {
  const backgroundColor = useColors().danger;
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="tab" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
