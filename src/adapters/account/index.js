import { createLocalNotifications } from './localNotifications.js';

export function createAccountAdapters() {
  return { localNotifications: createLocalNotifications() };
}
