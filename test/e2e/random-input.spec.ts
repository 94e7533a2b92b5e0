import fc from 'fast-check'

import { getButton, openScenario } from '@/scripts/browser/app-driver'
import { advanceClock, enableSimulatedInput } from '@/scripts/browser/device-driver'

import { answerFileChoosers, CONTROL_SELECTOR, listControls } from './support/controls'
import { expect, FUZZ_SEED } from './support/fixtures'
import { test } from './support/fresh-load'
import { returnToForeground } from './support/page-helpers'

const STEP_COUNT = Number(process.env.TAP_STEP_COUNT ?? 40)
const CLOCK_JUMPS_MS = [30_000, 61_000, 7_300_000, 90_000_000, 1_300_000_000, -90_000_000]
/** The fresh-load check finds controls by their English labels, and a toast's presence depends on timing. */
const EXCLUDED_LABELS = ['App language', 'Dismiss']
/** The controls that lead towards Today, in order of preference. */
const EXIT_PATTERNS = [
  /^Screen locked/,
  /^Dismiss$/,
  /^Quit$/,
  /^Discard/,
  /^(Cancel|Close|Done)$/,
  /^Back$/,
  /^Today$/,
]

const pressControl = (page, control, clickOptions = {}) =>
  control.label.startsWith('Screen locked')
    ? getButton(page, control.label).press('Enter')
    : control.pressControl(clickOptions)

const returnHome = page =>
  expect(async () => {
    const controls = await listControls(page)
    const [exitControl] = EXIT_PATTERNS.flatMap(pattern => controls.filter(({ label }) => pattern.test(label)))
    if (exitControl) await pressControl(page, exitControl)
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^(Today|200 sit-ups\sin a row)$/, {
      timeout: 500,
    })
  }).toPass({ intervals: [100], timeout: 60_000 })

const stepArbitrary = fc.record({
  roll: fc.nat(99),
  choice: fc.nat(10_000),
  text: fc.constantFrom('7', '250', '-1', 'x', '0'),
})

for (const [scenarioIndex, scenario] of ['fresh', 'resume', 'trial-used', 'three-failures'].entries()) {
  test(`${STEP_COUNT} random presses from "${scenario}" meet no crash, console error, stale tab or dead end`, async ({
    expectFreshContent,
    page,
  }) => {
    test.setTimeout(180_000 + STEP_COUNT * 10_000)
    answerFileChoosers(page)
    await openScenario(page, scenario)
    await enableSimulatedInput(page)
    for (const { roll, choice, text } of fc.sample(stepArbitrary, {
      seed: FUZZ_SEED * 10 + scenarioIndex,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      const allControls = await listControls(page, `${CONTROL_SELECTOR}, input`)
      const controls = allControls.filter(({ label }) => !EXCLUDED_LABELS.includes(label))
      await expectFreshContent()
      if (roll < 3) await advanceClock(page, CLOCK_JUMPS_MS[choice % CLOCK_JUMPS_MS.length])
      else if (roll < 5) await returnToForeground(page)
      else if (roll < 9) await page.keyboard.type(text)
      else await pressControl(page, controls[choice % controls.length], { clickCount: roll < 25 ? 2 : 1 })
      await advanceClock(page, 500)
    }
    await expectFreshContent()
    await returnHome(page)
    expect(await page.evaluate(() => window.upfoldDev.services.crashReporter.getReports())).toEqual([])
  })
}
