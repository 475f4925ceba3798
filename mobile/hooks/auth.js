import { onlineManager, useMutation } from '@tanstack/react-query';
import * as authApi from '../api/auth.js';
import { geocodeAddress } from '../api/locations.js';
import { useAuth } from '../context/AuthContext.js';
import { showToast } from '../utils/toasts.js';

// `next` can come from a link, so it isn't trusted to name any screen.
const RESUMABLE_SCREENS = ['PostJob', 'MakeOffer', 'JobDetail'];

export const useSendCode = () =>
  useMutation({ mutationFn: (recipient) => authApi.sendCode(recipient) });

// The base ZIP code is checked first, so that a typo in it shows at its field and costs no code.
async function startSignUp({ phone, baseZip }) {
  if (baseZip) {
    await geocodeAddress({ address: baseZip }).catch((error) => {
      throw Object.assign(error, { fields: error.fields && { baseZip: error.fields.address } });
    });
  }
  await authApi.sendCode({ phone });
}

/** `signIn` and `signUp` start a session, and then open screen `next` if one is given. */
export function useAuthentication({ next, jobId }) {
  const { startSession } = useAuth();
  const entryRoutes = RESUMABLE_SCREENS.includes(next)
    ? [{ name: next, params: jobId && { jobId } }]
    : [];
  const signIn = async (credentials) =>
    startSession(await authApi.signIn(credentials), entryRoutes);

  async function signUp(details) {
    try {
      await startSession(await authApi.signUp(details), entryRoutes);
    } catch (error) {
      if (error.code !== 'account_exists') throw error;
      await signIn(details);
      showToast({ title: 'Welcome back', text: `${error.message} We signed you in to it.` });
    }
  }

  return { signIn, startSignUp, signUp };
}

// Repeated on each reconnection until it succeeds. The token is kept in memory only, so if the app
// closes first, nobody holds it and the server drops the session once it is idle.
function revokeToken(token) {
  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && sendRequest());
  const sendRequest = () =>
    authApi.signOut(token).then(unsubscribe, (error) => error.isRefusal && unsubscribe());
  sendRequest();
}

export function useSignOut() {
  const { endSession, token } = useAuth();
  return () => {
    revokeToken(token);
    return endSession();
  };
}
