import fc from 'fast-check'

import { advanceClock, enableSimulatedInput, openScenario } from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { returnToForeground } from './support/page-helpers'

const STEP_COUNT = Number(process.env.TAP_STEP_COUNT ?? 120)
const SEED = Number(process.env.FUZZ_SEED ?? 1)
const CLOCK_JUMPS_MS = [30_000, 61_000, 7_300_000, 90_000_000, 1_300_000_000, -90_000_000]
/** The controls that lead towards Today, in order of preference. */
const EXIT_LABELS = ['Cancel', 'Close', 'Done', 'Back', 'Today']

/** Runs in the page. Lists the enabled controls of the topmost layer. */
const listControls = () => {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.getElementById('root')
  return [
    ...root.querySelectorAll(
      'button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="slider"]'
    ),
  ].filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"], [aria-disabled="true"]'))
}

/** Presses at the control's position, so whatever covers it gets the press, as on a phone. */
const pressControl = async (page, selectIndex, clickOptions = {}) => {
  let controls
  await expect
    .poll(async () => {
      controls = await page.evaluateHandle(listControls)
      return controls.evaluate(elements => elements.length)
    }, 'the screen has an enabled control')
    .toBeGreaterThan(0)
  const labels = await controls.evaluate(elements => elements.map(element => element.ariaLabel ?? ''))
  const index = selectIndex(labels)
  if (index < 0) return
  const { x, y, width, height } = await controls.evaluate((elements, controlIndex) => {
    elements[controlIndex].scrollIntoView({ block: 'nearest' })
    return elements[controlIndex].getBoundingClientRect().toJSON()
  }, index)
  await page.mouse.click(
    x + width / 2,
    y + height / 2,
    labels[index].startsWith('Screen locked') ? { delay: 1200 } : clickOptions
  )
}

const returnHome = page =>
  expect(async () => {
    await pressControl(page, labels => {
      const exitLabel = [
        labels.find(label => label.startsWith('Screen locked')),
        'Dismiss',
        'Quit',
        ...EXIT_LABELS,
      ].find(label => labels.includes(label))
      return labels.indexOf(exitLabel)
    })
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^(Today|200 sit-ups in a row)$/, { timeout: 500 })
  }).toPass({ intervals: [100], timeout: 60_000 })

const stepArbitrary = fc.record({
  roll: fc.nat(99),
  choice: fc.nat(10_000),
  text: fc.constantFrom('7', '250', '-1', 'x', '0'),
})

for (const [scenarioIndex, scenario] of ['fresh', 'resume', 'trial-used', 'three-failures'].entries()) {
  test(`${STEP_COUNT} random presses from "${scenario}" meet no crash, console error or dead end`, async ({ page }) => {
    test.setTimeout(180_000 + STEP_COUNT * 1000)
    page.on('filechooser', chooser =>
      chooser.setFiles({ name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') })
    )
    await openScenario(page, scenario)
    await enableSimulatedInput(page)
    for (const { roll, choice, text } of fc.sample(stepArbitrary, {
      seed: SEED * 10 + scenarioIndex,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      if (roll < 3) await advanceClock(page, CLOCK_JUMPS_MS[choice % CLOCK_JUMPS_MS.length])
      else if (roll < 5) await returnToForeground(page)
      else if (roll < 9) await page.keyboard.type(text)
      else await pressControl(page, labels => choice % labels.length, { clickCount: roll < 25 ? 2 : 1 })
      await advanceClock(page, 500)
    }
    await returnHome(page)
    expect(await page.evaluate(() => window.upfoldDev.services.crashReporter.getReports())).toEqual([])
  })
}
