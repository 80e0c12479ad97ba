import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/design/tokens';
import { getReminderStatus } from '@/domain/reminders';
import { joinDetails } from '@/domain/text';
import { goBack } from '@/hooks/navigation';
import { useNow } from '@/hooks/useDeviceState';
import { useDeletion } from '@/hooks/useEnqueue';
import { type ReminderWithPet, useReminderCompletion } from '@/hooks/useReminders';
import { formatDayAndTime } from '@/i18n/format';
import { buildReminderDeletion } from '@/services/reminders';

import { ReminderSheet } from './ReminderSheet';

const STATUS_TONES = {
  scheduled: 'primary',
  overdue: 'danger',
  missed: 'danger',
  done: 'success',
} as const;

interface ReminderDetailProps {
  reminder: ReminderWithPet;
}

export function ReminderDetail({ reminder }: ReminderDetailProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const completeReminder = useReminderCompletion();
  const status = getReminderStatus(reminder, now);
  const isOpen = status !== 'done';
  const deleteRecord = useDeletion({
    onDeleted: goBack,
    message: isOpen && reminder.repeat !== 'none' ? t('reminders.deleteSeries') : undefined,
  });

  return (
    <Screen
      title={t('reminders.detailTitle')}
      action={
        isOpen && (
          <IconButton
            icon="pencil"
            variant="text"
            label={t('reminders.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <ScrollContent
        footer={
          isOpen && (
            <Button
              icon="checkmark"
              label={t('reminders.markDone')}
              onPress={() => completeReminder(reminder)}
            />
          )
        }
      >
        <Card style={styles.summary}>
          <PetAvatar pet={reminder.pet} size={88} />
          <AppText variant="heading" isCentered>
            {reminder.title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {joinDetails([reminder.pet.name, t(`reminderTypes.${reminder.type}`)])}
          </AppText>
          <Badge tone={STATUS_TONES[status]} label={t(`reminderStatuses.${status}`)} />
        </Card>
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={formatDayAndTime(reminder.dueAt, now)}
            subtitle={t('reminders.due')}
          />
          <ListRow
            icon="repeat"
            title={t(`repeats.${reminder.repeat}`)}
            subtitle={t('reminders.repeat')}
          />
          {reminder.completedAt && (
            <ListRow
              icon="checkmark"
              tone="success"
              title={formatDayAndTime(reminder.completedAt, now)}
              subtitle={t('reminderStatuses.done')}
            />
          )}
        </ListGroup>
        <PendingState recordId={reminder.id} />
        <Button
          variant="dangerText"
          label={t('reminders.delete')}
          onPress={() => deleteRecord(buildReminderDeletion(reminder))}
        />
      </ScrollContent>
      {isEditing && (
        <ReminderSheet
          pets={[reminder.pet]}
          reminder={reminder}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
