import {
  enterReps,
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  selectOption,
  tapSets,
} from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading, getText } from './support/page-helpers'

const typeTestResult = async (page, testReps) => {
  await pressButton(page, 'Type my result')
  await enterReps(page, testReps)
  await expectHeading(page, 'Summary')
}

const FIRST_WEEK_CASES = [
  { testReps: 0, choice: 'Use lighter sets', title: 'Week 1 · Day 1', sets: 'Sets: 1, 1, 1, 1, max 1+' },
  { testReps: 4, choice: 'Use lighter sets', title: 'Week 1 · Day 1', sets: 'Sets: 1, 2, 1, 1, max 2+' },
  { testReps: 120, choice: 'Go to week 5', title: 'Week 5 · Day 1', sets: 'Sets: 35, 41, 29, 29, max 78+' },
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

test('a third failure offers lighter sets, which rise after a pass', async ({ page }) => {
  await openScenario(page, 'three-failures')
  await expect(getText(page, 'Recommended')).toHaveCount(1)
  await pressButton(page, 'Use lighter sets')
  await expect(getText(page, 'Recommended')).toHaveCount(0)
  await pressButton(page, 'Start')
  await tapSets(page, [8, 9, 7, 7, 9])
  await pressButton(page, 'Done')
  await expectHeading(page, 'Week 1 · Day 1')
  await expectGroup(page, 'Sets: 8, 10, 7, 7, max 10+')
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
  await expect(getText(page, 'Recommended')).toHaveCount(0)
})

test('the Plan tab marks all 24 days, and follows a reset that keeps the history', async ({ page }) => {
  await openScenario(page, 'week-3')
  await openTab(page, 'Plan')
  await expect(page.getByRole('group', { name: /, Passed:/ })).toHaveCount(7)
  await expect(page.getByRole('group', { name: /, Ahead:/ })).toHaveCount(16)
  await expectGroup(page, 'Week 3 · Day 2, Current: 19, 22, 16, 16, max 30+')
  await selectOption(page, 'Column 3')
  await expect(page.getByRole('group', { name: /, Ahead:/ })).toHaveCount(24)
  await selectOption(page, 'Column 2')
  await openTab(page, 'Settings')
  await pressButton(page, 'Reset plan')
  await pressDialogButton(page, 'Reset plan')
  await openTab(page, 'Plan')
  await expectGroup(page, /^Week 1 · Day 1, Current/)
  await openTab(page, 'History')
  await expect(getButton(page, /^Week 3 · Day 1/)).toBeVisible()
})
