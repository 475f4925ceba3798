import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';

/** Keeps `{ token, userId }` in the keychain or keystore. */
export const tokenStore = {
  readSession: async () => JSON.parse(await SecureStore.getItemAsync(SESSION_KEY)),
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
