import fc from 'fast-check'

import { PHONE_VIEWPORT } from '@/scripts/browser/chromium'
import { setDeviceLanguage } from '@/scripts/browser/device-driver'
import { SCREEN_STATES } from '@/scripts/browser/screen-states'
import { sampleCases } from '@/test/support/sample-cases'

import { expectNoAxeViolations } from './support/axe-checks'
import { expectDoublePressesToActOnce, listControlKeys, openState } from './support/double-press'
import { expect, FUZZ_SEED, test } from './support/fixtures'
import { expectNoLayoutFaults, LANDSCAPE, SMALL_PHONE, TABLET } from './support/layout-checks'

/** German has the longest words. */
const LAYOUT_LANGUAGES = (process.env.LAYOUT_LANGUAGES ?? 'de').split(',')

// Contrast and layout are measured on a screen that does not animate.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

// Loading a state costs more than any check, so the checks share one load.
for (const [stateIndex, [stateName, state]] of sampleCases([...Object.entries(SCREEN_STATES).entries()], 10)) {
  test(`${stateName} passes the press guard, axe, layout and double-press checks`, async ({ browser, page }) => {
    const openedState = await openState(page, state)
    await expect
      .poll(() => page.evaluate(() => window.pressProbe.findUnguardedControls()))
      .toEqual({ enabledAtMount: [], enabledWhileCovered: [] })

    await expectNoAxeViolations(page)
    await expectNoLayoutFaults(page, TABLET)
    await expectNoLayoutFaults(page, LANDSCAPE)
    await expectNoLayoutFaults(page, SMALL_PHONE, 2)
    for (const language of LAYOUT_LANGUAGES) {
      await setDeviceLanguage(page, language)
      await test.step(language, () => expectNoLayoutFaults(page, SMALL_PHONE, 2))
    }

    await setDeviceLanguage(page, 'en-US')
    await page.setViewportSize(PHONE_VIEWPORT)
    await page.emulateMedia({ reducedMotion: 'no-preference' })
    const keyArbitrary = fc.constantFrom(...listControlKeys(openedState.controls))
    const keys = fc.sample(keyArbitrary, { seed: FUZZ_SEED * 1000 + stateIndex, numRuns: 1, unbiased: true })
    await expectDoublePressesToActOnce(browser, openedState, keys)
  })
}
