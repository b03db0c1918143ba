import { createStore } from 'zustand/vanilla';
import { parseInviteLink } from '../../../functions/domain/invites.js';

const STORAGE_KEY = 'pendingInviteLink';

/**
 * A store of `{ pendingLink }`: the last opened invite link, `{ inviteId, token, isPreviewed }`.
 * It is kept on the device until a signed-in user has been shown it, so it survives sign-up and
 * a restart. `isPreviewed` means that it was already shown while signed out.
 */
export function createInviteLinkService({ adapters, config, deviceStorage, callFunction }) {
  const store = createStore(() => ({ pendingLink: null }));

  function setPendingLink(pendingLink) {
    store.setState({ pendingLink });
    return pendingLink
      ? deviceStorage.set(STORAGE_KEY, pendingLink)
      : deviceStorage.remove(STORAGE_KEY);
  }

  function openLink({ inviteId, token = null }) {
    return setPendingLink({ inviteId, token, isPreviewed: false });
  }

  function receiveUrl(url) {
    const link = url ? parseInviteLink(url, config.linkOrigin) : null;
    if (link) openLink(link);
  }

  async function restorePendingLink() {
    const [storedLink, initialUrl] = await Promise.all([
      deviceStorage.get(STORAGE_KEY),
      adapters.getInitialLink(),
    ]);
    receiveUrl(initialUrl);
    if (!store.getState().pendingLink) store.setState({ pendingLink: storedLink });
  }

  adapters.subscribeToLinks(receiveUrl);
  restorePendingLink().catch((error) => console.warn('restorePendingLink failed', error));

  return {
    ...store,
    openLink,
    /** Keeps `link` for the next signed-in user, without showing it again before that. */
    keepUntilSignIn: ({ inviteId, token = null }) =>
      setPendingLink({ inviteId, token, isPreviewed: true }),
    clearPendingLink: () => setPendingLink(null),
    getPreview: ({ inviteId, token }) =>
      callFunction('getInvitePreview', { inviteId, token: token ?? '' }),
  };
}
