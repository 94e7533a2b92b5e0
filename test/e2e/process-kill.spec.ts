import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'

import { getButton, openScenario, pressButton } from '@/scripts/browser/app-driver'
import { launchWithProfile } from '@/scripts/browser/chromium'
import { IS_FULL_RUN } from '@/test/support/sample-cases'

import { expect, FUZZ_SEED, test } from './support/fixtures'
import { DAY_ONE_SETS, expectHeading } from './support/page-helpers'

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 5)
/** The shortest interval at which taps count, plus a margin. */
const TAP_INTERVAL_MS = 420

/** Every screen of the workout in order; one press leads from each to the next. */
const WORKOUT_STATES = DAY_ONE_SETS.flatMap((targetReps, setIndex) => [
  ...Array.from({ length: targetReps + 1 }, (_, repCount) => ({
    label: `Set ${setIndex + 1} of 5, rep ${repCount}`,
    advance: page =>
      repCount < targetReps ? page.getByTestId('rep-counter').click() : pressButton(page, 'Finish set'),
  })),
  { label: `Set ${setIndex + 1}: ${targetReps} reps`, advance: page => pressButton(page, 'Skip') },
]).slice(0, -1)

const readStateIndex = async page => {
  const title = await page.getByRole('heading', { name: /^(Rest|Set \d of 5)$/ }).textContent()
  const label =
    title === 'Rest'
      ? await page.getByText(/^Set \d: /).textContent()
      : `${title}, rep ${await page.getByTestId('rep-count').textContent()}`
  return WORKOUT_STATES.findIndex(state => state.label === label)
}

const launchBrowser = async (baseURL, launchOptions) => {
  const context = await launchWithProfile(test.info().outputPath('profile'), baseURL, launchOptions)
  const { processInfo } = await (await context.browser().newBrowserCDPSession()).send('SystemInfo.getProcessInfo')
  const killBrowser = () => {
    const closed = once(context, 'close')
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
    return closed
  }
  return { page: context.pages()[0], killBrowser }
}

test.skip(!IS_FULL_RUN, 'TEST_CASES is not "all"')

test(`a workout survives ${KILL_COUNT} kills of the browser process`, async ({ baseURL, launchOptions }) => {
  test.setTimeout(180_000 + KILL_COUNT * 30_000)
  const killPointsArbitrary = fc.uniqueArray(
    fc.tuple(fc.integer({ min: 1, max: WORKOUT_STATES.length - 1 }), fc.nat(40)),
    {
      selector: ([stateIndex]) => stateIndex,
      minLength: KILL_COUNT,
      maxLength: KILL_COUNT,
    }
  )
  const killDelays = new Map(fc.sample(killPointsArbitrary, { seed: FUZZ_SEED, numRuns: 1, unbiased: true })[0])

  const setup = await launchBrowser(baseURL, launchOptions)
  await openScenario(setup.page, 'ready')
  // A clean exit flushes the dev clock's offset, which is in localStorage.
  await setup.page.context().close()

  let { page, killBrowser } = await launchBrowser(baseURL, launchOptions)
  await page.goto('/')
  await pressButton(page, 'Start')
  let lostPressCount = 0
  for (let stateIndex = 0; stateIndex < WORKOUT_STATES.length;) {
    expect(await readStateIndex(page)).toBe(stateIndex)
    await sleep(TAP_INTERVAL_MS)
    await WORKOUT_STATES[stateIndex].advance(page)
    stateIndex += 1
    if (!killDelays.has(stateIndex)) continue
    await sleep(killDelays.get(stateIndex))
    killDelays.delete(stateIndex)
    await killBrowser()
    ;({ page, killBrowser } = await launchBrowser(baseURL, launchOptions))
    await page.goto('/')
    await pressButton(page, 'Resume')
    const resumedIndex = await readStateIndex(page)
    expect([stateIndex - 1, stateIndex]).toContain(resumedIndex)
    lostPressCount += stateIndex - resumedIndex
    stateIndex = resumedIndex
  }
  expect(killDelays.size).toBe(0)
  await expectHeading(page, 'Passed')
  for (const [setIndex, reps] of DAY_ONE_SETS.entries()) {
    await expect(getButton(page, new RegExp(`^Set ${setIndex + 1}, ${reps} reps,`))).toBeVisible()
  }
  await page.context().close()
  console.log(`${KILL_COUNT} kills; the press in flight was lost in ${lostPressCount}`)
})
