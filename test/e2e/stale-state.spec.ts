import { millisecondsInHour } from 'date-fns/constants'

import {
  getButton,
  openScenario,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/scripts/browser/app-driver'
import { advanceClock, setStorageFault } from '@/scripts/browser/device-driver'

import { expect } from './support/fixtures'
import { test } from './support/fresh-load'
import { expectText, getText, waitForQueries } from './support/page-helpers'

const TAB_NAMES = ['History', 'Progress', 'Plan', 'Settings', 'Today']

const expectAbandonedSession = async page => {
  await openTab(page, 'History')
  await expect(getButton(page, /33 reps.*Abandoned/)).toBeVisible()
}

test('after a workout, every tab that was already open shows it', async ({ expectFreshContent, page }) => {
  await openScenario(page, 'last-set')
  await page.goto('/')
  for (const name of TAB_NAMES) {
    await openTab(page, name)
    await waitForQueries(page)
  }
  for (const name of ['Resume', 'Finish set', 'Done']) await pressButton(page, name)
  for (const name of TAB_NAMES) {
    await openTab(page, name)
    await expectFreshContent()
  }
  await openTab(page, 'History')
  await expect(getButton(page, /^Week 1 · Day 1, 60 reps.*Passed/)).toBeVisible()
  await selectOption(page, 'Calendar')
  await pressButton(page, 'Previous month')
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').first().click()
  await expectFreshContent()
})

test('a tab that fails to refresh says that it may be out of date', async ({ page }) => {
  await openScenario(page, 'resume')
  await openTab(page, 'Plan')
  await waitForQueries(page)
  await openTab(page, 'Today')
  await advanceClock(page, 3 * millisecondsInHour)
  await expect(getButton(page, 'Start')).toBeEnabled()
  await setStorageFault(page, 'failing')
  await openTab(page, 'Plan')
  await expectText(page, 'This may be out of date')
  await setStorageFault(page, 'none')
  await pressButton(page, 'Retry')
  await expect(getText(page, 'This may be out of date')).toHaveCount(0)
})

test('a launch 2 h 01 min into a workout says that it has ended and that its reps are kept', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'resume')
  await expect(getButton(page, 'Resume')).toBeEnabled()
  await page.goto('about:blank')
  await page.clock.fastForward('02:01:00')
  await page.goto('/')
  await expectText(page, 'Your session ended after 2 hours away. Your history keeps its 33 reps.')
  await expectAbandonedSession(page)
})

test('Reset plan says that it ends the workout under way and keeps its reps', async ({ page }) => {
  await openScenario(page, 'resume')
  await openTab(page, 'Settings')
  await pressButton(page, 'Reset plan')
  await expectText(page, 'This ends the session you have under way. Its reps are kept in your history.')
  await pressDialogButton(page, 'Reset plan')
  await expectAbandonedSession(page)
})
