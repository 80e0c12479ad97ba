import dayjs from 'dayjs';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RecordList } from '@/components/ui/RecordList';
import { sortByTime } from '@/domain/dates';
import { getReminderPeriod, getReminderStatus } from '@/domain/reminders';
import { useNow } from '@/hooks/useDeviceState';
import { usePermission } from '@/hooks/usePermission';
import { type ReminderWithPet, useReminderCompletion } from '@/hooks/useReminders';
import type { PagedQueryState } from '@/query/queryTypes';

import { ReminderRow } from './ReminderRow';

const VIEWS = ['upcoming', 'past'] as const;

interface ReminderListProps {
  query: PagedQueryState<ReminderWithPet>;
  reminders: ReminderWithPet[];
  addAction: ComponentProps<typeof Button>;
}

export function ReminderList({ query, reminders, addAction }: ReminderListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const permission = usePermission('notifications');
  const completeReminder = useReminderCompletion();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const tabs = (
    <ChoiceGroup
      isTabs
      label={t('reminders.title')}
      options={VIEWS}
      value={view}
      getLabel={(name) => t(`reminders.${name}`)}
      onChange={setView}
    />
  );
  const listProps = {
    isGrouped: true,
    renderItem: (reminder: ReminderWithPet) => (
      <ReminderRow reminder={reminder} now={now} onComplete={completeReminder} />
    ),
  };

  if (view === 'past') {
    const pastReminders = sortByTime(
      reminders.filter((reminder) => ['done', 'missed'].includes(getReminderStatus(reminder, now))),
      (reminder) => reminder.completedAt ?? reminder.dueAt,
    ).reverse();
    const loadMoreAction = query.hasNextPage
      ? { label: t('reminders.loadEarlier'), onPress: query.fetchNextPage }
      : undefined;
    return (
      <RecordList
        {...listProps}
        query={query}
        items={pastReminders}
        header={tabs}
        footer={loadMoreAction && <Button variant="text" {...loadMoreAction} />}
        emptyState={
          <EmptyState
            image="checkmark-done-outline"
            title={t('reminders.noPastTitle')}
            text={t('reminders.noPastText')}
            action={loadMoreAction}
          />
        }
      />
    );
  }

  const upcomingReminders = reminders.filter((reminder) => {
    const status = getReminderStatus(reminder, now);
    if (status === 'done') return dayjs(reminder.dueAt).isSame(now, 'day');
    // A missed series goes on notifying, so it stays in view until it is marked done.
    return status !== 'missed' || reminder.repeat !== 'none';
  });
  const todayReminders = upcomingReminders.filter(
    (reminder) => getReminderPeriod(reminder, now) === 'today',
  );
  const todayProgress = t('reminders.progress', {
    doneCount: todayReminders.filter((reminder) => reminder.completedAt).length,
    total: todayReminders.length,
  });
  const needsPermission =
    upcomingReminders.length > 0 &&
    permission.state !== undefined &&
    permission.state !== 'granted';

  return (
    <RecordList
      {...listProps}
      query={{ refetch: query.refetch }}
      items={upcomingReminders}
      getSection={(reminder) => {
        const period = getReminderPeriod(reminder, now);
        return {
          title: t(`reminderPeriods.${period}`),
          detail: period === 'today' ? todayProgress : undefined,
        };
      }}
      header={
        <>
          {tabs}
          {needsPermission && (
            <Notice
              icon="notifications-off-outline"
              tone="warning"
              text={t('reminders.needPermission')}
              actions={[{ label: t('channels.turnOn'), onPress: permission.requestAccess }]}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          image="alarm-outline"
          title={t('reminders.noneUpcoming')}
          text={t('reminders.emptyText')}
          action={addAction}
        />
      }
    />
  );
}
