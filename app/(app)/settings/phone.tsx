import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PhoneVerificationForm } from '@/components/settings/PhoneVerificationForm';
import { IconTile } from '@/components/ui/IconTile';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServerData } from '@/hooks/useServerData';
import { userQuery } from '@/services/user';

export default function PhoneRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('phone.title')}>
      <QueryContent query={useServerData(userQuery)}>
        {(user) => (
          <ScrollContent>
            <IconTile icon="chatbox-outline" isLarge />
            <PhoneVerificationForm user={user} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
