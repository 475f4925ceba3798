import { readPosition } from '@embossa/mobile/services/location.js';
import * as Location from 'expo-location';

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('the position is rounded to about 100 meters', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 30.267153, longitude: -97.743061 },
  });

  expect(await readPosition({ shouldPrompt: true })).toEqual({ lat: 30.267, lng: -97.743 });
});

test('without shouldPrompt, a missing permission gives null and no prompt', async () => {
  expect(await readPosition({ shouldPrompt: false })).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('location services that are switched off give null', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await readPosition({ shouldPrompt: true })).toBeNull();
});
