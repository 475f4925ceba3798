import { configure } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

// jest-expo has no mocks for the native modules that exist only on Android.
const core = require('expo-modules-core');
jest.doMock('expo-modules-core', () => ({
  ...core,
  requireNativeModule: (name) =>
    name.startsWith('ExpoNotificationChannel') ? {} : core.requireNativeModule(name),
}));

const { getEnforcing } = TurboModuleRegistry;
TurboModuleRegistry.getEnforcing = (name) =>
  /^RNC\w+Picker$/.test(name) ? {} : getEnforcing(name);

// A mock without a factory is generated from the installed library, so calling a function that the
// library doesn't export fails here as it would on a phone.
jest.mock('expo-calendar/legacy');
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('expo-splash-screen');
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('@embossa/mobile/app.config.js').default() },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => require('./fixtures.js').SAFE_AREA_INSETS,
}));

// These need a native view or a real layout, so they are replaced by plain components.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Circle: 'MapCircle',
}));
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 30_000 });
