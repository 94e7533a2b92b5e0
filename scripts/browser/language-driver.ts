import type { Page } from '@playwright/test'

/** Changes the browser's language in a loaded page, which keeps its screen and its open dialog. */
export const setDeviceLanguage = (page: Page, languageTag: string): Promise<void> =>
  page.evaluate(tag => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true })
    dispatchEvent(new Event('languagechange'))
  }, languageTag)
