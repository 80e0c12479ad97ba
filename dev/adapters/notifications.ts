import type { NotificationAdapter } from '@/device/adapters';
import { createId } from '@/device/createId';

const PUSH_TOKEN_KEY = 'preview.pushToken';

const scheduledIds = new Set<string>();

/** Grants the permission on request and shows no notification. Pushes appear at /dev/deliveries. */
export const browserNotifications: NotificationAdapter = {
  getPermission: async () => (localStorage.getItem(PUSH_TOKEN_KEY) ? 'granted' : 'undetermined'),

  async requestPermission() {
    localStorage.setItem(PUSH_TOKEN_KEY, `preview-${createId()}`);
    return 'granted';
  },

  getPushToken: async () => ({
    token: localStorage.getItem(PUSH_TOKEN_KEY) ?? '',
    platform: 'android',
  }),
  listScheduledIds: async () => [...scheduledIds],
  scheduleNotification: async ({ id }) => void scheduledIds.add(id),
  cancelNotification: async (id) => void scheduledIds.delete(id),
  subscribeToTaps: () => () => undefined,
};
