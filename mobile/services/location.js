import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 120_000;

// Three decimals are about 100 m, which is finer than the ZIP centroids that they are compared to.
const roundCoordinate = (degrees) => Number(degrees.toFixed(3));

/** Resolves to `{ lat, lng }`, or null without permission or a position fix. */
export async function readPosition({ shouldPrompt }) {
  const { granted } = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: shouldPrompt,
      }));
    return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  } catch {
    // expo-location rejects when location services are switched off for the whole device.
    return null;
  }
}
