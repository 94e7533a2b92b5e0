import type { FileChooser, Locator, Page } from '@playwright/test'

import { advanceClock } from './device-driver'

const REP_INTERVAL_MS = 2000

export const getButton = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true })

export const pressButton = (page: Page | Locator, name: string | RegExp): Promise<void> => getButton(page, name).click()

export const pressDialogButton = (page: Page, name: string): Promise<void> =>
  pressButton(page.getByRole('dialog'), name)

export const selectOption = (page: Page | Locator, name: string | RegExp): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click()

export const toggleSwitch = (page: Page, name: string): Promise<void> => page.getByRole('switch', { name }).click()

export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click()

export const getHeading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { name, exact: true })

export const openScenario = async (page: Page, name: string): Promise<void> => {
  await page.goto(`/?scenario=${name}`)
  await page.getByRole('heading', { level: 1 }).waitFor({ timeout: 300_000 })
}

/** Real clicks on the counter. The dev clock supplies the time between them. */
export const tapReps = async (page: Page, reps: number): Promise<void> => {
  for (let tapIndex = 0; tapIndex < reps; tapIndex += 1) {
    await advanceClock(page, REP_INTERVAL_MS)
    await page.getByTestId('rep-counter').click({ force: tapIndex > 0 })
  }
}

/** Taps and finishes each set, and skips the rests between them. */
export const tapSets = async (page: Page, setReps: readonly number[]): Promise<void> => {
  for (const [setIndex, reps] of setReps.entries()) {
    if (setIndex > 0) await pressButton(page, 'Skip')
    await tapReps(page, reps)
    await pressButton(page, 'Finish set')
  }
}

export const switchCountMode = async (page: Page, label: string): Promise<void> => {
  await pressButton(page, /^Counting mode/)
  await selectOption(page.getByRole('dialog'), label)
}

/** Sets the mode with the control beside Today's Start, whose dialog stays open to show the mode's instructions. */
export const selectDefaultCountMode = async (page: Page, label: string): Promise<void> => {
  await switchCountMode(page, label)
  await pressDialogButton(page, 'Done')
}

export const enterReps = async (page: Page, reps: number | string): Promise<void> => {
  await page.getByRole('textbox', { name: 'Reps' }).fill(String(reps))
  await pressDialogButton(page, 'Save')
}

export const passIntroCards = async (page: Page, cardCount = 3): Promise<void> => {
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) await pressButton(page, 'Next')
}

const pickFile = async (
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0]
): Promise<void> => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)])
  await chooser.setFiles(file)
}

/** Picks the backup at the path `file`, or a file with that content. */
export const pickBackupFile = (page: Page, file: string | Buffer): Promise<void> =>
  pickFile(
    page,
    'Restore a backup',
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', buffer: file }
  )

/** On the import screen, picks the fixture called `file`, or a file with that content. */
export const pickImportFile = (page: Page, file: string | Buffer): Promise<void> =>
  pickFile(
    page,
    /^Choose a(nother)? file$/,
    typeof file === 'string' ? `test/fixtures/import/${file}` : { name: 'log.csv', mimeType: 'text/csv', buffer: file }
  )

/** Presses the export button `name` and resolves to the path of the downloaded file. */
export const downloadExport = async (page: Page, name: string): Promise<string> => {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)])
  return download.path()
}
