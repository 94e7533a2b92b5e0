import fc from 'fast-check'

import { getButton, openScenario } from '@/scripts/browser/app-driver'
import { advanceClock, enableSimulatedInput } from '@/scripts/browser/device-driver'
import { IS_FULL_RUN } from '@/test/support/sample-cases'

import { answerFileChoosers, CONTROL_SELECTOR, listControls } from './support/controls'
import { expect, FUZZ_SEED } from './support/fixtures'
import { test as base } from './support/fresh-load'
import { returnToForeground, waitForQueries } from './support/page-helpers'

const STEP_COUNT = Number(process.env.TAP_STEP_COUNT ?? 25)
const CLOCK_JUMPS_MS = [30_000, 61_000, 7_300_000, 90_000_000, 1_300_000_000, -90_000_000]
/** The fresh-load check finds controls by their English labels, and a toast's presence depends on timing. */
const TARGET_SELECTOR = `:is(${CONTROL_SELECTOR}, input):not([aria-label="App language"], [aria-label="Dismiss"])`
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

const returnToRootScreen = page =>
  expect(async () => {
    const controls = await listControls(page)
    const [exitControl] = EXIT_PATTERNS.flatMap(pattern => controls.filter(({ label }) => pattern.test(label)))
    if (exitControl) await pressControl(page, exitControl)
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^(Today|200 sit-ups\sin a row)$/, {
      timeout: 500,
    })
  }).toPass({ intervals: [100], timeout: 60_000 })

const stepArbitrary = fc.record({
  percentile: fc.nat(99),
  choiceIndex: fc.nat(10_000),
  text: fc.constantFrom('7', '250', '-1', 'x', '0'),
})

/** Of 100 steps, 3 move the clock, 2 return to the foreground, 4 type, 16 press twice and 75 press once. */
const createAction = (page, controls, { percentile, choiceIndex, text }) => {
  const durationMs = CLOCK_JUMPS_MS[choiceIndex % CLOCK_JUMPS_MS.length]
  const control = controls[choiceIndex % controls.length]
  const clickCount = percentile < 25 ? 2 : 1
  if (percentile < 3) return { name: `advance ${durationMs} ms`, runAction: () => advanceClock(page, durationMs) }
  if (percentile < 5) return { name: 'return to the foreground', runAction: () => returnToForeground(page) }
  if (percentile < 9) return { name: `type "${text}"`, runAction: () => page.keyboard.type(text) }
  return {
    name: `press "${control.label}" ${clickCount}×`,
    runAction: () => pressControl(page, control, { clickCount }),
  }
}

// The workout's timers run in real time, so the seed alone may not reproduce a failure. Its report lists the actions.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  actionLog: async ({}, use, testInfo) => {
    const actionLog = []
    await use(actionLog)
    if (testInfo.status !== 'passed') console.log([testInfo.title, ...actionLog].join('\n  '))
  },
})

test.skip(!IS_FULL_RUN, 'TEST_CASES is not "all"')

for (const [scenarioIndex, scenario] of ['fresh', 'resume', 'trial-used', 'three-failures'].entries()) {
  test(`${STEP_COUNT} random presses from "${scenario}" cause no crash, console error, stale tab or screen without an exit`, async ({
    actionLog,
    expectFreshContent,
    page,
  }) => {
    test.setTimeout(180_000 + STEP_COUNT * 10_000)
    answerFileChoosers(page)
    await openScenario(page, scenario)
    await enableSimulatedInput(page)
    const steps = fc.sample(stepArbitrary, {
      seed: FUZZ_SEED * 10 + scenarioIndex,
      numRuns: STEP_COUNT,
      unbiased: true,
    })
    for (const step of steps) {
      await waitForQueries(page)
      const { name, runAction } = createAction(page, await listControls(page, TARGET_SELECTOR), step)
      await expectFreshContent()
      actionLog.push(name)
      await runAction()
      await advanceClock(page, 500)
    }
    await expectFreshContent()
    await returnToRootScreen(page)
    expect(await page.evaluate(() => window.upfoldDev.services.crashReporter.getReports())).toEqual([])
  })
}
