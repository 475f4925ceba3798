import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { getAccount } from '../api/account.js';
import { configureApi } from '../api/client.js';
import { hideToast } from '../utils/toasts.js';
import { createUserStorage } from '../utils/userStorage.js';
import { useServices } from './ServicesContext.js';

const ACCOUNT_KEY = 'account';
const GUEST_SESSION = { user: null, token: null, storage: null };

const AuthContext = createContext(null);

/**
 * `{ user, token, storage }`, all null for a guest, with the functions that change them.
 * `entryRoutes` are the screens to open above the first one after a sign-in or sign-out.
 */
export const useAuth = () => use(AuthContext);

async function restoreSession(tokenStore) {
  const { token, userId } = (await tokenStore.readSession()) ?? {};
  if (!token) return GUEST_SESSION;
  configureApi({ token });
  const storage = createUserStorage(userId);
  return { token, storage, user: (await storage.readJson(ACCOUNT_KEY)) ?? (await getAccount()) };
}

/** Renders nothing until the stored session has been read. */
export function AuthProvider({ children }) {
  const { files, push, tokenStore } = useServices();
  const [session, setSession] = useState(null);
  const { storage, user } = session ?? GUEST_SESSION;

  const applySession = useCallback((nextSession) => {
    configureApi({ token: nextSession.token });
    setSession(nextSession);
  }, []);

  const startSession = useCallback(
    async ({ token, user: account }, entryRoutes) => {
      await tokenStore.writeSession({ token, userId: account.id });
      applySession({ token, user: account, storage: createUserStorage(account.id), entryRoutes });
    },
    [applySession, tokenStore],
  );

  const endSession = useCallback(
    async (entryRoutes = []) => {
      applySession({ ...GUEST_SESSION, entryRoutes });
      hideToast();
      await Promise.all([
        tokenStore.clearSession(),
        storage?.eraseAll(),
        files.clearCache(),
        push.unregister(),
      ]);
    },
    [applySession, files, push, storage, tokenStore],
  );

  // Ignores a response that arrives after its user has signed out.
  const setUser = useCallback(
    (account) =>
      setSession((current) =>
        current.user?.id === account.id ? { ...current, user: account } : current,
      ),
    [],
  );

  useEffect(() => {
    restoreSession(tokenStore)
      .catch(() => GUEST_SESSION)
      .then(applySession);
  }, [applySession, tokenStore]);

  useEffect(() => {
    configureApi({
      onUnauthorized: () => endSession([{ name: 'SignIn', params: { isSessionEnded: true } }]),
    });
  }, [endSession]);

  useEffect(() => {
    storage?.writeJson(ACCOUNT_KEY, user);
  }, [storage, user]);

  const value = useMemo(
    () => ({ ...session, startSession, endSession, setUser }),
    [session, startSession, endSession, setUser],
  );
  return session && <AuthContext value={value}>{children}</AuthContext>;
}
