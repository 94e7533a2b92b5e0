import { getButton, openScenario, openTab, pressButton } from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectText, getText } from './support/page-helpers'

const expectInViewport = locator => expect(locator).toBeInViewport({ ratio: 1 })

test('a beginner sees the gain of twelve weeks on Progress and on the paywall without scrolling', async ({ page }) => {
  const gain = page.getByRole('group', { name: '15 more than your first test' })
  await openScenario(page, 'beginner-week-12')
  await openTab(page, 'Progress')
  await expectInViewport(
    page.getByRole('img', { name: /^Best set over time: 5 on .*, and 20 now. Next milestone: 30$/ })
  )
  await expectInViewport(gain)

  await openTab(page, 'Today')
  await pressButton(page, 'Start')
  await expectInViewport(getButton(page, 'Buy Yearly'))
  await expectInViewport(getText(page, '$14.99 a year, until you cancel'))
  await expectInViewport(getButton(page, 'Restore purchases'))
  await expectInViewport(page.getByRole('radio', { name: /^Lifetime/ }))
  await expectInViewport(gain)
  await expectInViewport(page.getByRole('group', { name: /^Time to 200, / }))
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Yearly, $14.99, Renews every year, About $1.25 a month, 58% less than paying monthly'
  )
})

test('a week is compared with the one before, and a bar shows its reps on a press or a slide', async ({ page }) => {
  await openScenario(page, 'week-3')
  await openTab(page, 'Progress')
  await expectText(page, 'Compared with last week up to Wednesday')
  await expectText(page, '67 fewer')
  await pressButton(page, 'Previous week')
  await expectText(page, 'Compared with the week before')
  await expectText(page, 'Best day: Friday, 103 reps')

  await page.getByRole('img', { name: 'Monday, 91 reps' }).click()
  await expectText(page, 'Monday, 91 reps')
  await page.mouse.down()
  await page.getByRole('img', { name: 'Wednesday, 96 reps' }).hover()
  await page.mouse.up()
  await expectText(page, 'Wednesday, 96 reps')

  await pressButton(page, 'Next week')
  await expect(getText(page, /^Best day/)).toHaveText('Best day: Monday, 120 reps')
})
