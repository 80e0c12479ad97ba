import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { useNextReminder } from '@/hooks/usePetSummaries';

interface NextReminderProps {
  petId: string;
}

export function NextReminder({ petId }: NextReminderProps): ReactNode {
  const { t } = useTranslation();
  const reminder = useNextReminder(petId);
  return (
    <Row gap="sm">
      <Icon name="alarm-outline" color={reminder ? 'primary' : 'textSecondary'} size={18} />
      {reminder ? (
        <Row wraps fills gap="xs" style={styles.texts}>
          <AppText variant="bodyStrong">{reminder.title}</AppText>
          <AppText color={reminder.isOverdue ? 'danger' : 'textSecondary'}>
            {reminder.isOverdue ? t('reminderStatuses.overdue') : reminder.dueText}
          </AppText>
        </Row>
      ) : (
        <AppText color="textSecondary">{t('reminders.noneUpcoming')}</AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'space-between' },
});
