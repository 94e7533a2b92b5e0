import type { Page } from '@playwright/test'

import type { DAMAGE_TARGETS } from '@/dev/browser-sql-driver'

import type {} from '@/dev/dev-environment'

const POLL_INTERVAL_MS = 200

const hasLatestCopy = (page: Page): Promise<boolean> =>
  page.evaluate(async () => {
    const copy = await window.upfoldDev.services.sqlDriver.openInMemory('latestCopy')
    const tables = await copy.executeSql('select 1 from sqlite_master', []).finally(copy.close)
    return tables.length > 0
  })

export const waitForLatestCopy = async (page: Page): Promise<void> => {
  // A read fails when the app replaces the file at the same moment.
  while (!(await hasLatestCopy(page).catch(() => false))) await page.waitForTimeout(POLL_INTERVAL_MS)
}

export const damageDatabase = (page: Page, name: (typeof DAMAGE_TARGETS)[number]): Promise<void> =>
  page.evaluate(target => window.upfoldDev.services.sqlDriver.damageFile(target), name)
