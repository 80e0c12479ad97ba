import type { TextStyle, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { useColors } from '@/design/useColors';

/** The outline and type of a text input. */
export function useInputStyle(hasError = false): TextStyle & ViewStyle {
  const colors = useColors();
  return {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: hasError ? colors.danger : colors.inputBorder,
    outlineColor: hasError ? colors.danger : colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
  };
}
