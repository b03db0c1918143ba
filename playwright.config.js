import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './tests/support/browser/chromium.js';

export default defineConfig({
  globalSetup: './tests/support/browser/startServers.js',
  outputDir: '.output/test-results',
  testMatch: '*.spec.js',
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 420_000,
      use: { isMobile: true },
    },
    { name: 'integration', testDir: 'tests/integration' },
  ],
});
