import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useAdapters } from '@/device/environment';
import { playHaptic } from '@/device/haptics';
import { usePermission } from '@/hooks/usePermission';

interface TagScannerProps {
  /** Called once for each different code. */
  onScan: (text: string) => void;
}

export function TagScanner({ onScan }: TagScannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { QrScanner } = useAdapters().camera;
  const permission = usePermission('camera');
  const [hasFailed, setHasFailed] = useState(false);
  const lastText = useRef('');

  function handleScan(text: string): void {
    if (text === lastText.current) return;
    lastText.current = text;
    playHaptic();
    onScan(text);
  }

  if (hasFailed)
    return <Notice icon="camera-outline" tone="warning" text={t('tags.cameraFailed')} />;
  if (permission.state === 'denied') {
    return (
      <Notice
        icon="camera-outline"
        tone="warning"
        text={t('tags.cameraDenied')}
        actions={[{ label: t('permissions.openSettings'), onPress: permission.requestAccess }]}
      />
    );
  }
  if (permission.state === 'undetermined') {
    return (
      <Card>
        <EmptyState
          image="scan-outline"
          title={t('tags.scanTitle')}
          text={t('tags.scanReason')}
          action={{
            label: t('tags.useCamera'),
            icon: 'camera-outline',
            onPress: permission.requestAccess,
          }}
        />
      </Card>
    );
  }
  return (
    <View
      role="img"
      accessible
      aria-label={t('tags.viewfinder')}
      style={[styles.viewfinder, { backgroundColor: colors.viewerBackground }]}
    >
      {permission.state === 'granted' && (
        <QrScanner onScan={handleScan} onError={() => setHasFailed(true)} />
      )}
      <View style={[styles.frame, { borderColor: colors.onEmphasis }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  frame: { width: 190, height: 190, borderWidth: 3, borderRadius: RADII.card },
});
