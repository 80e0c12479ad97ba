import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/navigation/RecordScreen';
import { ReminderDetail } from '@/components/reminders/ReminderDetail';
import { useReminders } from '@/hooks/useReminders';
import { selectRecord } from '@/hooks/useServerData';

export default function ReminderRoute(): ReactNode {
  const { t } = useTranslation();
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  return (
    <RecordScreen
      title={t('reminders.detailTitle')}
      query={selectRecord(useReminders(), reminderId)}
    >
      {(reminder) => <ReminderDetail reminder={reminder} />}
    </RecordScreen>
  );
}
