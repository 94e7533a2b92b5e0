import { expect } from '@playwright/test'

import { getButton, pressButton } from '@/scripts/browser/app-driver'

import { expectRepCount } from './page-helpers'

/** Headless Chromium has no speech engine. This one ends each utterance on the controlled clock. */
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

/** `pauseAt` rejects a time that has passed, so the clock jumps `marginMs` ahead. */
export const pauseClock = async (page, marginMs = 5000) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + marginMs)

/** Presses `startLabel`. From then on the clock moves only when the test moves it. */
export const startSession = async (page, startLabel) => {
  await pressButton(page, startLabel)
  await expectRepCount(page, 0)
  await pauseClock(page)
  await page.clock.runFor(500)
}

/** Starts a rest on a paused clock, so that its timer does not depend on the machine's speed. */
export const startPausedRest = async page => {
  await expect(getButton(page, 'Finish set')).toBeEnabled()
  await pauseClock(page)
  await pressButton(page, 'Finish set')
}

/** Jumps over each of `durationsMs`. Every timer that is due fires once after each jump. */
export const fastForwardClock = async (page, ...durationsMs) => {
  for (const durationMs of durationsMs) await page.clock.fastForward(durationMs)
}

export const fastForwardRest = page => fastForwardClock(page, 50_000, 10_000, 100)
