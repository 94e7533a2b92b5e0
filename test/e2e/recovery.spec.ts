import { getButton, openScenario, openTab, pressButton, pressDialogButton, tapReps } from '@/scripts/browser/app-driver'
import { damageDatabase, waitForLatestCopy } from '@/scripts/browser/device-driver'

import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading, expectImage, expectRepCount } from './support/page-helpers'

/** The names of the non-empty files beside the latest copy. */
const listRetainedFiles = page =>
  page.evaluate(async () => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('upfold-copies')
    const files = await Array.fromAsync(directory.values(), handle => handle.getFile())
    return files.filter(({ name, size }) => size > 0 && !name.startsWith('latestCopy')).map(({ name }) => name)
  })

test('a damaged table that one screen reads leads to the automatic copy, and the damaged file is retained', async ({
  page,
}) => {
  await openScenario(page, 'week-4')
  await waitForLatestCopy(page)
  await damageDatabase(page, 'badge_awards')
  await openTab(page, 'Progress')
  await expectHeading(page, 'Get your data back')
  await expectGroup(page, 'Sessions, 11')
  await pressButton(page, 'Use this copy')
  await pressButton(page, 'Restore')
  await expectImage(page, 'First workout, earned')
  expect(await listRetainedFiles(page)).toContainEqual(expect.stringMatching(/^damaged-/))
  await page.goto('/')
  await expectHeading(page, 'Week 4 · Day 2')
})

test('a workout resumes with the rep whose write failed on a damaged index', async ({ page }) => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await expect(page.getByTestId('rep-counter')).toBeEnabled()
  await damageDatabase(page, 'sessions_id_unique')
  await tapReps(page, 1)
  await pressButton(page, 'Keep this data')
  await pressButton(page, 'Restore')
  await expectRepCount(page, 8)
})

test('all data is deleted from the recovery screen, with the copies', async ({ page }) => {
  await openScenario(page, 'week-4')
  await waitForLatestCopy(page)
  await damageDatabase(page, 'sessions')
  await page.reload()
  await pressButton(page, 'Start again')
  await pressDialogButton(page, 'Start again')
  await expectHeading(page, '200 sit-ups in a row')
  await expect(async () => expect(await listRetainedFiles(page)).toContain('earlierCopy')).toPass()

  // No read of an empty history uses this index, so only the verification finds the damage.
  await damageDatabase(page, 'sessions_id_unique')
  await page.reload()
  await expect(getButton(page, 'Use the earlier copy')).toBeVisible()
  await pressButton(page, 'Delete all data')
  await pressDialogButton(page, 'Delete all data')
  await expectHeading(page, '200 sit-ups in a row')
  expect(await listRetainedFiles(page)).toEqual([])
})
