import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { AlertSettings } from '@/components/settings/AlertSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServerData } from '@/hooks/useServerData';
import { userQuery } from '@/services/user';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useServerData(userQuery);
  return (
    <Screen isTab title={t('tabs.settings')}>
      <QueryContent query={query} skeletonHeights={[84, 320, 130]}>
        {(user) => (
          <ScrollContent query={query}>
            <ProfileCard user={user} />
            <SectionTitle title={t('tabs.alerts')} />
            <AlertSettings user={user} />
            <SectionTitle title={t('settings.preferences')} />
            <PreferenceSettings user={user} />
            <SectionTitle title={t('settings.account')} />
            <AccountSettings />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
