import AxeBuilder from '@axe-core/playwright'

import {
  advanceClock,
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  selectOption,
  waitForPressGuard,
} from '@/scripts/browser/app-driver'
import { SCREEN_STATES, showScreenState } from '@/scripts/browser/screen-states'

import { expect, test } from './support/fixtures'
import { findLayoutFaults, scaleText } from './support/layout-checks'
import { expectGroup, expectHeading, expectRepCount } from './support/page-helpers'

const TABLET = { width: 820, height: 1180 }
const LANDSCAPE = { width: 568, height: 320 }
const SMALL_PHONE = { width: 320, height: 568 }

const expectWholeLayout = async (page, viewport, textScale = 1) => {
  await page.setViewportSize(viewport)
  if (textScale > 1) await page.evaluate(scaleText, textScale)
  // React Native applies a new size over several frames, and the layout in between can pass by accident.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) await new Promise(requestAnimationFrame)
  })
  const message = `${viewport.width} × ${viewport.height} with text at ${textScale}×`
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message, timeout: 5000 })
    .toEqual([])
}

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } })

  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} has no axe violation in either theme and nothing clipped`, async ({ page }) => {
      await showScreenState(page, state)
      // axe skips the contrast of a disabled control.
      await waitForPressGuard(page)
      for (const [colorScheme, background] of [
        ['light', 'rgb(244, 243, 239)'],
        ['dark', 'rgb(18, 18, 18)'],
      ]) {
        await page.emulateMedia({ colorScheme })
        await expect(page.locator('main').last()).toHaveCSS('background-color', background)
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
        const findings = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`)
        )
        expect.soft(findings, colorScheme).toEqual([])
      }
      await expectWholeLayout(page, TABLET)
      await expectWholeLayout(page, LANDSCAPE)
      await expectWholeLayout(page, SMALL_PHONE, 2)
    })
  }
})

test('a count of 300 is whole on a small phone with 200% text, and the counter stops there', async ({ page }) => {
  await openScenario(page, 'last-set')
  await expect(page.getByTestId('rep-counter')).toBeEnabled()
  await page.getByTestId('rep-counter').evaluate(counter => {
    for (let tapIndex = 0; tapIndex < 300; tapIndex += 1) {
      window.upfoldDev.services.clock.advanceTime(1000)
      counter.click()
    }
  })
  await expectRepCount(page, 300)
  await expectWholeLayout(page, SMALL_PHONE, 2)
})

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with prefers-reduced-motion: ${reducedMotion}, a dialog ${isAnimated ? 'fades in' : 'does not animate'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await openScenario(page, 'last-set')
    const animationLog = await page.evaluateHandle(() => {
      const log = { hasAnimated: false }
      addEventListener('animationstart', () => (log.hasAnimated = true))
      return log
    })
    await pressButton(page, 'Quit')
    await pressDialogButton(page, 'Cancel')
    expect(await animationLog.jsonValue()).toEqual({ hasAnimated: isAnimated })
  })
}

test('onboarding, a workout, a deletion and a purchase work by role and label alone', async ({ page }) => {
  const countReps = async (counterName, repCount) => {
    for (let rep = 0; rep < repCount; rep += 1) {
      await advanceClock(page, 2000)
      await pressButton(page, new RegExp(`^${rep} ${counterName}`))
    }
  }
  await page.goto('/')
  await passIntroCards(page)
  await pressButton(page, 'Start test')
  await countReps('Your max', 8)
  await pressButton(page, 'Finish test')
  await pressButton(page, 'Done')
  await pressButton(page, 'Start')
  for (const targetReps of [3, 4, 3, 3]) {
    await countReps(`Target ${targetReps}`, targetReps)
    await pressButton(page, 'Finish set')
    await pressButton(page, 'Skip')
  }
  await countReps('Max 4', 4)
  await pressButton(page, 'Finish set')
  await expectGroup(page, 'Total reps, 17')
  await pressButton(page, 'Done')

  await openTab(page, 'History')
  await pressButton(page, /^Week 1 · Day 1, 17 reps/)
  await pressButton(page, 'Delete session')
  await pressDialogButton(page, 'Delete')
  await expect(getButton(page, /\d+ reps/)).toHaveCount(1)

  await openTab(page, 'Settings')
  await pressButton(page, 'Get Pro')
  await selectOption(page, /^Monthly, \$2\.99/)
  await pressButton(page, 'Buy Monthly')
  await expectHeading(page, 'Settings')
  await expect(getButton(page, 'Get Pro')).toHaveCount(0)
})
