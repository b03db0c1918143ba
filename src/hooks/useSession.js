import { useStore } from 'zustand';
import { useLiveQuery } from './useLiveQuery.js';
import { useServices } from './useServices.js';

/**
 * Returns `{ status, userId, email, isEmailVerified, profile, role, profileQuery, signOut }`.
 * The user's values are null while signed out; `profile` and `role` also until a role is picked.
 */
export function useSession() {
  const { session } = useServices();
  const { status, account, userServices } = useStore(session);
  const profileQuery = useLiveQuery(userServices?.profile.observeProfile());
  const profile = profileQuery.data ?? null;

  return {
    status,
    userId: account?.userId ?? null,
    email: account?.email ?? null,
    isEmailVerified: account?.isEmailVerified ?? false,
    profile,
    role: profile?.role ?? null,
    profileQuery,
    signOut: session.signOut,
  };
}
