import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useIsOnline } from '@/hooks/useDeviceState';

export function OfflineBar(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().warningContainer;
  if (useIsOnline()) return null;
  return (
    <Row role="status" gap="sm" style={[styles.bar, { backgroundColor }]}>
      <Icon name="cloud-offline-outline" color="warning" size={16} />
      <AppText variant="label" color="warning">
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
