import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  role: 'tab' | 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: ViewStyle;
}

export function Chip({ role, label, isSelected, onPress, style }: ChipProps): ReactNode {
  const colors = useColors();
  const selectionState =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      {...selectionState}
      onPress={onPress}
      style={[styles.chip, chipColors, style]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textSecondary'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
