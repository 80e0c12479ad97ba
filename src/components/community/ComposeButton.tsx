import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_SHADOW, RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

/** The floating button that starts a post. */
export function ComposeButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('community.newPost')}
      onPress={() => router.push('/posts/new')}
      style={[styles.button, { backgroundColor: useColors().primary }]}
    >
      <Icon name="create-outline" color="onPrimary" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: RADII.full,
    boxShadow: CARD_SHADOW,
  },
});
