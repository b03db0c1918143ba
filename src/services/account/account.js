import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { AppError } from '../../../functions/domain/errors.js';
import { createStorageKey } from '../../../functions/domain/storageKeys.js';
import { throwAppError } from '../core/errors.js';

// Firebase reports the first code when a project has e-mail enumeration protection.
const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];

function throwPasswordError(error) {
  if (!WRONG_PASSWORD_CODES.includes(error.code)) throwAppError(error);
  throw new AppError('incorrect-password', error.message);
}

/** Each method needs the network, and rejects with an AppError. */
export function createAccountService({
  auth,
  firestore,
  callFunction,
  commitWrites,
  mediaStore,
  userId,
}) {
  function updateUser(changes) {
    return commitWrites((transaction) => {
      transaction.update(doc(firestore, 'users', userId), changes);
    });
  }

  async function uploadAvatar(file) {
    const avatarKey = createStorageKey({ kind: 'avatar', ownerId: userId, fileId: file.id });
    await mediaStore.put(avatarKey, file);
    return avatarKey;
  }

  return {
    /** `avatarFile` is a LocalFile, null to remove the photo, or undefined to keep it. */
    async saveProfile({ displayName, avatarFile }) {
      const changes = { displayName };
      if (avatarFile !== undefined) {
        changes.avatarKey = avatarFile && (await uploadAvatar(avatarFile));
      }
      await updateUser(changes);
    },

    setNotificationSetting(setting, isEnabled) {
      return updateUser({ [`notificationSettings.${setting}`]: isEnabled });
    },

    /** The server accepts the request only with a token from a recent password entry. */
    async deleteMyData({ confirmation, password }) {
      const user = auth.currentUser;
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential).catch(throwPasswordError);
      await callFunction('deleteMyData', { confirmation });
    },
  };
}
