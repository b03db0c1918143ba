import { test as baseTest, expect } from '@playwright/test';
import { createTestContext } from '../context.js';
import { createConsoleErrorLog } from './consoleErrors.js';
import { openPhone } from './openPhone.js';

export { expect };

export const test = baseTest.extend({
  /** The handlers' context, for creating users and data. */
  server: async ({}, provide) => provide(createTestContext()),

  consoleErrors: [
    async ({}, provide) => {
      const log = createConsoleErrorLog();
      await provide(log);
      expect(log.listUnexpectedErrors(), 'Console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** For a test that expects a refusal: `allowFailedRequests(/signInWithPassword/)`. */
  allowFailedRequests: async ({ consoleErrors }, provide) =>
    provide(consoleErrors.allowFailedRequests),

  /** `openPhone(user, options)`; see `openPhone.js`. */
  openPhone: async ({ browser, consoleErrors }, provide) => {
    const phones = [];
    await provide(async (user, options = {}) => {
      const phone = await openPhone(browser, user, {
        ...options,
        async preparePage(page) {
          consoleErrors.subscribeToPage(page);
          await options.preparePage?.(page);
        },
      });
      phones.push(phone);
      return {
        ...phone,
        setOnline(isOnline) {
          if (!isOnline) consoleErrors.allowFailedRequests(/ERR_INTERNET_DISCONNECTED/);
          return phone.setOnline(isOnline);
        },
      };
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
