import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage restricted to the keys of one user. */
export function createUserStorage(userId) {
  const prefix = `embossa:${userId}:`;
  let isErased = false;

  const getItem = (key) => AsyncStorage.getItem(prefix + key);
  // A throttled write can arrive after sign-out, and must not bring the data back.
  const setItem = async (key, text) => {
    if (!isErased) await AsyncStorage.setItem(prefix + key, text);
  };

  return {
    getItem,
    setItem,
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    readJson: async (key) => JSON.parse(await getItem(key)),
    writeJson: (key, value) => setItem(key, JSON.stringify(value)),
    async eraseAll() {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
