import { useEffect } from 'react';

import { usePushRegistration } from '@/hooks/useAlertChannels';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNotificationRouting, useReminderNotifications } from '@/hooks/useNotifications';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useServerData } from '@/hooks/useServerData';
import { i18n } from '@/i18n/i18n';
import { userQuery } from '@/services/user';

/** The work that goes on behind every screen while a user is signed in. */
export function AccountTasks(): null {
  useOfflinePrefetch();
  useLiveUpdates();
  usePushRegistration();
  useReminderNotifications();
  useNotificationRouting();

  const locale = useServerData(userQuery).data?.locale;
  useEffect(() => {
    if (locale && locale !== i18n.language) void i18n.changeLanguage(locale);
  }, [locale]);

  return null;
}
