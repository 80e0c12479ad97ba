import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useEnvironment } from '@/device/environment';
import { getToday } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePendingMutations } from '@/hooks/usePendingMutations';
import { signOut } from '@/services/signOut';
import { prepareSharePath } from '@/services/storedFiles';
import { requestConfirmation } from '@/stores/confirmationStore';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const environment = useEnvironment();
  const account = useAccount();
  const pendingCount = usePendingMutations().length;
  const pendingText = t('pending.count', { count: pendingCount });

  const exporting = useAction(async () => {
    const path = await prepareSharePath(account, `pawhail ${getToday()}`, '.zip');
    await account.files.downloadFile(account.api.buildRemoteSource('/me/export'), path);
    await environment.adapters.sharing.shareFile(path, 'application/zip');
  });
  const signingOut = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: pendingCount > 0 ? pendingText : t('settings.signOutQuestion'),
      message: pendingCount > 0 ? t('settings.signOutDiscards') : t('settings.signOutEffect'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(environment, account);
  });

  return (
    <ListGroup>
      <ListRow
        icon="cloud-upload-outline"
        title={t('pending.title')}
        subtitle={pendingCount > 0 ? pendingText : t('pending.emptyTitle')}
        onPress={() => router.push('/settings/pending')}
      />
      <ListRow
        icon="ban-outline"
        title={t('blocked.title')}
        onPress={() => router.push('/settings/blocked')}
      />
      <ListRow
        icon="download-outline"
        title={t('settings.export')}
        subtitle={t('settings.exportContents')}
        trailing={exporting.isRunning && <ActivityIndicator aria-label={t('common.loading')} />}
        onPress={exporting.run}
      />
      <ListRow icon="log-out-outline" title={t('settings.signOut')} onPress={signingOut.run} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </ListGroup>
  );
}
