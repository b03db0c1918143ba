import { createAccountService } from './account.js';
import { createReminderService } from './reminders.js';

export function createAccountServices(dependencies) {
  return {
    account: createAccountService(dependencies),
    reminders: createReminderService(dependencies),
  };
}
