import { defineConfig } from '@playwright/test'

import { getLaunchOptions, PHONE_VIEWPORT } from './scripts/browser/chromium'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  // A worker is idle while it waits for the press guard.
  workers: '150%',
  timeout: 240_000,
  // A workout on the controlled clock queues about 80 writes, which a loaded machine takes over 20 s to store.
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions([
      // Without a GPU, Chromium would emulate one, which costs more than software compositing.
      '--disable-gpu',
      // A page lives for seconds, so optimizing its code costs more CPU time than it saves.
      '--js-flags=--disable-optimizing-compilers',
    ]),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
})
