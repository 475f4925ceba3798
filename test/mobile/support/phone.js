import { api } from '@embossa/mobile/api/client.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppRegistry, AppState, Linking } from 'react-native';
import { startEchoServer } from './echoServer.js';
import { createFakeApi } from './fakeApi.js';
import { CLIENT, TOKEN } from './fixtures.js';

const SUBSCRIPTION = { remove() {} };

const callListeners = (addListener, payload) =>
  act(async () => addListener.mock.calls.forEach((call) => call.at(-1)(payload)));

export const setNetworkConnected = (isConnected) =>
  callListeners(NetInfo.addEventListener, { isConnected });

export const setAppState = (state) => callListeners(AppState.addEventListener, state);

export const pressControl = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

function resetDevice() {
  jest.clearAllMocks();
  SecureStore.getItemAsync.mockResolvedValue(JSON.stringify({ token: TOKEN, userId: CLIENT.id }));
  Linking.getInitialURL.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationReceivedListener.mockReturnValue(SUBSCRIPTION);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(SUBSCRIPTION);
  return AsyncStorage.clear();
}

/** Runs mobile/index.js against the fake API and the echo server, with CLIENT's session stored. */
export function setUpPhone() {
  const phone = {};

  beforeAll(async () => {
    const { io, url } = await startEchoServer((message) => {
      phone.fakeApi.responses[`GET /api/jobs/${message.jobId}/messages`] = {
        items: [message],
        nextCursor: null,
        otherReadSeq: 0,
      };
    });
    process.env.EXPO_PUBLIC_API_URL = url;
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    // The entry reads EXPO_PUBLIC_API_URL as it loads, so it can't be a static import.
    require('@embossa/mobile/index.js');
    const RootComponent = registerComponent.mock.calls.at(-1)[1]();
    Object.assign(phone, {
      io,
      serverUrl: url,
      launchApp: () => render(<RootComponent />),
      waitForSocket: () => waitFor(() => expect(io.sockets.sockets.size).toBe(1)),
    });
  });

  beforeEach(() => {
    // The socket and timers update the app on their own, outside any act() call.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    phone.fakeApi = createFakeApi();
    api.defaults.adapter = phone.fakeApi.adapter;
    axios.defaults.adapter = phone.fakeApi.adapter;
    return resetDevice();
  });

  afterEach(async () => {
    phone.fakeApi.failure = null;
    await setAppState('active');
    cleanup();
    phone.io.disconnectSockets(true);
  });

  afterAll(() => phone.io.close());
  return phone;
}
