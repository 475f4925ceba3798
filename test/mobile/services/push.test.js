import { createPushService } from '@embossa/mobile/services/push.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { MESSAGE_NOTIFICATION } from '../support/fixtures.js';

const NATIVE_NOTIFICATION = { request: { content: { data: MESSAGE_NOTIFICATION } } };

const push = createPushService();

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

test('register resolves to the device token', async () => {
  expect(await push.register()).toBe('device-token');
});

test('register resolves to null when permission is denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.register()).toBeNull();
});

test('register resolves to null when the device has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await push.register()).toBeNull();
});

test('register creates a notification channel on Android only', async () => {
  await push.register();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    { ios: 0, android: 1 }[Platform.OS],
  );
});

test('a permission that was never asked for is undetermined, although Android calls it denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await push.readPermission()).toBe('undetermined');
});

test('present shows nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await push.present(MESSAGE_NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('onReceive passes the API notification', () => {
  const handler = jest.fn();
  push.onReceive(handler);

  Notifications.addNotificationReceivedListener.mock.calls[0][0](NATIVE_NOTIFICATION);

  expect(handler).toHaveBeenCalledWith(MESSAGE_NOTIFICATION);
});

test('onOpen passes the API notification that was tapped', () => {
  const handler = jest.fn();
  push.onOpen(handler);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({
    notification: NATIVE_NOTIFICATION,
  });

  expect(handler).toHaveBeenCalledWith(MESSAGE_NOTIFICATION);
});
