import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { Column } from './layout';

interface FooterBarProps {
  children: ReactNode;
}

export function FooterBar({ children }: FooterBarProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
