import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-1' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createNativeNotifications().requestPermission()).toBe(expected);
});

it('creates its channels on Android only', async () => {
  await createNativeNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ android: ['alerts', 'reminders'], ios: [] }),
  );
});

it('returns the device token with its platform', async () => {
  expect(await createNativeNotifications().getPushToken()).toEqual({
    token: 'device-1',
    platform: Platform.OS,
  });
});

it('fails when the push service does', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(createNativeNotifications().getPushToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
});

it('shows notifications in the foreground', async () => {
  createNativeNotifications();

  expect(
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(),
  ).toMatchObject({ shouldShowBanner: true });
});

it('reports the route of a scheduled notification that launched the app', async () => {
  const adapter = createNativeNotifications();
  await adapter.scheduleNotification({
    id: '1',
    title: 'Insulin',
    body: '',
    route: '/reminders/1',
    time: 1,
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: Notifications.scheduleNotificationAsync.mock.lastCall[0] },
  });
  const listener = jest.fn();

  adapter.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/reminders/1');
});
