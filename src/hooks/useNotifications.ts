import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/device/environment';
import { AppError } from '@/domain/errors';
import { projectOccurrences } from '@/domain/reminders';
import { joinDetails } from '@/domain/text';
import { petsQuery } from '@/services/pets';
import { openRemindersQuery } from '@/services/reminders';

import { useAccount } from './useAccount';
import { showErrorToast } from './useAction';
import { useIsForeground } from './useDeviceState';
import { usePermission } from './usePermission';
import { useServerData } from './useServerData';

const NOTIFICATION_ROUTE_PATTERN = /^\/(alerts|reminders|messages)(\/[\w-]+)?$/;

/** Opens the screen of a tapped notification. */
export function useNotificationRouting(): void {
  const { notifications } = useAdapters();
  useEffect(
    () =>
      notifications.subscribeToTaps((route) => {
        if (NOTIFICATION_ROUTE_PATTERN.test(route)) router.navigate(route);
      }),
    [notifications],
  );
}

/** Schedules the nearest reminder occurrences, after each change and on return to the foreground. */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const { notificationScheduler } = useAccount();
  const pets = useServerData(petsQuery).data;
  const reminders = useServerData(openRemindersQuery).data;
  const isPermitted = usePermission('notifications').state === 'granted';
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!pets || !reminders || !isPermitted) return;
    const petNames = new Map(pets.map((pet) => [pet.id, pet.name]));
    const occurrences = projectOccurrences(
      reminders.filter((reminder) => petNames.has(reminder.petId)),
      Date.now(),
    );
    const schedule = occurrences.map(({ reminder, time }) => {
      const body = joinDetails([petNames.get(reminder.petId), t(`reminderTypes.${reminder.type}`)]);
      // The id holds the content, so any edit replaces the notification.
      return {
        id: [reminder.id, time, reminder.title, body].join('/'),
        title: reminder.title,
        body,
        route: `/reminders/${reminder.id}`,
        time,
      };
    });
    notificationScheduler
      .replaceSchedule(schedule)
      .catch((error: unknown) => showErrorToast(new AppError({ code: 'scheduling' }, error)));
  }, [t, notificationScheduler, pets, reminders, isPermitted, isForeground]);
}
