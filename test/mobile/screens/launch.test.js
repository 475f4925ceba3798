import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { CLIENT, JOB, MESSAGE_NOTIFICATION, TOKEN } from '../support/fixtures.js';
import { pressControl, setUpPhone } from '../support/phone.js';

const phone = setUpPhone();

test('a first launch replaces the splash screen with Welcome', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);

  phone.launchApp();

  expect(await screen.findByText('Browse as guest')).toBeVisible();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('signing in puts the token in the secure store', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  phone.launchApp();

  await pressControl('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '512 555 0101');
  await pressControl('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  await pressControl('Continue');

  expect(await screen.findByText(/Booked with Dana/)).toBeVisible();
  expect(JSON.parse(SecureStore.setItemAsync.mock.calls[0][1])).toEqual({
    token: TOKEN,
    userId: CLIENT.id,
  });
});

test('the stored token goes with requests and with the socket handshake', async () => {
  phone.launchApp();

  await phone.waitForSocket();

  expect(phone.fakeApi.requests[0].authorization).toBe(`Bearer ${TOKEN}`);
  expect([...phone.io.sockets.sockets.values()][0].handshake.auth).toEqual({ token: TOKEN });
});

test('a 401 clears the token and returns to sign-in', async () => {
  phone.launchApp();
  await screen.findByText(/Booked with Dana/);

  phone.fakeApi.failure = 401;
  await pressControl(/Deed/);

  expect(await screen.findByText('You were signed out')).toBeVisible();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session');
});

test('an embossa:// link opens its job from a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(`embossa://jobs/${JOB.id}`);

  phone.launchApp();

  expect(await screen.findByText('$88.00 held on your card')).toBeVisible();
});

test('Back from a linked job leads to the tabs', async () => {
  Linking.getInitialURL.mockResolvedValue(`embossa://jobs/${JOB.id}`);
  phone.launchApp();
  await screen.findByText('$88.00 held on your card');

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'My Jobs' })).toBeVisible();
});

test("a link can't steer a request to another API path", async () => {
  Linking.getInitialURL.mockResolvedValue('embossa://jobs/..%2Fme%2Faddresses');

  phone.launchApp();

  await screen.findByText('It may have ended, or been removed or blocked.');
  expect(phone.fakeApi.requests.map(({ route }) => route)).not.toContain('GET /api/me/addresses');
});

test('the notification tap that launched the app opens its chat, once', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: MESSAGE_NOTIFICATION } } },
  });

  phone.launchApp();

  expect(await screen.findByLabelText('Message')).toBeVisible();
  await waitFor(() => expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1));
});
