import {
  enterReps,
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  selectOption,
  toggleSwitch,
} from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading } from './support/page-helpers'

const typeTestResult = async (page, testReps) => {
  await pressButton(page, 'Type my result')
  await enterReps(page, testReps)
  await expectHeading(page, 'Summary')
}

const FIT_LABEL = 'Fit the sets to me'

const FIRST_WEEK_CASES = [
  { testReps: 4, choice: FIT_LABEL, title: 'Week 1 · Day 1', sets: 'Sets: 2, 2, 1, 1, max 2+' },
  { testReps: 120, choice: FIT_LABEL, title: 'Week 1 · Day 1', sets: 'Sets: 33, 39, 28, 27, max 83+' },
  { testReps: 200, choice: 'Start maintenance', title: 'Maintenance', sets: 'Sets: 40, 40, 40, 40, max 40+' },
]

for (const { testReps, choice, title, sets } of FIRST_WEEK_CASES) {
  test(`a first test of ${testReps} leads to a session that fits`, async ({ page }) => {
    await page.goto('/')
    await passIntroCards(page)
    await typeTestResult(page, testReps)
    await pressButton(page, choice)
    await pressButton(page, 'Done')
    await expectHeading(page, 'Today')
    await expectHeading(page, title)
    await expectGroup(page, sets)
    await pressButton(page, 'Start')
    await expectHeading(page, 'Set 1 of 5')
  })
}

test('the effort answer changes the next sets on every screen, and the switch brings the table back', async ({
  page,
}) => {
  await openScenario(page, 'fitted-last-set')
  await pressButton(page, 'Finish set')
  await pressButton(page, 'No reminder')
  await selectOption(page, 'Too hard')
  await expectGroup(page, 'Sets: 14, 17, 12, 12, max 26+')
  await selectOption(page, 'Too easy')
  await expectGroup(page, 'Sets: 15, 18, 13, 13, max 28+')
  await pressButton(page, 'Done')
  await expectHeading(page, 'Today')
  await expectGroup(page, 'Sets: 15, 18, 13, 13, max 28+')
  await openTab(page, 'Plan')
  await expectGroup(page, 'Week 1 · Day 1, Passed: 14, 17, 12, 12, max 26+')
  await expectGroup(page, 'Week 1 · Day 2, Up next: 15, 18, 13, 13, max 28+')
  await openTab(page, 'Settings')
  await toggleSwitch(page, FIT_LABEL)
  await openTab(page, 'Today')
  await expectGroup(page, 'Sets: 13, 15, 11, 10, max 16+')
})

test('the end-of-week test offers a column, and nothing changes until it is accepted', async ({ page }) => {
  await openScenario(page, 'week-ended')
  await pressButton(page, 'Take the test')
  await typeTestResult(page, 55)
  await pressButton(page, 'Done')
  await expectGroup(page, 'Sets: 15, 18, 12, 12, max 20+')
  await pressButton(page, 'Move to column 3')
  await expect(page.getByRole('group', { name: /^Sets/ })).toHaveText(['26302221max 37+'])
})

test('a retest from Settings can be declined', async ({ page }) => {
  await openScenario(page, 'week-3')
  await openTab(page, 'Settings')
  await pressButton(page, 'Retake test')
  await typeTestResult(page, 120)
  await pressButton(page, 'Keep my plan')
  await pressButton(page, 'Done')
  await expectHeading(page, 'Today')
  await expectHeading(page, 'Week 3 · Day 2')
  await expect(getButton(page, 'Keep my plan')).toHaveCount(0)
})

test('the Plan tab opens at the current week, and follows a reset that keeps the history', async ({ page }) => {
  await openScenario(page, 'week-3')
  await openTab(page, 'Plan')
  await expect(page.getByRole('group', { name: 'Week 3 · Day 2, Up next: 19, 22, 16, 16, max 30+' })).toBeInViewport()
  await expectGroup(page, 'Best set, 52 of 200')
  await pressButton(page, 'Weeks 1–2, 6 days passed')
  await expect(page.getByRole('group', { name: /, Passed:/ })).toHaveCount(7)
  await expect(page.getByRole('group', { name: /, Later:/ })).toHaveCount(16)
  await pressButton(page, /^Advanced · Column 3/)
  await expectGroup(page, 'Week 1 · Day 1, Later: 23, 27, 19, 19, max 27+')
  await openTab(page, 'Settings')
  await pressButton(page, 'Reset plan')
  await pressDialogButton(page, 'Reset plan')
  await openTab(page, 'Plan')
  await expectGroup(page, /^Week 1 · Day 1, Up next/)
  await openTab(page, 'History')
  await expect(getButton(page, /^Week 3 · Day 1/)).toBeVisible()
})
