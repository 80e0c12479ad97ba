import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { openExternalUrl } from '@/hooks/navigation';
import { useServerData } from '@/hooks/useServerData';
import { capabilitiesQuery } from '@/services/user';

import { AAHA_LOOKUP_URL } from './brands';

export function RegistryAdvice(): ReactNode {
  const { t } = useTranslation();
  const hasNoDatabase = useServerData(capabilitiesQuery).data?.chipDatabases.length === 0;
  return (
    <Notice
      icon="information-circle-outline"
      tone={hasNoDatabase ? 'warning' : 'primary'}
      title={hasNoDatabase ? t('chips.noDatabase') : undefined}
      text={t('chips.advice')}
      actions={[{ label: t('chips.checkAaha'), onPress: () => openExternalUrl(AAHA_LOOKUP_URL) }]}
    />
  );
}
