import { readFileSync } from 'node:fs'

import {
  downloadExport,
  getButton,
  openScenario,
  openTab,
  pickBackupFile,
  pressButton,
  pressDialogButton,
  selectOption,
  toggleSwitch,
} from '@/scripts/browser/app-driver'

import { startPausedRest } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading, expectImage, expectText, pollPage } from './support/page-helpers'

const exportBackup = async page => {
  const filePath = await downloadExport(page, 'Export backup')
  const { exportedAt, ...content } = JSON.parse(readFileSync(filePath, 'utf8'))
  return { filePath, content }
}

const restoreBackup = async (page, filePath) => {
  await pickBackupFile(page, filePath)
  await expectGroup(page, 'Sessions, 11')
  await pressButton(page, 'Restore')
  await expectText(page, 'Backup restored: 11 sessions.')
}

test('a backup restores twice after all data is deleted, with no duplicates', async ({ page }) => {
  await openScenario(page, 'week-4')
  await openTab(page, 'Settings')
  const original = await exportBackup(page)
  await pressButton(page, 'Delete all data')
  await pressDialogButton(page, 'Delete all data')
  await expectHeading(page, '200 sit-ups in a row')
  await pollPage(page, () => window.upfoldDev.services.widgetPublisher.getSnapshot()).toBeNull()

  await restoreBackup(page, original.filePath)
  await expectHeading(page, 'Set up this phone')
  await pressButton(page, 'Turn on sync')
  await expectText(page, 'Sync is on.')
  await pressButton(page, 'Done')
  await expectHeading(page, 'Week 4 · Day 2')
  await expectGroup(page, 'Streak, 3 weeks')
  await openTab(page, 'Settings')
  await expectText(page, 'Pro is active: Yearly')
  await restoreBackup(page, original.filePath)
  await expect(getButton(page, 'Restore the earlier copy')).toBeVisible()
  expect((await exportBackup(page)).content).toEqual(original.content)
  await openTab(page, 'History')
  await expect(getButton(page, /\d+ reps/)).toHaveCount(11)
  await openTab(page, 'Progress')
  await expectImage(page, 'First workout, earned')
})

test('a truncated backup names its fault and changes nothing', async ({ page }) => {
  await openScenario(page, 'week-4')
  await openTab(page, 'Settings')
  const original = await exportBackup(page)
  await pickBackupFile(page, readFileSync(original.filePath).subarray(0, 2000))
  await expect(page.getByRole('alert')).toContainText('cut off or damaged')
  await pressButton(page, 'Back')
  expect((await exportBackup(page)).content).toEqual(original.content)
})

test('the CSV has a header and a row per set', async ({ page }) => {
  await openScenario(page, 'week-4')
  await openTab(page, 'Settings')
  const lines = readFileSync(await downloadExport(page, 'Export CSV'), 'utf8')
    .trim()
    .split('\r\n')
  expect(lines).toHaveLength(1 + 1 + 10 * 5)
})

test('settings survive a reload and reach the workout', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'ready')
  await openTab(page, 'Settings')
  const slider = page.getByRole('slider', { name: 'Rest length' })
  await expect(slider).toBeEnabled()
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width - 1, y: height / 2 } })
  await expect(slider).toHaveAttribute('aria-valuenow', '180')
  await pressButton(page, 'Shorter rest')
  await selectOption(page, 'Dark')
  await openTab(page, 'Today')
  await pressButton(page, 'Start')
  await expectHeading(page, 'Set 1 of 5')
  await page.reload()
  await startPausedRest(page)
  await expect(page.getByRole('timer')).toHaveText('2:55')
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)')
})

test('reminders follow the chosen days and time, and wait for the end of the cooldown', async ({ page }) => {
  const readFirstReminders = () =>
    window.upfoldDev.services.notifier
      .getPending()
      .slice(0, 2)
      .map(({ at }) => new Date(at).toLocaleString('en-GB', { weekday: 'short', hour: 'numeric', minute: 'numeric' }))
  await openScenario(page, 'done')
  await openTab(page, 'Settings')
  expect(await page.evaluate(readFirstReminders)).toEqual([])
  await toggleSwitch(page, 'Reminders')
  await pollPage(page, readFirstReminders).toEqual(['Fri 18:00', 'Mon 18:00'])
  await pressButton(page, 'An hour earlier')
  await page.getByRole('checkbox', { name: 'Sunday' }).click()
  await pollPage(page, readFirstReminders).toEqual(['Fri 17:52', 'Sun 17:00'])
  await toggleSwitch(page, 'Reminders')
  await pollPage(page, readFirstReminders).toEqual([])
})

test('ten years of history page in while only a window of rows is mounted', async ({ page }) => {
  await openScenario(page, 'ten-years')
  await openTab(page, 'History')
  const rows = getButton(page, /\d+ reps/)
  const seenLabels = new Set()
  await rows.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 1200)
    for (const label of await rows.evaluateAll(elements => elements.map(row => row.ariaLabel))) seenLabels.add(label)
    expect(seenLabels.size).toBeGreaterThan(150)
  }).toPass({ intervals: [200] })
  expect(await rows.count()).toBeLessThan(100)
  await openTab(page, 'Progress')
  await selectOption(page, 'All time')
  await expectGroup(page, 'Sessions, 3,650')
  await selectOption(page, 'Week')
  await pressButton(page, 'Previous week')
  await expectGroup(page, 'Sessions, 7')
})

test.describe('in German', () => {
  test.use({ locale: 'de-DE' })

  test('dates, times and numbers follow the locale', async ({ page }) => {
    await openScenario(page, 'done')
    await expectText(page, /Freitag ab 17:5\d /)
    await openTab(page, 'Erfolge')
    await expectImage(page, 'Donnerstag, 88 Reps')
    await expectImage(page, '1.000 Reps gesamt, gesperrt, 88 von 1.000')
  })
})
