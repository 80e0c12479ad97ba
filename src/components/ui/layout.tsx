import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/design/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[{ gap: SPACING[gap] }, fills && styles.fill, style]} />;
}

export function Row({ wraps, style, ...props }: LayoutProps & { wraps?: boolean }): ReactNode {
  return <Column {...props} style={[styles.row, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
