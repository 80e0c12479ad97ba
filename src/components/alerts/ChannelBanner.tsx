import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAlertChannels } from '@/hooks/useAlertChannels';
import { usePermission } from '@/hooks/usePermission';

/** Says when pushes cannot arrive, and offers the fix. */
export function ChannelBanner(): ReactNode {
  const { t } = useTranslation();
  const channels = useAlertChannels();
  const permission = usePermission('notifications');
  if (!channels || channels.push === 'working') return null;

  const turnOnPush = { label: t('channels.turnOn'), onPress: permission.requestAccess };
  const openSettings = {
    label: t('channels.setUp'),
    onPress: () => router.push('/settings/alerts'),
  };
  const needsPermission = channels.push === 'needsPermission';

  if (channels.sms === 'working') {
    // Nothing is wrong if the owner chose SMS alone, or if the server has no push gateway.
    if (channels.push === 'disabled' || channels.push === 'unavailable') return null;
    return (
      <Notice
        icon="notifications-off-outline"
        tone="warning"
        text={t('channels.smsOnly')}
        actions={[needsPermission ? turnOnPush : openSettings]}
      />
    );
  }
  return (
    <Notice
      icon="notifications-off-outline"
      tone="warning"
      title={t('channels.none')}
      text={t('channels.noneAdvice')}
      actions={needsPermission ? [openSettings, turnOnPush] : [openSettings]}
    />
  );
}
