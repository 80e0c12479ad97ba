import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOTTOM_EDGE_SHADOW, RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface GroupSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a grouped card, so that a virtualized list can look like a ListGroup. */
export function GroupSegment({ isFirst, isLast, children }: GroupSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={{ borderTopWidth: isFirst ? 0 : 1, borderColor: colors.border }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: BOTTOM_EDGE_SHADOW,
  },
});
