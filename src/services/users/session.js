import { onIdTokenChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { renewStaleVerificationClaim } from './authentication.js';

const SIGNED_OUT_STATE = { status: 'signedOut', account: null, userServices: null };

/** Offline the SDK renews the token on reconnect; it signs out a user whose session has ended. */
function handleRenewalError(error) {
  if (error.code !== 'auth/network-request-failed') console.warn('Token renewal failed', error);
}

/**
 * A store of `{ status, account, userServices }`, where `status` is `restoring`, `signedOut` or
 * `signedIn`. A user's services exist from sign-in to sign-out.
 */
export function createSession({ auth, createUserServices }) {
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'restoring' }));
  let unsubscribeFromProfile = null;
  let isSigningOut = false;

  function startUserServices(userId) {
    const userServices = createUserServices(userId);
    userServices.start();
    // An account deleted on another device is cleared from this one too.
    unsubscribeFromProfile = userServices.profile.observeProfile().subscribe(({ data }) => {
      if (data?.deletionRequestedAt) signOutAndClearDevice();
    });
    return userServices;
  }

  /** Keeps the device's data, so an expired session's unsent work resumes at the next sign-in. */
  function stopUserServices() {
    const { userServices } = store.getState();
    store.setState(SIGNED_OUT_STATE);
    unsubscribeFromProfile?.();
    unsubscribeFromProfile = null;
    userServices?.stop();
  }

  async function signOutAndClearDevice() {
    const { userServices } = store.getState();
    if (!userServices) return;
    isSigningOut = true;
    stopUserServices();
    await Promise.all([
      signOut(auth).finally(() => (isSigningOut = false)),
      userServices.clearDeviceData(),
    ]);
  }

  onIdTokenChanged(auth, async (user) => {
    await renewStaleVerificationClaim(user).catch(handleRenewalError);
    if (isSigningOut || user !== auth.currentUser) return;

    const { account } = store.getState();
    if (!user || (account && account.userId !== user.uid)) stopUserServices();
    if (!user) return;

    store.setState({
      status: 'signedIn',
      account: { userId: user.uid, email: user.email, isEmailVerified: user.emailVerified },
      userServices: store.getState().userServices ?? startUserServices(user.uid),
    });
  });

  return { ...store, signOut: signOutAndClearDevice };
}
