import { defineConfig } from '@playwright/test'

import { getLaunchOptions, PHONE_VIEWPORT } from './scripts/browser/chromium'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  // A worker is idle while it waits for the press guard.
  workers: '150%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // Without a GPU, Chromium would emulate one, which costs more than software compositing.
    launchOptions: getLaunchOptions(['--disable-gpu']),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
