import { expect } from '@playwright/test'

import { PRESS_GUARD_MS } from '@/mobile/ui/ds/press-guard/guard-registry'

/** Everything that acts on a press. A text field only takes the focus. */
export const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .join()

/** Resolves once no control has mounted or become disabled for `PRESS_GUARD_MS`, and the page has rendered since. */
export const waitForPressGuard = page =>
  page.evaluate(async delayMs => {
    const isDisabling = ({ type, target, addedNodes }) =>
      type === 'attributes'
        ? target.ariaDisabled === 'true'
        : [...addedNodes].some(node => node.ariaDisabled || node.querySelector?.('[aria-disabled]'))
    let deadlineMs = performance.now() + delayMs
    const observer = new MutationObserver(records => {
      if (records.some(isDisabling)) deadlineMs = performance.now() + delayMs
    })
    observer.observe(document, { subtree: true, childList: true, attributeFilter: ['aria-disabled'] })
    while (performance.now() < deadlineMs) {
      await new Promise(resolve => setTimeout(resolve, deadlineMs - performance.now()))
      await new Promise(resolve => requestIdleCallback(resolve, { timeout: delayMs }))
    }
    observer.disconnect()
  }, PRESS_GUARD_MS)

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
