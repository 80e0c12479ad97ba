import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAdapter } from '@/device/adapters';
import { i18n } from '@/i18n/i18n';

import { toPermissionState } from './permissions';

const ALERT_CHANNEL_ID = 'alerts';
const REMINDER_CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt until a channel exists. iOS has no channels. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: i18n.t('tabs.alerts'),
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance,
  });
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    // Otherwise the next subscriber, such as the next account, would open the route again.
    Notifications.clearLastNotificationResponse();
    listener(route);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): NotificationAdapter {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    subscribeToTaps,
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannels();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    async getPushToken() {
      await createChannels();
      const pushToken = await Notifications.getDevicePushTokenAsync();
      return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async scheduleNotification({ id, title, body, route, time }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
