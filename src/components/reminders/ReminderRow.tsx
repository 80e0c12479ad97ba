import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingState } from '@/components/pending/PendingState';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/design/tokens';
import { getReminderStatus } from '@/domain/reminders';
import { joinDetails } from '@/domain/text';
import type { ReminderWithPet } from '@/hooks/useReminders';
import { formatMoment } from '@/i18n/format';

interface ReminderRowProps {
  reminder: ReminderWithPet;
  now: number;
  onComplete: (reminder: ReminderWithPet) => void;
}

export function ReminderRow({ reminder, now, onComplete }: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const status = getReminderStatus(reminder, now);
  const isDone = status === 'done';
  const isLate = status === 'overdue' || status === 'missed';
  const timing = joinDetails([
    status !== 'scheduled' && t(`reminderStatuses.${status}`),
    formatMoment(reminder.completedAt ?? reminder.dueAt, now),
  ]);

  return (
    <>
      <Row gap="none">
        {isDone ? (
          <View style={styles.check}>
            <CheckCircle isChecked />
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={false}
            aria-label={t('reminders.markNamedDone', { title: reminder.title })}
            onPress={() => onComplete(reminder)}
            style={styles.check}
          >
            <CheckCircle isChecked={false} />
          </Touchable>
        )}
        <Touchable onPress={() => router.push(`/reminders/${reminder.id}`)} style={styles.details}>
          <Column gap="none" fills>
            <AppText variant="bodyStrong">{reminder.title}</AppText>
            <AppText variant="caption">
              {isLate ? (
                <AppText variant="label" color="danger">
                  {timing}
                </AppText>
              ) : (
                timing
              )}
              {` · ${joinDetails([reminder.repeat !== 'none' && t(`repeats.${reminder.repeat}`), reminder.pet.name])}`}
            </AppText>
          </Column>
          <PetAvatar pet={reminder.pet} size={36} />
        </Touchable>
      </Row>
      <PendingState recordId={reminder.id} />
    </>
  );
}

const styles = StyleSheet.create({
  check: { width: SIZES.touchTarget },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
