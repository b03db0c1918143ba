import { createStore } from 'zustand/vanilla';
import { listReminders } from '../../../functions/domain/notifications.js';

const PROMPTED_STORAGE_KEY = 'hasPromptedForNotifications';

/**
 * Keeps the phone's scheduled notifications equal to the user's upcoming viewings. It is a store of
 * `{ permission, error }`: `permission` is null until read, and `error` is the last run's failure.
 */
export function createReminderService({ adapters, deviceStorage, profile, viewings, userId }) {
  const { localNotifications, subscribeToAppState } = adapters;
  const store = createStore(() => ({ permission: null, error: null }));
  let unsubscribers = [];
  let isRunning = false;
  let scheduledJson = null;
  let pendingRun = Promise.resolve();

  /** Returns null while the settings or the viewings are unknown. */
  function listExpectedReminders() {
    const settings = profile.observeProfile().getState().data?.notificationSettings;
    if (settings && !settings.reminders) return [];
    const upcomingViewings = viewings.observeUpcomingViewings().getState().data;
    if (!settings || !upcomingViewings) return null;
    return listReminders(upcomingViewings, { userId, now: Date.now() });
  }

  async function promptForPermission() {
    await deviceStorage.set(PROMPTED_STORAGE_KEY, true);
    return localNotifications.requestPermission();
  }

  /** Prompts once, when the first reminder gives the user a reason to agree. */
  async function getPermission(hasReminders) {
    const permission = await localNotifications.getPermission();
    if (permission.isGranted || !permission.canAskAgain || !hasReminders) return permission;
    return (await deviceStorage.get(PROMPTED_STORAGE_KEY)) ? permission : promptForPermission();
  }

  async function synchronizeReminders() {
    const expectedReminders = isRunning ? listExpectedReminders() : null;
    if (!expectedReminders) return;
    const permission = await getPermission(expectedReminders.length > 0);
    store.setState({ permission, error: null });

    const reminders = permission.isGranted ? expectedReminders : [];
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJson) return;
    scheduledJson = null;
    await localNotifications.cancelScheduled();
    for (const reminder of reminders) await localNotifications.schedule(reminder);
    scheduledJson = remindersJson;
  }

  function queueSynchronization() {
    pendingRun = pendingRun.then(synchronizeReminders).catch((error) => store.setState({ error }));
    return pendingRun;
  }

  return {
    ...store,

    /** Shows the system's prompt if it still may, and schedules the reminders again. */
    async enableReminders() {
      await promptForPermission();
      await queueSynchronization();
    },

    start() {
      isRunning = true;
      unsubscribers = [
        profile.observeProfile().subscribe(queueSynchronization),
        viewings.observeUpcomingViewings().subscribe(queueSynchronization),
        // The user may have changed the permission in the system's settings.
        subscribeToAppState(({ isForeground }) => isForeground && queueSynchronization()),
      ];
    },

    stop() {
      isRunning = false;
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    },

    async clearDeviceData() {
      await pendingRun;
      await localNotifications.cancelScheduled();
      await localNotifications.dismissPresented();
    },
  };
}
