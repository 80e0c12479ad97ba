import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { AlertSettings } from '@/components/settings/AlertSettings';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServerData } from '@/hooks/useServerData';
import { userQuery } from '@/services/user';

export default function AlertSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('channels.setUp')}>
      <QueryContent query={useServerData(userQuery)}>
        {(user) => (
          <ScrollContent>
            <AlertSettings user={user} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
