import { millisecondsInHour } from 'date-fns/constants'

import {
  getButton,
  openScenario,
  openTab,
  pressButton,
  pressDialogButton,
  tapReps,
  tapSets,
  toggleSwitch,
} from '@/scripts/browser/app-driver'
import { advanceClock, setBillingMode, setServiceFault, setStorageFault } from '@/scripts/browser/device-driver'
import { sampleCases } from '@/test/support/sample-cases'

import { pauseClock } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import {
  DAY_ONE_SETS,
  expectGroup,
  expectHeading,
  expectRepCount,
  expectText,
  pollPage,
  pressUntilHeading,
  returnToForeground,
} from './support/page-helpers'

test('a full disk keeps the count through the end of the workout, and saves it once there is space', async ({
  page,
}) => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await expectRepCount(page, 7)
  await setStorageFault(page, 'full')
  await tapReps(page, 1)
  await expect(page.getByRole('alert')).toContainText('storage is full')
  await tapSets(page, [2, 10, 15])
  await expectRepCount(page, 15)
  await setStorageFault(page, 'none')
  await expectHeading(page, 'Passed')
  await page.reload()
  await expectGroup(page, 'Total reps, 61')
})

test('a workout that could not be saved for over two hours is still saved with every rep', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'last-set')
  await setStorageFault(page, 'full')
  await tapSets(page, [2])
  await expect(page.getByRole('alert')).toContainText('Not saved yet')
  await pauseClock(page)
  await advanceClock(page, 3 * millisecondsInHour)
  await setStorageFault(page, 'none')
  await returnToForeground(page)
  await page.clock.resume()
  await expectHeading(page, 'Passed')
  await expectGroup(page, 'Total reps, 62')
})

test('a workout that cannot be saved can be left, and resumes from its last stored rep', async ({ page }) => {
  await openScenario(page, 'last-set')
  await setStorageFault(page, 'full')
  await tapSets(page, [2])
  await pressButton(page, 'Quit')
  await pressDialogButton(page, 'Leave')
  await expectText(page, 'You stopped at set 5, rep 14')
})

test('a failed settings write shows its cause and restores the control', async ({ page }) => {
  await openScenario(page, 'ready')
  await openTab(page, 'Settings')
  await setStorageFault(page, 'full')
  await toggleSwitch(page, 'Sounds')
  await expect(page.getByRole('alert')).toContainText('storage is full')
  await expect(page.getByRole('switch', { name: 'Sounds' })).toBeChecked()
})

test('a failed read offers Retry', async ({ page }) => {
  await openScenario(page, 'ready')
  await pollPage(page, () => window.upfoldDev.services.widgetPublisher.getSnapshot()).not.toBeNull()
  await setStorageFault(page, 'failing')
  await openTab(page, 'History')
  await expect(page.getByRole('alert')).toContainText('couldn’t be loaded')
  await setStorageFault(page, 'none')
  await pressButton(page, 'Retry')
  await expect(getButton(page, /^First test, 25 reps/)).toBeVisible()
})

test('a second tab names the cause, and Retry opens the same data once the first is closed', async ({
  page,
  context,
}) => {
  await openScenario(page, 'week-3')
  const secondPage = await context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByRole('alert')).toContainText('already open in another tab')
  await page.close()
  // The browser releases the closed tab's file handles a moment later.
  await pressUntilHeading(secondPage, 'Retry', 'Week 3 · Day 2')
})

for (const faultMode of sampleCases(['failing', 'hanging'], 2)) {
  test(`a workout is saved with every service ${faultMode}`, async ({ page }) => {
    await openScenario(page, 'ready')
    await openTab(page, 'Settings')
    await toggleSwitch(page, 'Health sync')
    await expect(page.getByRole('switch', { name: 'Health sync' })).toBeChecked()
    await setBillingMode(page, 'unreachable')
    await setServiceFault(page, faultMode)
    await openTab(page, 'Today')
    await pressButton(page, 'Start')
    await tapSets(page, DAY_ONE_SETS)
    await expectText(page, /Not saved to Health|Saving to Health/)
    await page.reload()
    await expectHeading(page, 'Passed')
  })
}

test('a failed health write is retried from the detail, and deleting the session removes the sample', async ({
  page,
}) => {
  const readSamples = () => window.upfoldDev.services.healthStore.getSamples()
  await openScenario(page, 'resume')
  await openTab(page, 'Settings')
  await toggleSwitch(page, 'Health sync')
  await openTab(page, 'Today')
  await setServiceFault(page, 'denied', ['healthStore'])
  await pressButton(page, 'Resume')
  await tapSets(page, [3, 10, 14])
  await expectText(page, 'Not saved to Health')
  await pressButton(page, 'Done')
  await openTab(page, 'History')
  await pressButton(page, /^Week 1 · Day 1/)
  await pressButton(page, 'Retry')
  await expectText(page, 'isn’t allowed to add workouts')
  await setServiceFault(page, 'none', ['healthStore'])
  await pressButton(page, 'Retry')
  await expectText(page, /^Saved to Health/)
  expect(await page.evaluate(readSamples)).toMatchObject([{ totalReps: 60 }])
  await pressButton(page, 'Delete session')
  await pressDialogButton(page, 'Delete')
  await expectHeading(page, 'History')
  await pollPage(page, readSamples).toEqual([])
})
