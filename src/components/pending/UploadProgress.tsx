import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/layout';
import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface UploadProgressProps {
  fraction: number;
}

export function UploadProgress({ fraction }: UploadProgressProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  const label = t('pending.uploading');
  return (
    <Row
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <AppText variant="caption">{label}</AppText>
      <View style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
        <View style={{ width: `${percentage}%`, backgroundColor: colors.primary }} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: RADII.full, overflow: 'hidden' },
});
