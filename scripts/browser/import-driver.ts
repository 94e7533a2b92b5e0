import type { Page } from '@playwright/test'

import { pressButton } from './app-driver'

/** On the import screen, picks the fixture called `file`, or a file with that content. */
export const pickImportFile = async (page: Page, file: string | Buffer): Promise<void> => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /^Choose a(nother)? file$/)])
  await chooser.setFiles(
    typeof file === 'string' ? `test/fixtures/import/${file}` : { name: 'log.csv', mimeType: 'text/csv', buffer: file }
  )
}
