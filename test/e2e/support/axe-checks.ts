import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { setColorScheme } from '@/scripts/browser/device-driver'

const THEME_RUNS = [
  { colorScheme: 'dark' },
  {
    colorScheme: 'light',
    // The themes share their markup, so the second run has only the rules that read colors.
    options: { runOnly: ['color-contrast', 'link-in-text-block'] },
    // The first run has left axe in the page. By default its 1.3 MB would be evaluated twice more.
    axeSource: 'void window.axe',
  },
]

/** axe skips the contrast of a disabled control, so call this after the press guard has ended. */
export const expectNoAxeViolations = async page => {
  for (const { colorScheme, options, axeSource } of THEME_RUNS) {
    await setColorScheme(page, colorScheme)
    const { violations } = await new AxeBuilder({ page, axeSource })
      .options({ ...options, resultTypes: ['violations'], selectors: false })
      .setLegacyMode()
      .analyze()
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`)
    )
    expect.soft(findings, colorScheme).toEqual([])
  }
}
