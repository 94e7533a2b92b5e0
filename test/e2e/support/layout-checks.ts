import { expect } from '@playwright/test'

import { CAPPED_FONT_SCALE } from '@/mobile/theme/tokens'

export const TABLET = { width: 820, height: 1180 }
export const LANDSCAPE = { width: 568, height: 320 }
export const SMALL_PHONE = { width: 320, height: 568 }

/**
 * Runs in the page. Scales text as a phone's text size would: the fitted numerals and the charts opt out of it, and
 * the tab labels and capped texts limit it. Returns a function that restores the sizes.
 */
const scaleText = ({ scale, cappedScale }) => {
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')].filter(
    element => !element.closest('svg, [role="timer"], [data-testid="rep-count"]')
  )
  const sizes = elements.map(element =>
    ['fontSize', 'lineHeight'].map(name => parseFloat(getComputedStyle(element)[name]))
  )
  const inlineSizes = elements.map(({ style: { fontSize, lineHeight } }) => ({ fontSize, lineHeight }))
  elements.forEach((element, index) => {
    const textScale = element.closest('[data-testid="scale-capped-text"]') ? Math.min(scale, cappedScale) : scale
    const factor = element.closest('[role="tab"]') ? 1.15 : textScale
    const [fontSize, lineHeight] = sizes[index].map(size => `${size * factor}px`)
    Object.assign(element.style, { fontSize, lineHeight })
  })
  return () => elements.forEach((element, index) => Object.assign(element.style, inlineSizes[index]))
}

/** Runs in the page. Lists clipped, split and overlapping words, cut-off controls, and controls or a count under 48 px. */
export const findLayoutFaults = () => {
  const root = document.querySelector('[aria-modal="true"]') ?? document.getElementById('root')
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden="true"], svg')
  const isScrollable = element => /auto|scroll/.test(getComputedStyle(element).overflowY)

  const isClipped = (box, element) => {
    let isInScrollView = false
    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const bounds = ancestor === root ? new DOMRect(0, 0, innerWidth, innerHeight) : ancestor.getBoundingClientRect()
      const isBoundary = ancestor === root || ancestor.matches('button')
      if (!isBoundary && getComputedStyle(ancestor).overflowX === 'visible') continue
      if (box.left < bounds.left - 1 || box.right > bounds.right + 1) return true
      if (isScrollable(ancestor) && (bounds.height < 48 || bounds.bottom > innerHeight + 1)) return true
      isInScrollView ||= isScrollable(ancestor)
      if (!isInScrollView && (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1)) return true
    }
    return false
  }

  const findScrollView = element =>
    !element || isScrollable(element) ? element : findScrollView(element.parentElement)
  const faults = []
  const words = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const { currentNode: node } = walker
    const element = node.parentElement
    if (!isShown(element)) continue
    const glyphHeight = 0.7 * parseFloat(getComputedStyle(element).fontSize)
    for (const { 0: text, index } of node.data.matchAll(/[^\s–—-]+/g)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + text.length)
      const { left, top, width, height } = range.getBoundingClientRect()
      const box = new DOMRect(left, top + (height - glyphHeight) / 2, width, glyphHeight)
      if (range.getClientRects().length > 1) faults.push(`split: ${text}`)
      else if (isClipped(box, element)) faults.push(`clipped: ${text}`)
      else words.push({ text, box, element, scrollView: findScrollView(element) })
    }
  }

  const isOverlapping = (a, b) =>
    a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1
  words.forEach((word, index) => {
    const other = words
      .slice(index + 1)
      .find(({ box, scrollView }) => scrollView === word.scrollView && isOverlapping(box, word.box))
    if (other) faults.push(`overlap: ${word.text} and ${other.text}`)
  })

  const controlSelector =
    'button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="slider"]'
  for (const control of [...root.querySelectorAll(controlSelector)].filter(isShown)) {
    const box = control.getBoundingClientRect()
    const name = control.ariaLabel ?? control.textContent
    // Seven days of 48 px do not fit in 320 px.
    const minWidth = control.closest('[data-testid="month-grid"]') ? Math.min(48, innerWidth / 7) : 48
    if (box.width < minWidth - 0.5 || box.height < 47.5) faults.push(`small control: ${name}`)
    if (isClipped(box, control.parentElement)) faults.push(`clipped control: ${name}`)
  }
  const countElement = root.querySelector('[data-testid="rep-count"]')
  if (countElement && isShown(countElement) && parseFloat(getComputedStyle(countElement).fontSize) < 48) {
    faults.push(`small count: ${getComputedStyle(countElement).fontSize}`)
  }
  return faults
}

/** Leaves the page at `viewport`, with its text at the normal size. */
export const expectNoLayoutFaults = async (page, viewport, textScale = 1) => {
  await page.setViewportSize(viewport)
  const restoreHandle =
    textScale > 1 ? await page.evaluateHandle(scaleText, { scale: textScale, cappedScale: CAPPED_FONT_SCALE }) : null
  // React Native applies a new size over several frames, and the layout in between can pass by accident.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) await new Promise(requestAnimationFrame)
  })
  const message = `${viewport.width} × ${viewport.height} with text at ${textScale}×`
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message, timeout: 5000 })
    .toEqual([])
  await restoreHandle?.evaluate(restoreSizes => restoreSizes())
}
