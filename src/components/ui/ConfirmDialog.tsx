import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useConfirmationStore } from '@/stores/confirmationStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows the current request of requestConfirmation. */
export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => request.onAnswer(false)}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <Card role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {request.title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {request.message}
          </AppText>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => request.onAnswer(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => request.onAnswer(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  dialog: { width: '100%', maxWidth: 400, padding: SPACING.xl },
  message: { marginBottom: SPACING.sm },
});
