import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'jobs';

// In the foreground the app shows its own banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const getPayload = (notification) => notification.request.content.data;

// Android reports "denied" even before the first prompt, so `status` can't be used.
async function readPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Asks for permission if it is undecided. Resolves to the device token, or null if there is none. */
async function register() {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Jobs and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return null;
  try {
    return (await Notifications.getDevicePushTokenAsync()).data;
  } catch {
    // Android has no token in Expo Go or without Firebase. Local notifications still work.
    return null;
  }
}

async function unregister() {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

async function present(notification) {
  if ((await readPermission()) !== 'granted') return;
  await Notifications.scheduleNotificationAsync({
    content: { title: notification.title, body: notification.body, data: notification },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

function onReceive(handler) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    handler(getPayload(notification)),
  );
  return () => subscription.remove();
}

function onOpen(handler) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    handler(getPayload(notification));
  }
  // A tap that launched the app happened before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** The PushService. `onReceive` and `onOpen` pass an API notification, and return their unsubscribe. */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return { register, unregister, readPermission, present, onReceive, onOpen };
}
