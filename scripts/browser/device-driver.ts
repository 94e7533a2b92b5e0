// Controls the simulated device through the dev entry's stand-ins. `app-driver.ts` acts as the trainee.
import { expect, type Page } from '@playwright/test'

import type { DAMAGE_TARGETS, STORAGE_FAULTS } from '@/dev/browser-sql-driver'

import type {} from '@/dev/dev-environment'

import type { ModelState } from '@/dev/fake-speech-recognizer'
import type { BILLING_MODES } from '@/dev/fakeBilling'
import type { FaultMode } from '@/dev/fault-injector'

const POLL_INTERVAL_MS = 200
const EFFECT_SERVICE_NAMES = ['healthStore', 'liveActivity', 'notifier', 'widgetPublisher'] as const
const BACKGROUND_PATTERNS = { dark: /^rgb\(\d\d?,/, light: /^rgb\(2\d\d,/ }

export const advanceClock = (page: Page, durationMs: number): Promise<void> =>
  page.evaluate(duration => window.upfoldDev.services.clock.advanceTime(duration), durationMs)

/**
 * Resolves once the app shows `colorScheme`. Chromium drops the change event when a render reads the media query before
 * the event is dispatched, so a retry first switches to the other scheme.
 */
export const setColorScheme = async (page: Page, colorScheme: 'dark' | 'light'): Promise<void> => {
  await expect(async () => {
    await page.emulateMedia({ colorScheme })
    try {
      const pattern = BACKGROUND_PATTERNS[colorScheme]
      await expect(page.locator('main').last()).toHaveCSS('background-color', pattern, { timeout: 10_000 })
    } catch (error) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' })
      throw error
    }
  }).toPass({ intervals: [1000], timeout: 60_000 })
}

/** Changes the browser's language in a loaded page, which keeps its screen and its open dialog. */
export const setDeviceLanguage = (page: Page, languageTag: string): Promise<void> =>
  page.evaluate(tag => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true })
    dispatchEvent(new Event('languagechange'))
  }, languageTag)

export const enableSimulatedInput = (page: Page): Promise<void> =>
  page.evaluate(() => window.upfoldDev.inputSource.setValue('simulated'))

export const emitTranscript = (page: Page, transcript: string): Promise<void> =>
  page.evaluate(value => window.upfoldDev.simulatedRecognizer.emitTranscript(value), transcript)

export const setRecognizerModelState = (page: Page, modelState: ModelState): Promise<void> =>
  page.evaluate(value => window.upfoldDev.simulatedRecognizer.modelState.setValue(value), modelState)

export const setBillingMode = (page: Page, mode: (typeof BILLING_MODES)[number]): Promise<void> =>
  page.evaluate(value => window.upfoldDev.services.billing.setMode(value), mode)

/** By default, sets `faultMode` on every service that follows the database. */
export const setServiceFault = (
  page: Page,
  faultMode: FaultMode,
  serviceNames: readonly (typeof EFFECT_SERVICE_NAMES)[number][] = EFFECT_SERVICE_NAMES
): Promise<void> =>
  page.evaluate(({ names, mode }) => names.forEach(name => window.upfoldDev.services[name].setFaultMode(mode)), {
    names: serviceNames,
    mode: faultMode,
  })

export const setStorageFault = (page: Page, fault: (typeof STORAGE_FAULTS)[number]): Promise<void> =>
  page.evaluate(value => window.upfoldDev.services.sqlDriver.fault.setValue(value), fault)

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
