const BRAND_NAVY = '#0E1D3B';
const APP_ID = 'app.embossa';

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const APP_CONFIG = {
  name: 'Embossa',
  slug: 'embossa',
  scheme: 'embossa',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Embossa saves an image to your photos when you ask it to.',
    },
  },
  android: {
    package: APP_ID,
    // The cache holds addresses and messages, which must not reach a cloud backup.
    allowBackup: false,
    // The system's new-event form needs neither.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_NAVY },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_NAVY },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Embossa uses your location to show jobs and notaries near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store requires a text for every API that a library links, used or not.
        motionUsagePermission: "Embossa doesn't read your motion activity.",
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Embossa uses the camera to photograph documents and your profile picture.',
        photosPermission:
          'Embossa uses the photos you choose as documents or as your profile picture.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Embossa adds a signing to your calendar when you ask it to.',
        remindersPermission: "Embossa doesn't read your reminders.",
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    '@react-native-community/datetimepicker',
  ],
};

// A function, because Expo loads this file once before it sets NODE_ENV and calls it again after.
export default function createAppConfig() {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !serverUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// EXPO_PUBLIC_API_URL, but it is "${serverUrl}".`,
    );
  }
  return APP_CONFIG;
}
