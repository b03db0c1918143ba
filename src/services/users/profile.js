import { doc } from 'firebase/firestore';

export function createProfileService({ firestore, queryCache, callFunction, userId }) {
  return {
    observeProfile: () => queryCache.observeDocument(doc(firestore, 'users', userId)),
    setRole: (role) => callFunction('setRole', { role }),
  };
}
