import { openScenario, openTab, passIntroCards, selectOption } from '@/scripts/browser/app-driver'
import { enableSimulatedInput } from '@/scripts/browser/device-driver'
import { sampleCases } from '@/test/support/sample-cases'

import { fastForwardClock, fastForwardRest, installControlledClock, startSession } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import { expectGroup, expectHeading, expectText, getCues, REP_SIMULATORS } from './support/page-helpers'

const startWorkout = async (page, mode) => {
  await openScenario(page, 'ready')
  await enableSimulatedInput(page)
  await openTab(page, 'Settings')
  await selectOption(page, mode)
  await openTab(page, 'Today')
  await startSession(page, 'Start')
}

const simulateFullSets = async (page, mode, setReps) => {
  for (const reps of setReps) {
    await REP_SIMULATORS[mode](page, reps)
    await fastForwardClock(page, 1000)
    await fastForwardRest(page)
  }
}

/** Everything that was said, apart from bare numbers. */
const listInstructions = async page => (await getCues(page, 'speech')).filter(text => !/^\d+$/.test(text))

test.beforeEach(({ page }) => installControlledClock(page))

for (const [mode, simulateReps] of sampleCases(Object.entries(REP_SIMULATORS), 2)) {
  test(`${mode}: a first test reaches its summary with no touch`, async ({ page }) => {
    await openScenario(page, 'fresh')
    await enableSimulatedInput(page)
    await passIntroCards(page)
    await selectOption(page, mode)
    await startSession(page, 'Start test')
    await simulateReps(page, 8)
    await fastForwardClock(page, 15_000, 15_000)
    await page.clock.resume()
    await expectHeading(page, 'You start in column 1')
    expect((await listInstructions(page)).slice(-2)).toEqual([
      expect.stringMatching(/^You’re at 8\./),
      'Test finished. 8 reps.',
    ])
  })

  test(`${mode}: a failed workout reaches its summary with no touch`, async ({ page }) => {
    await startWorkout(page, mode)
    await simulateReps(page, 7)
    await fastForwardClock(page, 15_000, 15_000)
    await fastForwardRest(page)
    await simulateFullSets(page, mode, [14, 10, 10])
    await simulateReps(page, 5)
    await fastForwardClock(page, 15_000, 15_000)
    await page.clock.resume()
    await expectHeading(page, 'Not passed')
    await expectGroup(page, 'Total reps, 46')
    expect((await listInstructions(page)).join('\n')).toMatch(
      /You’re at 7\..*\n7 reps\. Rest\.[^]*You’re at 5\..*\nWorkout finished\. 46 reps\. Not passed this time\./
    )
  })

  test(`${mode}: a record workout reaches its summary with no touch`, async ({ page }) => {
    await startWorkout(page, mode)
    await simulateFullSets(page, mode, [12, 14, 10, 10])
    await expectText(page, 'Beat 25')
    await simulateReps(page, 30)
    await expectText(page, 'New record')
    await fastForwardClock(page, 6000, 4000)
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
