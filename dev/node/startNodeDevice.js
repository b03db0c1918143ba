import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { disableNetwork } from 'firebase/firestore';
import { launchApp } from './launchApp.js';

/**
 * Runs the app's real services in Node against a local stack, as one phone would.
 * @param {object} options
 * @param {object} options.addresses
 * @param {{email: string, password: string}|null} [options.login] Signs in when given.
 * @param {object} [options.adapters] Replace the Node adapters of the same name.
 * @param {string} [options.initialLink] The link that launched the app.
 */
export async function startNodeDevice({ addresses, login, adapters, initialLink }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'porchlight-device-'));
  const storageEntries = new Map();
  const launchWithState = (launchState) =>
    launchApp({ addresses, adapters, directory, storageEntries, launchState });

  let app = await launchWithState({ isOnline: true, initialLink });
  let isClosed = false;
  if (login) await app.services.authentication.signIn(login);

  return {
    directory,
    storageEntries,

    /** The app's services merged with the user's. Read it again after a restart or a sign-in. */
    get services() {
      return { ...app.services, ...app.services.session.getState().userServices };
    },
    get firebase() {
      return app.firebase;
    },

    async setOnline(isOnline) {
      app.controls.setOnline(isOnline);
      // The app's network store enables Firestore again on reconnection.
      if (!isOnline) await disableNetwork(app.firebase.firestore);
    },
    changeNetwork: () => app.controls.changeNetwork(),
    setForeground: (isForeground) => app.controls.setForeground(isForeground),
    openLink: (url) => app.controls.openLink(url),

    /** Kills the app and launches it with the same storage, files, sign-in and network state. */
    async restart({ isOnline = app.controls.isOnline() } = {}) {
      const authUser = app.firebase.auth.currentUser;
      await app.kill();
      app = await launchWithState({ isOnline, authUser });
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      await app.kill();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
