import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'primary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { background, content } = BUTTON_VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={content} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, borderRadius: RADII.full, alignItems: 'center' },
});
