import { createFunctionCaller } from './core/callFunction.js';
import { createWriteCommitter } from './core/commitWrites.js';
import { createNetworkStore } from './core/network.js';
import { createScopedStorage } from './core/scopedStorage.js';
import { createUserServices } from './createUserServices.js';
import { createAuthenticationService } from './users/authentication.js';
import { createSession } from './users/session.js';
import { createInviteLinkService } from './viewings/inviteLinks.js';

/**
 * Builds the services that exist before sign-in. `session` adds the user's own at sign-in.
 * @param {object} options
 * @param {{auth: object, firestore: object, functions: object}} options.firebase
 * @param {{functionsUrl: string, linkOrigin: string, appVersion: string}} options.config
 * @param {object} options.adapters Device capabilities; see `src/adapters/index.js`.
 */
export function createServices({ firebase: { auth, firestore, functions }, config, adapters }) {
  const network = createNetworkStore({
    firestore,
    subscribeToNetwork: adapters.subscribeToNetwork,
  });
  const dependencies = {
    auth,
    firestore,
    config,
    adapters,
    network,
    callFunction: createFunctionCaller({ functions, network }),
    commitWrites: createWriteCommitter({ firestore, network }),
    deviceStorage: createScopedStorage(adapters.asyncStorage, 'device'),
  };

  return {
    config,
    adapters,
    network,
    authentication: createAuthenticationService(dependencies),
    inviteLinks: createInviteLinkService(dependencies),
    session: createSession({
      auth,
      createUserServices: (userId) => createUserServices(dependencies, userId),
    }),
  };
}
