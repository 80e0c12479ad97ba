import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useAction } from '@/hooks/useAction';
import { confirmDiscardingInput } from '@/stores/confirmationStore';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** An edited sheet cannot be swiped away, and closing it asks first. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, isDirty = false, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useAction(async () => {
    if (!isDirty || (await confirmDiscardingInput())) onClose();
  }).run;
  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    // The keyboard of a field behind the sheet would cover it.
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactNode => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={isDirty ? 'none' : 'close'}
      accessibilityLabel={t('common.dismiss')}
    />
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports a dismissal after it is unmounted, when another sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={!isDirty}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      // The default handle and background announce themselves as sliders.
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <Row>
            <AppText role="heading" variant="heading" fills>
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="text"
              label={t('common.close')}
              onPress={requestClose}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  content: { padding: SPACING.lg },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.full,
  },
});
