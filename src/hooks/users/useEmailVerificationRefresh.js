import { useEffect } from 'react';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';

/** The link is opened in a mail app, so an unverified account is checked on each return. */
export function useEmailVerificationRefresh() {
  const { adapters, authentication } = useServices();
  const { userId, isEmailVerified } = useSession();

  useEffect(() => {
    if (!userId || isEmailVerified) return undefined;
    return adapters.subscribeToAppState(({ isForeground }) => {
      if (!isForeground) return;
      authentication.refreshEmailVerification().catch((error) => {
        if (error.code !== 'network') console.warn('refreshEmailVerification failed', error);
      });
    });
  }, [adapters, authentication, userId, isEmailVerified]);
}
