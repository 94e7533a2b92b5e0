/** A mouse drag must swipe instead of selecting text. The counter takes the focus, and a phone draws no ring for it. */
const INPUT_STYLES = `
  #root { user-select: none; -webkit-user-select: none }
  [data-testid="rep-counter"] { outline: none }
`

/** The descendants of each `TouchSurface`: the rep counter and the unlock slider. */
const TOUCH_SURFACE_CONTENT = '[data-testid="rep-counter"] *, button:has([data-testid="unlock-handle"]) *'

/**
 * React Native calls no `onPress` when a child of the `Pressable` is the responder. React Native Web calls it for every
 * click, so a tap would count twice and a touch would open the touch lock. A keyboard's click targets the button itself.
 */
const blockTouchSurfaceClick = (event: MouseEvent): void => {
  if (event.target instanceof Element && event.target.matches(TOUCH_SURFACE_CONTENT)) event.stopPropagation()
}

/** Turns off the browser's reactions to input that a phone does not have. */
export const emulatePhoneInput = (): void => {
  document.head.append(Object.assign(document.createElement('style'), { textContent: INPUT_STYLES }))
  document.addEventListener('click', blockTouchSurfaceClick, { capture: true })
}
