import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = (name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name));
// The headless shell comes first: the whole browser builds a window and its toolbar for every device of a test.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const executablePath = process.env.CHROMIUM_PATH ?? BROWSERS.flatMap(onPath).find((file) => existsSync(file));

export default defineConfig({
  testDir: 'e2e',
  // Node runs the server as it stands.
  build: { external: ['**/backend/**', '**/contract/**'] },
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Otherwise every device downloads the whole app. `OFFLINE_READY` in e2e/support/test.js allows it.
    serviceWorkers: 'block',
    launchOptions: { executablePath, args: ['--disable-gpu'] },
  },
});
