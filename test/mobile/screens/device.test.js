import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import {
  BackHandler,
  KeyboardAvoidingView,
  Linking,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { DOCUMENT, JOB, SAFE_AREA_INSETS, TOKEN } from '../support/fixtures.js';
import { pressControl, setUpPhone } from '../support/phone.js';

const phone = setUpPhone();

async function launchAt(path, expectedText) {
  Linking.getInitialURL.mockResolvedValue(`embossa://${path}`);
  phone.launchApp();
  await screen.findByText(expectedText);
}

const launchAtJob = () => launchAt(`jobs/${JOB.id}`, 'Get ready');

function listAncestorStyles(element) {
  return element
    ? [StyleSheet.flatten(element.props.style), ...listAncestorStyles(element.parent)]
    : [];
}

test('the header clears the status bar', async () => {
  await launchAtJob();

  const styles = listAncestorStyles(screen.getByRole('heading', { name: 'Job' }));

  expect(styles).toContainEqual(expect.objectContaining({ paddingTop: SAFE_AREA_INSETS.top }));
});

test('the action bar clears the home indicator', async () => {
  await launchAtJob();

  const styles = listAncestorStyles(screen.getByText('Share a file'));

  expect(styles).toContainEqual(
    expect.objectContaining({ paddingBottom: SAFE_AREA_INSETS.bottom + 12 }),
  );
});

test('the chat composer rises above the keyboard', async () => {
  await launchAt(`jobs/${JOB.id}/chat`, 'Dana Whitlock');

  const container = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);

  expect(container.props.behavior).toBe('padding');
  expect(container.findAllByProps({ placeholder: 'Message' })).not.toEqual([]);
});

test('the native map shows on iOS, and the drawn one on Android with no Google key', async () => {
  await launchAtJob();

  const mapCount = screen.UNSAFE_queryAllByType('NativeMap').length;

  expect(mapCount).toBe({ ios: 1, android: 0 }[Platform.OS]);
});

test("a PDF opens in the server's viewer, with the token only in the URL fragment", async () => {
  await launchAtJob();

  await pressControl(/^Deed\.pdf/);

  const [page, fragment] = screen.UNSAFE_getByType('NativeWebView').props.source.uri.split('#');
  expect(page).toBe(`${phone.serverUrl}/viewer/`);
  expect(Object.fromEntries(new URLSearchParams(fragment))).toEqual({
    url: DOCUMENT.url,
    mime: DOCUMENT.mime,
    token: TOKEN,
  });
});

test('signing out clears the image cache and the notification tray', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await launchAt('profile', 'Sign out');

  await pressControl('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByText('Browse as guest');
  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a sheet chosen from a menu opens only after the menu has been dismissed', async () => {
    await launchAtJob();
    await pressControl('More options');

    await pressControl('Cancel job');
    expect(screen.queryByText('Cancel this job?')).toBeNull();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

    expect(screen.getByText('Cancel this job?')).toBeVisible();
  });
}

if (Platform.OS === 'android') {
  test('the back button returns to the previous posting step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchAt('post', 'What needs notarizing?');
    await pressControl('Affidavit', 'radio');
    await pressControl('Continue');
    await screen.findByText('Where will you sign?');

    // Android calls the most recently added listener first.
    await act(async () => addListener.mock.calls.at(-1)[1]());

    expect(screen.getByRole('radio', { name: 'Affidavit' })).toBeChecked();
  });

  test('the back button closes an open sheet', async () => {
    await launchAtJob();
    await pressControl('More options');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Cancel job')).toBeNull();
  });
}
