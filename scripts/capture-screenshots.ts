import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { launchChromium, PHONE_VIEWPORT } from './browser/chromium'
import { setColorScheme, setDeviceLanguage } from './browser/device-driver'
import { SCREEN_STATES, showScreenState } from './browser/screen-states'
import { serveWebBuild } from './browser/static-server'

const README_FILE_NAMES = [
  'today-pro-dark',
  'workout-dark',
  'rest-dark',
  'summary-milestone-dark',
  'onboarding-counting-light',
  'plan-light',
  'progress-light',
  'history-calendar-light',
]
/** Outlasts the press guard, a dialog's fade and a celebration. */
const SETTLE_DELAY_MS = 1300

/** Without `--output-dir`, rewrites the README's screenshots. With it, captures the named states, or all, in both themes. */
const captureScreenshots = async (): Promise<void> => {
  const { values, positionals } = parseArgs({
    options: { 'output-dir': { type: 'string' }, language: { type: 'string' } },
    allowPositionals: true,
  })
  const outputDirectory = values['output-dir']
  const unknownName = positionals.find(name => !(name in SCREEN_STATES))
  if (unknownName) throw new Error(`state "${unknownName}" is not one of ${Object.keys(SCREEN_STATES).join(', ')}`)
  const server = await serveWebBuild()
  const browser = await launchChromium()
  try {
    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      const colorSchemes = (['dark', 'light'] as const).filter(colorScheme =>
        outputDirectory
          ? positionals.length === 0 || positionals.includes(stateName)
          : README_FILE_NAMES.includes(`${stateName}-${colorScheme}`)
      )
      if (colorSchemes.length === 0) continue
      const page = await browser.newPage({
        baseURL: server.origin,
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor: 2,
        locale: 'en-US',
      })
      await showScreenState(page, state)
      if (values.language) await setDeviceLanguage(page, values.language)
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme)
        await page.waitForTimeout(SETTLE_DELAY_MS)
        await page.screenshot({ path: join(outputDirectory ?? 'docs/screenshots', `${stateName}-${colorScheme}.png`) })
      }
      await page.close()
    }
  } finally {
    await browser.close()
    server.close()
  }
}

void captureScreenshots()
