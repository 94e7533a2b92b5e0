import {
  enableSimulatedInput,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  selectOption,
} from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading, expectRepCount, expectText, getCues } from './support/page-helpers'

const REP_PERFORMERS = {
  Voice: repCount => {
    for (let rep = 1; rep <= repCount; rep += 1) window.upfoldDev.simulatedRecognizer.emitTranscript(String(rep))
  },
  Camera: repCount => window.upfoldDev.simulatedCamera.performSitUps(repCount),
  Chest: repCount => window.upfoldDev.services.accelerometer.performSitUps(repCount),
}

/** Headless Chromium has no voice. This one ends each utterance on the controlled clock. */
const installSpeechEngine = () => {
  speechSynthesis.speak = utterance => setTimeout(() => utterance.dispatchEvent(new Event('end')), 50)
}

/** Presses `startLabel`, the last touch of the test. From then on the clock moves only when the test moves it. */
const startSession = async (page, startLabel) => {
  await pressButton(page, startLabel)
  await expectRepCount(page, 0)
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
  await page.clock.runFor(500)
}

const startWorkout = async (page, mode) => {
  await openScenario(page, 'ready')
  await enableSimulatedInput(page)
  await openTab(page, 'Settings')
  await selectOption(page, mode)
  await openTab(page, 'Today')
  await startSession(page, 'Start')
}

const performReps = (page, mode, repCount) => page.evaluate(REP_PERFORMERS[mode], repCount)

/** Jumps over each of `durationsMs`. Every timer that is due fires once after each jump. */
const waitStill = async (page, ...durationsMs) => {
  for (const durationMs of durationsMs) await page.clock.fastForward(durationMs)
}

const waitThroughRest = page => waitStill(page, 50_000, 10_000, 100)

const performFullSets = async (page, mode, setReps) => {
  for (const repCount of setReps) {
    await performReps(page, mode, repCount)
    await waitStill(page, 1000)
    await waitThroughRest(page)
  }
}

/** Everything that was said, apart from bare numbers. */
const listInstructions = async page => (await getCues(page, 'speech')).filter(text => !/^\d+$/.test(text))

test.beforeEach(async ({ page }) => {
  await page.clock.install()
  await page.addInitScript(installSpeechEngine)
})

for (const mode of Object.keys(REP_PERFORMERS)) {
  test(`${mode}: a first test reaches its summary with no touch`, async ({ page }) => {
    await openScenario(page, 'fresh')
    await enableSimulatedInput(page)
    await passIntroCards(page)
    await selectOption(page, mode)
    await startSession(page, 'Start test')
    await performReps(page, mode, 8)
    await waitStill(page, 15_000, 15_000)
    await page.clock.resume()
    await expectHeading(page, 'You start in column 1')
    expect((await listInstructions(page)).slice(-2)).toEqual([
      expect.stringMatching(/^You’re at 8\./),
      'Test finished. 8 reps.',
    ])
  })

  test(`${mode}: a failed workout reaches its summary with no touch`, async ({ page }) => {
    await startWorkout(page, mode)
    await performReps(page, mode, 7)
    await waitStill(page, 15_000, 15_000)
    await waitThroughRest(page)
    await performFullSets(page, mode, [14, 10, 10])
    await performReps(page, mode, 5)
    await waitStill(page, 15_000, 15_000)
    await page.clock.resume()
    await expectHeading(page, 'Not passed')
    await expectGroup(page, 'Total reps, 46')
    expect((await listInstructions(page)).join('\n')).toMatch(
      /You’re at 7\..*\n7 reps\. Rest\.[^]*You’re at 5\..*\nWorkout finished\. 46 reps\. Not passed this time\./
    )
  })

  test(`${mode}: a record workout reaches its summary with no touch`, async ({ page }) => {
    await startWorkout(page, mode)
    await performFullSets(page, mode, [12, 14, 10, 10])
    await expectText(page, 'Beat 25')
    await performReps(page, mode, 30)
    await expectText(page, 'New record')
    await waitStill(page, 6000, 4000)
    await page.clock.resume()
    await expectGroup(page, 'Total reps, 76')
    expect((await listInstructions(page)).slice(-5).map(text => text.replace(/^\d+\. /, ''))).toEqual([
      'Just three to a record.',
      'New record!',
      'That’s a milestone!',
      'Keep going, or the set ends.',
      'Workout finished. 76 reps. Day passed. Your new record is 30. You’ve earned 2 badges: First workout, 100 total reps. You’re now level 2.',
    ])
  })
}
