import { pressButton } from '@/scripts/browser/app-driver'

import { expectRepCount } from './page-helpers'

/** Headless Chromium has no voice. This one ends each utterance on the controlled clock. */
const installSpeechEngine = () => {
  window.speechTags = new Set()
  speechSynthesis.speak = utterance => {
    window.speechTags.add(utterance.lang)
    setTimeout(() => utterance.dispatchEvent(new Event('end')), 50)
  }
}

export const installControlledClock = async page => {
  await page.clock.install()
  await page.addInitScript(installSpeechEngine)
}

/** Presses `startLabel`, the last touch of the test. From then on the clock moves only when the test moves it. */
export const startSession = async (page, startLabel) => {
  await pressButton(page, startLabel)
  await expectRepCount(page, 0)
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
  await page.clock.runFor(500)
}

/** Jumps over each of `durationsMs`. Every timer that is due fires once after each jump. */
export const waitStill = async (page, ...durationsMs) => {
  for (const durationMs of durationsMs) await page.clock.fastForward(durationMs)
}

export const waitThroughRest = page => waitStill(page, 50_000, 10_000, 100)
