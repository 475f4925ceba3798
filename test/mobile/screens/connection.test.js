import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { JOB, MESSAGE_NOTIFICATION } from '../support/fixtures.js';
import { pressControl, setAppState, setNetworkConnected, setUpPhone } from '../support/phone.js';

const phone = setUpPhone();

const serveStartedJob = () => {
  phone.fakeApi.responses['GET /api/me/jobs'] = {
    items: [{ ...JOB, status: 'in_progress' }],
    nextCursor: null,
  };
};

async function launchToMyJobs() {
  phone.launchApp();
  await phone.waitForSocket();
  await screen.findByText(/Booked with Dana/);
}

test('a slow list shows a skeleton until it arrives', async () => {
  phone.fakeApi.delayMs = 500;

  phone.launchApp();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(await screen.findByText(/Booked with Dana/)).toBeVisible();
});

test('an unreachable server shows the offline banner over the cached list', async () => {
  await launchToMyJobs();

  phone.fakeApi.failure = 'network';
  phone.io.emit('job:status', { jobId: JOB.id, status: 'scheduled' });

  expect(await screen.findByText("You're offline.")).toBeVisible();
  expect(screen.getByText(/Booked with Dana/)).toBeVisible();
});

test('a job:status event refreshes the list', async () => {
  await launchToMyJobs();

  serveStartedJob();
  phone.io.emit('job:status', { jobId: JOB.id, status: 'in_progress' });

  expect(await screen.findByText('Signing in progress')).toBeVisible();
});

test('returning to the foreground refreshes the list', async () => {
  await launchToMyJobs();
  await setAppState('background');

  serveStartedJob();
  await setAppState('active');

  expect(await screen.findByText('Signing in progress')).toBeVisible();
});

test('a message written with no network is queued, then sent', async () => {
  Linking.getInitialURL.mockResolvedValue(`embossa://jobs/${JOB.id}/chat`);
  phone.launchApp();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'On the third floor');
  await setNetworkConnected(false);
  await pressControl('Send');
  await screen.findByText('Queued');

  await setNetworkConnected(true);

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
});

test('in the background, a notification goes to the system tray', async () => {
  await launchToMyJobs();
  await setAppState('background');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  phone.io.emit('notification:new', MESSAGE_NOTIFICATION);

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toEqual({
    title: 'Message from Dana',
    body: 'Running early',
    data: MESSAGE_NOTIFICATION,
  });
});
