import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

/** The themes share their markup, so the second one runs only the rules that read colors. */
const THEME_RUNS = [
  { colorScheme: 'dark', backgroundPattern: /^rgb\(\d\d?,/, options: {} },
  {
    colorScheme: 'light',
    backgroundPattern: /^rgb\(2\d\d,/,
    options: { runOnly: ['color-contrast', 'link-in-text-block'] },
  },
]

/** axe skips the contrast of a disabled control, so call this after the press guard has ended. */
export const expectNoAxeViolations = async page => {
  for (const { colorScheme, backgroundPattern, options } of THEME_RUNS) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('main').last()).toHaveCSS('background-color', backgroundPattern)
    const { violations } = await new AxeBuilder({ page })
      .options({ ...options, resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze()
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`)
    )
    expect.soft(findings, colorScheme).toEqual([])
  }
}
