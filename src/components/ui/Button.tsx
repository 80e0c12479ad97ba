import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', content: 'primary' },
  text: { background: 'transparent', border: 'transparent', content: 'primary' },
  danger: { background: 'danger', border: 'danger', content: 'onPrimary' },
  dangerSecondary: { background: 'surface', border: 'border', content: 'danger' },
  dangerText: { background: 'transparent', border: 'transparent', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a wrapping Row with its siblings, and takes a line of its own if its label needs one. */
  fills?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  fills,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fills && styles.fill,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={18} />
      )}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  regular: { minHeight: SIZES.button },
  fill: { flexGrow: 1, minWidth: '44%' },
});
