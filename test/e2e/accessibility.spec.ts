import {
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/scripts/browser/app-driver'
import { advanceClock } from '@/scripts/browser/device-driver'

import { expect, test } from './support/fixtures'
import { expectNoLayoutFaults, SMALL_PHONE } from './support/layout-checks'
import { expectGroup, expectHeading, expectRepCount } from './support/page-helpers'

test('a count of 300 is not clipped on a small phone with 200% text, and the counter stops there', async ({ page }) => {
  await openScenario(page, 'last-set')
  await expect(page.getByTestId('rep-counter')).toBeEnabled()
  await page.getByTestId('rep-counter').evaluate(counter => {
    for (let tapIndex = 0; tapIndex < 300; tapIndex += 1) {
      window.upfoldDev.services.clock.advanceTime(1000)
      counter.click()
    }
  })
  await expectRepCount(page, 300)
  await expectNoLayoutFaults(page, SMALL_PHONE, 2)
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
  const countReps = async (counterName, reps) => {
    for (let rep = 0; rep < reps; rep += 1) {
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
