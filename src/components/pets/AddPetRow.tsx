import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

export function AddPetRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.push('/pets/new')}
      style={[styles.outline, { borderColor: useColors().primary }]}
    >
      <ListRow icon="add" title={t('pets.addAnother')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
});
