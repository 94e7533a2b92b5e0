import { test as base, expect } from '@playwright/test'

import { serveWebBuild } from '@/scripts/browser/static-server'

export { expect }

export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1)

/** Serves the web build, and fails any test whose page logs an error. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await serveWebBuild()
      await use(server)
      server.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.origin),
  page: async ({ page }, use) => {
    const errors = []
    page.on('pageerror', error => errors.push(error.stack))
    page.on('console', message => message.type() === 'error' && errors.push(message.text()))
    await use(page)
    expect(errors).toEqual([])
  },
})
