import { createFakeLocalNotifications } from '../../../fakes/fakeLocalNotifications.js';
import { showNotificationBanner } from './notificationBanner.js';

const POLL_INTERVAL_MS = 1000;

export function createAccountAdapters() {
  const localNotifications = createFakeLocalNotifications();
  const { takeDue, tap } = localNotifications.controls;

  setInterval(() => {
    for (const notification of takeDue(Date.now())) {
      showNotificationBanner(notification, () => tap(notification));
    }
  }, POLL_INTERVAL_MS);

  return { localNotifications };
}
