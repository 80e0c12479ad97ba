import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the remaining width of a Row. */
  fills?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  fills,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <Text
      {...props}
      style={[
        TYPOGRAPHY[variant],
        styles.text,
        { color: colors[colorName] },
        isCentered && styles.centered,
        fills && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
