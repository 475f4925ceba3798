import { useCallback, useEffect, useState } from 'react';
import { useAuth } from '../context/AuthContext.js';

/** `[value, setValue]` for a value that is kept on the device until sign-out. */
export function useStoredState(key, defaultValue) {
  const { storage } = useAuth();
  const [value, setValue] = useState();

  useEffect(() => {
    storage.readJson(key).then((stored) => setValue((current) => current ?? stored));
  }, [key, storage]);

  const storeValue = useCallback(
    (nextValue) => {
      setValue(nextValue);
      storage.writeJson(key, nextValue);
    },
    [key, storage],
  );
  return [value ?? defaultValue, storeValue];
}
