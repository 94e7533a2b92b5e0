import { expect } from '@playwright/test'

import { getButton, getHeading } from '@/scripts/browser/app-driver'

export const DAY_ONE_SETS = [12, 14, 10, 10, 14]

/** Covered screens stay in the DOM, so text is looked up outside them. */
export const getText = (page, text) => page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'))

export const expectText = (page, text) => expect(getText(page, text).first()).toBeVisible()

export const expectHeading = (page, name) => expect(getHeading(page, name)).toBeVisible()

export const expectGroup = (page, name) => expect(page.getByRole('group', { name, exact: true })).toBeVisible()

export const expectImage = (page, name) => expect(page.getByRole('img', { name })).toBeAttached()

export const expectRepCount = (page, repCount) => expect(page.getByTestId('rep-count')).toHaveText(String(repCount))

/** Presses the button `buttonName` whenever it is visible, until the heading `headingName` is. */
export const pressUntilHeading = (page, buttonName, headingName) =>
  expect(async () => {
    if (await getButton(page, buttonName).isVisible()) await getButton(page, buttonName).click({ timeout: 3000 })
    await expect(getHeading(page, headingName)).toBeVisible({ timeout: 3000 })
  }).toPass()

export const waitForQueries = page => expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)

/** The paywall's totals load last and move the controls below them, whose press guard would drop a press. */
export const waitForPaywallTotals = page => expectText(page, /^So far/)

/** Polls `readValue` in the page. */
export const pollPage = (page, readValue) => expect.poll(() => page.evaluate(readValue))

export const getCues = (page, channel) =>
  page.evaluate(
    expectedChannel =>
      window.upfoldDev.cueRecorder
        .getCues()
        .filter(cue => cue.channel === expectedChannel)
        .map(cue => cue.value),
    channel
  )

export const setVisibility = (page, visibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, visibilityState)

export const returnToForeground = async page => {
  await setVisibility(page, 'hidden')
  await setVisibility(page, 'visible')
}

/** For each hands-free mode, makes its stand-in produce `reps` reps. Voice counts from 1. */
export const REP_SIMULATORS = {
  Voice: (page, reps) =>
    page.evaluate(count => {
      for (let rep = 1; rep <= count; rep += 1) window.upfoldDev.simulatedRecognizer.emitTranscript(String(rep))
    }, reps),
  Camera: (page, reps) => page.evaluate(count => window.upfoldDev.simulatedCamera.performSitUps(count), reps),
  Chest: (page, reps) => page.evaluate(count => window.upfoldDev.services.accelerometer.performSitUps(count), reps),
}

export const swipeLeft = async (page, locator) => {
  await expect(locator).toBeEnabled()
  const { x, y, width, height } = await locator.boundingBox()
  await page.mouse.move(x + width - 30, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 8 })
  await page.mouse.up()
}
