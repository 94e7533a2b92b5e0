import { CONTROL_SELECTOR } from './controls'

const DOUBLE_PRESS_INTERVAL_MS = 300

/** Runs in the page, before the app. */
const definePressProbe = selector => {
  const isDisabled = control => control.closest('[aria-disabled="true"]') !== null
  const getLabel = control => control.ariaLabel ?? control.textContent
  const listAllControls = () => [...document.querySelectorAll(selector)]

  const seenControls = new WeakSet()
  const enabledAtMount = []
  new MutationObserver(() => {
    for (const control of listAllControls().filter(element => !seenControls.has(element))) {
      seenControls.add(control)
      if (!isDisabled(control)) enabledAtMount.push(getLabel(control))
    }
  }).observe(document, { childList: true, subtree: true })

  const readScreen = () =>
    [...document.querySelectorAll('main, [aria-modal="true"]')]
      .filter(layer => !layer.closest('[aria-hidden="true"]'))
      .flatMap(layer => [layer.innerText, ...[...layer.querySelectorAll('[aria-checked="true"]')].map(getLabel)])
      .join('\n')
      .replace(/\d+:\d\d/g, 'TIME')

  const dispatchPress = (target, { clientX, clientY }) => {
    for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
      const buttons = type.endsWith('down') ? 1 : 0
      target.dispatchEvent(
        new PointerEvent(type, { bubbles: true, cancelable: true, clientX, clientY, buttons, detail: 1 })
      )
    }
  }

  window.pressProbe = {
    readScreen,
    findUnguardedControls: () => {
      const dialog = [...document.querySelectorAll('[aria-modal="true"]')].at(-1)
      const isCovered = control => (dialog ? !dialog.contains(control) : control.closest('[aria-hidden="true"]'))
      const enabledWhileCovered = listAllControls().filter(control => isCovered(control) && !isDisabled(control))
      return { enabledAtMount, enabledWhileCovered: enabledWhileCovered.map(getLabel) }
    },
    // The page's own timer fires before that of any guard which the first press starts, however busy the machine is.
    repeatNextPress: async intervalMs => {
      const event = await new Promise(resolve => addEventListener('pointerup', resolve, { capture: true, once: true }))
      const control = event.target.closest(selector)
      const label = control?.ariaLabel
      await new Promise(resolve => setTimeout(resolve, intervalMs))
      const target = document.elementFromPoint(event.clientX, event.clientY)
      const isDeliberate = control?.contains(target) === true && control.ariaLabel === label && !isDisabled(control)
      const previousScreen = readScreen()
      dispatchPress(target, event)
      return { isDeliberate, previousScreen }
    },
  }
}

export const installPressProbe = page => page.addInitScript(definePressProbe, CONTROL_SELECTOR)

/** The text and the checked options of the screen and its dialogs, without times. */
export const readScreen = page => page.evaluate(() => window.pressProbe.readScreen())

/**
 * Runs `pressOnce` and presses the same point again. Resolves to the screen before the second press, and to whether
 * that press reached the same control, still enabled, which counts as deliberate.
 */
export const pressTwice = async (page, pressOnce) => {
  const handle = await page.evaluateHandle(
    intervalMs => ({ secondPress: window.pressProbe.repeatNextPress(intervalMs) }),
    DOUBLE_PRESS_INTERVAL_MS
  )
  await pressOnce()
  return handle.evaluate(({ secondPress }) => secondPress)
}
