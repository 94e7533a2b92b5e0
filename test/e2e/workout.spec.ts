import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import {
  enterReps,
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  tapReps,
  tapSets,
} from '@/scripts/browser/app-driver'
import { advanceClock } from '@/scripts/browser/device-driver'

import { startPausedRest } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import {
  expectGroup,
  expectHeading,
  expectRepCount,
  expectText,
  getCues,
  pollPage,
  setVisibility,
} from './support/page-helpers'

const readPendingAlerts = () => window.upfoldDev.services.notifier.getPending()

const openThirdRest = async page => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await pressButton(page, 'Finish set')
  await expectHeading(page, 'Rest')
}

test('a reload at set 3, rep 7 resumes there, and Today says done after the workout', async ({ page }) => {
  await openScenario(page, 'ready')
  await pressButton(page, 'Start')
  await tapSets(page, [12, 14])
  await pressButton(page, 'Skip')
  await tapReps(page, 7)
  await pollPage(page, () => window.upfoldDev.services.liveActivity.getActivity()).toMatchObject({
    setNumber: 3,
    totalReps: 33,
  })
  await page.reload()
  await expectHeading(page, 'Set 3 of 5')
  await expectRepCount(page, 7)
  await tapSets(page, [3, 10, 14])
  await expectHeading(page, 'Passed')
  await expectGroup(page, 'Total reps, 60')
  await pressButton(page, 'Done')
  await expectText(page, 'Done — next session tomorrow')
  await expectGroup(page, 'Sets: 13, 15, 11, 10, max 16+')
  await pollPage(page, () => window.upfoldDev.services.liveActivity.getActivity()).toBeNull()
})

test('each rep is spoken, and the target has its own cue', async ({ page }) => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  for (const repCount of ['8', '9', '10']) {
    await tapReps(page, 1)
    await expect.poll(() => getCues(page, 'speech')).toContain(repCount)
  }
  expect(await getCues(page, 'haptic')).toEqual(['rep', 'rep', 'targetReached'])
  expect(await getCues(page, 'sound')).toEqual(['targetReached'])
})

test('a counted test of 0 is a valid result', async ({ page }) => {
  await page.goto('/')
  await passIntroCards(page)
  await pressButton(page, 'Start test')
  await expect(getButton(page, 'Finish test')).toBeEnabled()
  await expect(getButton(page, 'Undo')).toBeDisabled()
  await pressButton(page, 'Finish test')
  await expectHeading(page, 'You start in column 1')
})

test('Today moves from done to rest day to ready while the app stays open', async ({ page }) => {
  await openScenario(page, 'done')
  await advanceClock(page, 7 * millisecondsInHour)
  await expectText(page, 'Rest day')
  await expectText(page, /opens today at 5:5\d/)
  await expect(getButton(page, 'Start')).toHaveCount(0)
  await advanceClock(page, 17 * millisecondsInHour)
  await expect(getButton(page, 'Start')).toBeEnabled()
})

test('a session left for over two hours is abandoned with its reps', async ({ page }) => {
  await openScenario(page, 'resume')
  await advanceClock(page, 121 * millisecondsInMinute)
  await expectText(page, '3 free workouts left')
  await openTab(page, 'History')
  await expect(getButton(page, /33 reps.*Abandoned/)).toBeVisible()
})

test('a double press on Finish set records one set, and Back to set restores the count', async ({ page }) => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await getButton(page, 'Finish set').dblclick()
  await pressButton(page, 'Set 3: 7 reps. Change')
  await getButton(page, 'Back to set').dblclick()
  await expectHeading(page, 'Set 3 of 5')
  await expectRepCount(page, 7)
  await pressButton(page, 'Finish set')
  await getButton(page, 'Skip').dblclick()
  await expectHeading(page, 'Set 4 of 5')
  await expectRepCount(page, 0)
})

test('going back asks first, and Cancel keeps the count', async ({ page }) => {
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await expectRepCount(page, 7)
  await page.goBack()
  await pressDialogButton(page, 'Cancel')
  await expectRepCount(page, 7)
  await pressButton(page, 'Quit')
  await pressDialogButton(page, 'Quit')
  await expectText(page, '33 reps saved to your history')
  await expect(getButton(page, 'Start')).toBeEnabled()
})

test('a rest keeps its deadline in the background and plays no late chime', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'resume')
  await pressButton(page, 'Resume')
  await startPausedRest(page)
  await expect(page.getByRole('timer')).toHaveText('1:00')
  await setVisibility(page, 'hidden')
  await advanceClock(page, 30_000)
  await setVisibility(page, 'visible')
  await page.clock.runFor(500)
  await expect(page.getByRole('timer')).toHaveText('0:30')
  await setVisibility(page, 'hidden')
  await advanceClock(page, millisecondsInMinute)
  await setVisibility(page, 'visible')
  await page.clock.runFor(500)
  await expectHeading(page, 'Set 4 of 5')
  expect(await getCues(page, 'sound')).not.toContain('restEnded')
})

test('+15 s moves the rest alert, a reload keeps it, and Skip cancels it', async ({ page }) => {
  await openThirdRest(page)
  await pollPage(page, readPendingAlerts).toHaveLength(1)
  const [{ at }] = await page.evaluate(readPendingAlerts)
  await pressButton(page, '+15 s')
  await pollPage(page, readPendingAlerts).toMatchObject([{ at: at + 15_000 }])
  await page.reload()
  await expectHeading(page, 'Rest')
  await pollPage(page, readPendingAlerts).toMatchObject([{ at: at + 15_000 }])
  await pressButton(page, 'Skip')
  await pollPage(page, readPendingAlerts).toEqual([])
})

test('notification permission is asked for on Rest, not at launch', async ({ page }) => {
  const readStatus = () => window.upfoldDev.services.notifier.getPermissionStatus()
  await openThirdRest(page)
  expect(await page.evaluate(readStatus)).toBe('undetermined')
  await pressButton(page, 'Allow alerts')
  await pollPage(page, readStatus).toBe('granted')
  await expect(getButton(page, 'Allow alerts')).toHaveCount(0)
})

test('a correction that outlasts the rest is still saved', async ({ page }) => {
  await openThirdRest(page)
  await pressButton(page, 'Set 3: 7 reps. Change')
  await advanceClock(page, millisecondsInMinute)
  await expectRepCount(page, 0)
  await enterReps(page, 10)
  await tapSets(page, [10, 14])
  await expectHeading(page, 'Passed')
})

test('a correction on the summary changes the result, the position and the health sample', async ({ page }) => {
  await openScenario(page, 'last-set')
  await pressButton(page, 'Finish set')
  await pressButton(page, 'No reminder')
  await pressButton(page, 'Turn on sync')
  await expectText(page, /^Saved to Health/)
  await pressButton(page, /^Set 2, 14 reps, target 14/)
  await enterReps(page, '1.5')
  await expectText(page, 'Enter a whole number from 0 to 300.')
  await enterReps(page, 12)
  await expectText(page, 'Set 2: 12 of 14')
  await pollPage(page, () => window.upfoldDev.services.healthStore.getSamples()).toMatchObject([{ totalReps: 58 }])
  await pressButton(page, 'Done')
  await expectHeading(page, 'Week 1 · Day 1')
  await expect(getButton(page, 'Start')).toBeEnabled()
})

test('with a screen reader the app does not speak, and a rest is announced at 10 s and at 0', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'resume')
  await page.evaluate(() => window.upfoldDev.cueRecorder.isScreenReaderEnabled.setValue(true))
  await pressButton(page, 'Resume')
  await expect(page.getByTestId('rep-count')).toHaveAttribute('aria-live', 'polite')
  await tapSets(page, [3])
  await page.clock.runFor(millisecondsInMinute)
  await expectHeading(page, 'Set 4 of 5')
  expect(await getCues(page, 'speech')).toEqual([])
  expect(await getCues(page, 'screenReader')).toEqual([
    'Set 3 of 5: 10 reps. You’re at 7.',
    '10 reps. Rest.',
    '10 seconds. Set 4 of 5: 10 reps.',
    'Go!',
  ])
})

test('a rep counts once on touch-down: for a held press, a slide, several fingers and the keyboard', async ({
  page,
}) => {
  await openScenario(page, 'last-set')
  await expect(page.getByTestId('rep-counter')).toBeEnabled()
  await page.mouse.move(195, 400)
  await page.mouse.down()
  await expectRepCount(page, 15)
  await advanceClock(page, 2000)
  await page.mouse.up()
  await expectRepCount(page, 15)
  await advanceClock(page, 2000)
  await page.keyboard.press('Enter')
  await expectRepCount(page, 16)

  const cdpSession = await page.context().newCDPSession(page)
  const dispatchTouch = (type, xs, y = 400) =>
    cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y, id })) })
  await advanceClock(page, 2000)
  await dispatchTouch('touchStart', [100, 160, 220, 280])
  await expectRepCount(page, 17)
  await advanceClock(page, 2000)
  await dispatchTouch('touchEnd', [])
  await dispatchTouch('touchStart', [195])
  await dispatchTouch('touchMove', [195], 800)
  await advanceClock(page, 2000)
  await dispatchTouch('touchEnd', [])
  await pressButton(page, 'Finish set')
  await expectGroup(page, 'Total reps, 64')
})
