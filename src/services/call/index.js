import { createCallService } from './callService.js';
import { openFirestoreChannel } from './firestoreChannel.js';

export function createCallServices({ adapters, network, firestore, userId, callFunction }) {
  return {
    call: createCallService({
      adapters,
      network,
      userId,
      openChannel: (options) => openFirestoreChannel(firestore, options),
    }),

    callAccess: {
      /** The host's first token also makes the viewing live. */
      getVideoToken: (viewingId) => callFunction('getVideoToken', { viewingId }),
    },
  };
}
