import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { Column } from './layout';

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  return (
    <Column {...props} style={[styles.card, { backgroundColor: useColors().surface }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, boxShadow: CARD_SHADOW },
});
