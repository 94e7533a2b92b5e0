import { createStrongCsv } from '@/scripts/bench/strong-csv'
import {
  getButton,
  openScenario,
  openTab,
  pickImportFile,
  pressButton,
  pressDialogButton,
  selectOption,
  tapSets,
} from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading } from './support/page-helpers'

test('an import appears in Progress and History, adds nothing twice, and is undone', async ({ page }) => {
  await openScenario(page, 'ready')
  await openTab(page, 'Progress')
  await selectOption(page, 'All time')
  await openTab(page, 'History')
  await pressButton(page, 'Import history')
  await pickImportFile(page, 'strong-ios.csv')
  await expect(page.getByText('Sit Up · Crunch · Sit Up (Bodyweight)')).toBeVisible()
  await getButton(page, 'Import 3 workouts').dblclick()
  await pressButton(page, 'Done')

  await expect(getButton(page, /^Imported workout/)).toHaveCount(3)
  await expect(page.getByText('3 sessions · 145 reps')).toBeVisible()
  await openTab(page, 'Progress')
  await expectGroup(page, 'Total reps, 170')

  await openTab(page, 'History')
  await pressButton(page, 'Import history')
  await pickImportFile(page, 'strong-ios.csv')
  await expect(page.getByText('Nothing new to import')).toBeVisible()
  await page.goBack()
  await pressButton(page, /^Undo the import of 3 workouts/)
  await pressDialogButton(page, 'Undo import')
  await pressButton(page, 'Dismiss')
  await pressButton(page, 'Back')

  await expect(getButton(page, / reps, /)).toHaveCount(1)
  await openTab(page, 'Progress')
  await expectGroup(page, 'Total reps, 25')
})

test('a large file is imported before the first test, with progress on screen', async ({ page }) => {
  await openScenario(page, 'fresh')
  await pressButton(page, 'Import history')
  await page.evaluate(() => {
    window.progressLabels = new Set()
    const recordLabel = () => window.progressLabels.add(document.querySelector('[aria-valuenow]')?.ariaLabel)
    new MutationObserver(recordLabel).observe(document.body, { childList: true, subtree: true })
  })
  await pickImportFile(page, Buffer.from(createStrongCsv(5000)))
  await pressButton(page, 'Import 250 workouts')
  await pressButton(page, 'Done')
  await expectHeading(page, '200 sit-ups in a row')
  expect(await page.evaluate(() => [...window.progressLabels])).toContain('Adding your workouts')
})

test('a past workout is added from the calendar, corrected, moved and deleted', async ({ page }) => {
  const getSetField = setNumber => page.getByRole('textbox', { name: `Set ${setNumber} reps` })
  await openScenario(page, 'ready')
  await openTab(page, 'History')
  await selectOption(page, 'Calendar')
  await pressButton(page, 'Previous year')
  await selectOption(page, / 10, \d{4}$/)
  await pressButton(page, 'Add a past workout')
  await getSetField(1).fill('20')
  await pressButton(page, 'Back')
  await pressDialogButton(page, 'Cancel')
  await pressButton(page, 'Add a set')
  await getSetField(2).fill('15')
  await getButton(page, 'Save workout').dblclick()

  await pressButton(page, /^Added workout, 35 reps/)
  await pressButton(page, 'Edit date or sets')
  await pressButton(page, 'Remove set 1')
  await pressButton(page, / 10, \d{4}$/)
  await selectOption(page, / 12, \d{4}$/)
  await pressButton(page, 'Save workout')
  await expectGroup(page, 'Total reps, 15')
  await page.goBack()

  await expect(page.getByText('No sessions on this day.')).toBeVisible()
  await selectOption(page, / 12, \d{4}, 15 reps$/)
  await pressButton(page, /^Added workout, 15 reps/)
  await pressButton(page, 'Delete session')
  await pressDialogButton(page, 'Delete')
  await expect(page.getByText('0 sessions · 0 reps')).toBeVisible()
})

test('an extra set on a rest day leaves the day as it was', async ({ page }) => {
  await openScenario(page, 'rest-day')
  const freeWorkoutsText = await page.getByText(/free workout/).textContent()
  await pressButton(page, 'Extra set')
  await pressDialogButton(page, 'Start extra set')
  await tapSets(page, [3])
  await expectGroup(page, 'Reps in a row, 3')
  await pressButton(page, 'Done')
  await expect(page.getByText('Rest day')).toBeVisible()
  await expect(page.getByText(freeWorkoutsText)).toBeVisible()
  await openTab(page, 'History')
  await expect(getButton(page, /^Extra set, 3 reps/)).toBeVisible()
})
