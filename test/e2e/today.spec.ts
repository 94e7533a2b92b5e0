import { getButton, getHeading, openScenario, pressButton } from '@/scripts/browser/app-driver'
import { advanceClock } from '@/scripts/browser/device-driver'
import { SCREEN_STATES, showScreenState } from '@/scripts/browser/screen-states'

import { expect, test } from './support/fixtures'
import { expectHeading, expectImage, getText, pollPage } from './support/page-helpers'

const expectInViewport = locator => expect(locator).toBeInViewport({ ratio: 0.99 })

const listGoldButtonLabels = page =>
  page
    .getByRole('button')
    .evaluateAll(buttons =>
      buttons
        .filter(button => getComputedStyle(button).backgroundColor === 'rgb(255, 195, 0)')
        .map(button => button.ariaLabel)
    )

test('Today shows a beginner’s gain, next milestone and estimate without scrolling', async ({ page }) => {
  await openScenario(page, 'beginner-week-12')
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 })
  for (const name of ['Best set, 20 of 200', '15 more than your first test', 'Time to 200']) {
    await expectInViewport(page.getByRole('group', { name }))
  }
  await expectInViewport(getText(page, '10 more to your next milestone, 30.'))
})

test('Today has one gold button and one row of sets, with an offer and after it', async ({ page }) => {
  await openScenario(page, 'test-4')
  await expect(page.getByRole('group', { name: /^Sets/ })).toHaveText(['3433max 4+'])
  expect(await listGoldButtonLabels(page)).toEqual(['Fit the sets to me'])
  await pressButton(page, 'Fit the sets to me')
  await expect(page.getByRole('group', { name: /^Sets/ })).toHaveText(['2211max 2+'])
  expect(await listGoldButtonLabels(page)).toEqual(['Start'])
})

test('a rest day offers an extra set without scrolling', async ({ page }) => {
  await openScenario(page, 'rest-day')
  await expectInViewport(getButton(page, 'Extra set'))
})

test('a test below the best set names the set that the next milestone is measured from', async ({ page }) => {
  await showScreenState(page, SCREEN_STATES['summary-other-column'])
  await expectInViewport(getText(page, 'Your best set is still 25.'))
})

test('a running rest counts down on Today', async ({ page }) => {
  await showScreenState(page, SCREEN_STATES['today-resting'])
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Rest, \d+ seconds left/)
  await advanceClock(page, 60_000)
  await expect(page.getByRole('timer')).toHaveAccessibleName('Your rest is over')
  await pressButton(page, 'Resume')
  await expectHeading(page, 'Set 4 of 5')
})

test('the first result shows its number once, with the milestone, the estimate and both choices in view', async ({
  page,
}) => {
  await showScreenState(page, SCREEN_STATES['summary-first-offer'])
  await expect(getText(page, /(^| )4\b(?!–)/)).toHaveCount(1)
  await expectInViewport(getText(page, 'Your first milestone is 10 in a row.'))
  await expectInViewport(page.getByRole('group', { name: 'Time to 200' }))
  await expectInViewport(getButton(page, 'Keep my plan'))
  expect(await listGoldButtonLabels(page)).toEqual(['Fit the sets to me'])
})

test('the first workout asks for training days, then for health, and Today plans those days', async ({ page }) => {
  await showScreenState(page, SCREEN_STATES.summary)
  await expectInViewport(getButton(page, 'Remind me'))
  const dayOffsets = await page
    .getByRole('checkbox')
    .evaluateAll(days => days.map(day => day.getBoundingClientRect().top))
  expect(dayOffsets).toEqual(Array(7).fill(dayOffsets[0]))
  await expect(getButton(page, 'Turn on sync')).toHaveCount(0)
  await page.getByRole('checkbox', { name: 'Saturday' }).click()
  await pressButton(page, 'Remind me')
  await pollPage(page, () => window.upfoldDev.services.notifier.getPending().length).toBeGreaterThan(0)
  await pressButton(page, 'Not now')
  await expect(getHeading(page, /\?$/)).toHaveCount(0)
  await pressButton(page, 'Done')
  await expectImage(page, 'Today, workout done, 88 reps')
  await expectImage(page, 'Saturday, workout planned')
})
