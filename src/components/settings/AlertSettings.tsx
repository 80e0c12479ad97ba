import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { User } from '@/contract/api.gen';
import { AppError } from '@/domain/errors';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { showToast, useAction } from '@/hooks/useAction';
import { useAlertChannels } from '@/hooks/useAlertChannels';
import { useEnqueue } from '@/hooks/useEnqueue';
import { usePermission } from '@/hooks/usePermission';
import { useServerData } from '@/hooks/useServerData';
import { backupContactsQuery } from '@/services/backupContacts';
import { buildUserUpdate } from '@/services/user';

import { PhoneRow } from './PhoneRow';

interface AlertSettingsProps {
  user: User;
}

export function AlertSettings({ user }: AlertSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const enqueue = useEnqueue();
  const channels = useAlertChannels();
  const permission = usePermission('notifications');
  const backupContacts = useServerData(backupContactsQuery).data ?? [];
  const confirmedNames = backupContacts
    .filter((contact) => contact.state === 'confirmed')
    .map((contact) => contact.name);
  const testAlert = useAction(async () => {
    const result = await api.callOperation('post', '/me/test-alert');
    if (result.channels.length === 0) throw new AppError({ code: 'no_channel' });
    showToast(
      t('settings.testQueued', {
        channels: joinDetails(result.channels.map((channel) => t(`channelNames.${channel}`))),
      }),
    );
  });

  function renderChannel(channel: 'push' | 'sms', icon: IconName): ReactNode {
    const setting = `${channel}Enabled` as const;
    const subtitle =
      channels &&
      (channel === 'push' ? t(`pushStates.${channels.push}`) : t(`smsStates.${channels.sms}`));
    const rowProps = { icon, title: t(`settings.${channel}`), subtitle };
    if (channels?.[channel] === 'unavailable')
      return <ListRow {...rowProps} trailing={<Badge label={t('deliveryStates.unavailable')} />} />;
    return (
      <SwitchRow
        {...rowProps}
        value={user[setting]}
        onChange={(isEnabled) => enqueue(buildUserUpdate(user, { [setting]: isEnabled }))}
      />
    );
  }

  return (
    <>
      {channels?.push === 'needsPermission' && (
        <Notice
          icon="notifications-off-outline"
          tone="warning"
          text={t('settings.permissionReason')}
          actions={[{ label: t('channels.turnOn'), onPress: permission.requestAccess }]}
        />
      )}
      <ListGroup>
        {renderChannel('push', 'notifications-outline')}
        {renderChannel('sms', 'chatbox-outline')}
        {channels?.sms !== 'unavailable' && <PhoneRow user={user} />}
        <ListRow
          icon="people-outline"
          title={t('backups.title')}
          subtitle={joinDetails(confirmedNames) || t('backups.purpose')}
          onPress={() => router.push('/settings/backup-contacts')}
        />
        <ListRow
          icon="paper-plane-outline"
          title={t('settings.testAlert')}
          onPress={testAlert.run}
        />
      </ListGroup>
    </>
  );
}
