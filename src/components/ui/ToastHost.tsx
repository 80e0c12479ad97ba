import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

/** Clears the tab bar and any footer button. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactNode {
  const backgroundColor = useColors().text;
  const insets = useSafeAreaInsets();
  const renderToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode =>
    isVisible && (
      <Row role="alert" accessible style={[styles.toast, { backgroundColor }]}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="surface" />
        <AppText color="surface">{text1}</AppText>
      </Row>
    );
  const config: ToastConfig = { success: renderToast, error: renderToast };
  return <Toast config={config} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
});
