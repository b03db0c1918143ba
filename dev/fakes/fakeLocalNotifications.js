/**
 * An in-memory `LocalNotifications` (see `src/adapters/account/localNotifications.js`).
 * `controls` simulates the user and the operating system.
 */
export function createFakeLocalNotifications({ isGranted = true, isGrantedOnRequest = true } = {}) {
  const scheduledNotifications = new Map();
  const tapListeners = new Set();
  let permission = { isGranted, canAskAgain: true };
  let requestCount = 0;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      requestCount += 1;
      permission = { isGranted: isGrantedOnRequest, canAskAgain: isGrantedOnRequest };
      return permission;
    },
    async schedule(notification) {
      scheduledNotifications.set(notification.id, notification);
    },
    cancelScheduled: async () => scheduledNotifications.clear(),
    dismissPresented: async () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    controls: {
      listScheduled: () => [...scheduledNotifications.values()],
      getRequestCount: () => requestCount,
      setPermission(value) {
        permission = value;
      },
      /** Removes and returns the notifications that are due at `now`. */
      takeDue(now) {
        const dueNotifications = [...scheduledNotifications.values()].filter(
          (notification) => notification.dueAt <= now,
        );
        dueNotifications.forEach(({ id }) => scheduledNotifications.delete(id));
        return dueNotifications;
      },
      tap: (notification) => tapListeners.forEach((listener) => listener(notification.data)),
    },
  };
}
