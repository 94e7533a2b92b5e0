import { expect } from '@playwright/test'

import { waitForPressGuard } from '@/scripts/browser/app-driver'

/** Everything that acts on a press. A text field only takes the focus. */
export const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .join()

/** Runs in the page. */
const findEnabledControls = selector => {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.getElementById('root')
  return [...root.querySelectorAll(selector)].filter(
    control => control.checkVisibility() && !control.closest('[aria-hidden="true"], [aria-disabled="true"]')
  )
}

/** The enabled controls of the topmost layer, once their press guard has ended. */
export const listControls = async (page, selector = CONTROL_SELECTOR) => {
  await waitForPressGuard(page)
  let handle
  await expect
    .poll(async () => {
      handle = await page.evaluateHandle(findEnabledControls, selector)
      return handle.evaluate(elements => elements.length)
    }, 'the screen has an enabled control')
    .toBeGreaterThan(0)
  const descriptions = await handle.evaluate(elements =>
    elements.map(element => ({
      label: element.ariaLabel ?? element.textContent,
      className: element.className,
      isSelectedTab: element.role === 'tab' && element.ariaSelected === 'true',
    }))
  )
  return descriptions.map((description, index) => ({
    ...description,
    /** Presses at the control's position, so whatever covers it gets the press, as on a phone. */
    pressControl: async (clickOptions = {}) => {
      const { x, y, width, height } = await handle.evaluate((elements, controlIndex) => {
        elements[controlIndex].scrollIntoView({ block: 'nearest' })
        return elements[controlIndex].getBoundingClientRect().toJSON()
      }, index)
      await page.mouse.click(x + width / 2, y + height / 2, clickOptions)
    },
  }))
}

/** Answers every file picker with a file that no reader accepts. */
export const answerFileChoosers = page =>
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') })
  )
