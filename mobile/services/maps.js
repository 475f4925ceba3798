import Constants from 'expo-constants';
import { Linking, Platform, StyleSheet } from 'react-native';
import NativeMap, { Circle } from 'react-native-maps';
import { colors } from '../styles/theme.js';

const REGION_DEGREES = 0.06;
const AREA_RADIUS_METERS = 1800;

/** The native map crashes on Android unless the build has a Google Maps key. */
export const isMapAvailable = () =>
  Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;

/** Display only. It marks an area instead of a point, because `lat` and `lng` are a ZIP centroid. */
export function MapView({ lat, lng }) {
  const center = { latitude: lat, longitude: lng };
  return (
    <NativeMap
      liteMode
      toolbarEnabled={false}
      region={{ ...center, latitudeDelta: REGION_DEGREES, longitudeDelta: REGION_DEGREES }}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={center}
        radius={AREA_RADIUS_METERS}
        strokeColor={colors.primary}
        strokeWidth={2}
        fillColor={colors.primaryTint}
      />
    </NativeMap>
  );
}

/** Opens the device's own maps app. */
export function openDirections(address) {
  const destination = encodeURIComponent(address);
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:0,0?q=${destination}`,
  );
}
