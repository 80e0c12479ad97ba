import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VisibilityBadge } from '@/components/pets/VisibilityBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/design/tokens';

interface VisibilityToggleProps {
  label: string;
  isPublic: boolean;
  onChange: (isPublic: boolean) => void;
}

export function VisibilityToggle({ label, isPublic, onChange }: VisibilityToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-checked={isPublic}
      aria-label={t('editor.showField', { label })}
      onPress={() => onChange(!isPublic)}
      style={styles.target}
    >
      <VisibilityBadge isPublic={isPublic} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height without making the label's line taller.
  target: { marginVertical: -SPACING.sm },
});
