import { onAuthStateChanged, onIdTokenChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

const SIGNED_OUT_STATE = { status: 'signedOut', account: null, userServices: null };

/**
 * A store of `{ status, account, userServices }`, where `status` is `restoring`, `signedOut` or
 * `signedIn`. A user's services exist from sign-in to sign-out.
 */
export function createSession({ auth, createUserServices }) {
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'restoring' }));

  function handleUser(user) {
    const current = store.getState();
    const isSameUser = user !== null && current.account?.userId === user.uid;
    // An expired session only stops the services: unsent work resumes at that user's next sign-in.
    if (!isSameUser) current.userServices?.stop();
    if (!user) {
      store.setState(SIGNED_OUT_STATE);
      return;
    }

    const userServices = isSameUser ? current.userServices : createUserServices(user.uid);
    if (!isSameUser) userServices.start();
    store.setState({
      status: 'signedIn',
      account: { userId: user.uid, email: user.email, isEmailVerified: user.emailVerified },
      userServices,
    });
  }

  onAuthStateChanged(auth, handleUser);
  // Verifying the address changes the token without changing the signed-in user.
  onIdTokenChanged(auth, handleUser);

  return {
    ...store,

    /** Signs out and removes everything that the device holds for the user. */
    async signOut() {
      const { userServices } = store.getState();
      store.setState(SIGNED_OUT_STATE);
      userServices?.stop();
      await Promise.all([signOut(auth), userServices?.clearDeviceData()]);
    },
  };
}
