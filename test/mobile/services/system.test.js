import { buildCalendarEvent } from '@embossa/domain/calendarEvent.js';
import { createPhoneServices } from '@embossa/mobile/services/index.js';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { notificationAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';
import { JOB } from '../support/fixtures.js';

const { network, openCalendarForm, openDirections, playSuccessHaptic, WebPage } =
  createPhoneServices('https://embossa.example');

test("reachability is probed at Embossa's server instead of Google's", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    'https://embossa.example/health/live',
  );
});

test('a network state that is not known yet counts as connected', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

test("directions open the platform's maps app, with the address as one parameter", () => {
  openDirections('A&W #4');

  const expectedUrls = {
    ios: 'https://maps.apple.com/?daddr=A%26W%20%234',
    android: 'geo:0,0?q=A%26W%20%234',
  };
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});

test("the system's calendar form opens with the appointment filled in", async () => {
  await openCalendarForm(buildCalendarEvent(JOB));

  expect(createEventInCalendarAsync.mock.calls[0][0]).toMatchObject({
    title: 'Notary signing: Deed',
    startDate: new Date(JOB.appointmentAt),
    location: JOB.address,
  });
});

test('a success plays the success haptic', () => {
  playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a web page reports where it navigates', () => {
  const onNavigate = jest.fn();
  render(<WebPage title="Card details" url="https://pay.example/sheet" onNavigate={onNavigate} />);

  fireEvent(screen.getByLabelText('Card details'), 'navigationStateChange', {
    url: 'https://embossa.example/return/',
  });

  expect(onNavigate).toHaveBeenCalledWith('https://embossa.example/return/');
});
