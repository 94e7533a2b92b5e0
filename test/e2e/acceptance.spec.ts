import {
  getButton,
  openScenario,
  openTab,
  passIntroCards,
  pressButton,
  pressDialogButton,
  selectOption,
  switchCountMode,
  tapReps,
  tapSets,
  toggleSwitch,
} from '@/scripts/browser/app-driver'
import { setColorScheme } from '@/scripts/browser/device-driver'

import { pauseClock } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import {
  DAY_ONE_SETS,
  expectGroup,
  expectHeading,
  expectImage,
  expectRepCount,
  expectText,
  getCues,
  pollPage,
  swipeLeft,
  waitForPaywallTotals,
} from './support/page-helpers'

test('acceptance 1: a new install that taps 25 reps starts in column 2', async ({ page }) => {
  await page.goto('/')
  await passIntroCards(page)
  await pressButton(page, 'Start test')
  await tapReps(page, 25)
  await pressButton(page, 'Finish test')
  await expectHeading(page, 'You start in column 2')
  await pressButton(page, 'Done')
  await expectHeading(page, 'Today')
  await expectHeading(page, 'Week 1 · Day 1')
  await expectGroup(page, 'Sets: 12, 14, 10, 10, max 14+')
  await expectText(page, '60+ reps')
})

test('acceptance 2: two taps within 0.3 s count once', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'ready')
  await pressButton(page, 'Start')
  await expectRepCount(page, 0)
  await pauseClock(page, 10_000)
  const counter = page.getByTestId('rep-counter')
  await counter.click()
  await page.clock.runFor(300)
  await counter.click()
  await expectRepCount(page, 1)
  await page.clock.runFor(300)
  await counter.click()
  await expectRepCount(page, 2)
})

test('acceptance 3: after a 60 s rest a sound plays and set 2 starts', async ({ page }) => {
  await page.clock.install()
  await openScenario(page, 'ready')
  await pressButton(page, 'Start')
  await tapReps(page, 12)
  await pauseClock(page, 10_000)
  await pressButton(page, 'Finish set')
  await expect(page.getByRole('timer')).toHaveText('1:00')
  await page.clock.runFor(59_500)
  await expect(page.getByRole('timer')).toHaveText('0:01')
  expect(await getCues(page, 'sound')).toEqual(['targetReached'])
  await page.clock.runFor(700)
  await expectHeading(page, 'Set 2 of 5')
  expect(await getCues(page, 'sound')).toEqual(['targetReached', 'restEnded'])
  expect(await getCues(page, 'haptic')).toContain('restEnded')
  expect((await getCues(page, 'speech')).slice(-6)).toEqual([
    '12 reps. Rest.',
    '10 seconds. Set 2 of 5: 14 reps.',
    '3',
    '2',
    '1',
    'Go!',
  ])
  await page.clock.resume()
  await expect(page.getByTestId('rep-counter')).toBeFocused()
})

test('acceptance 4: a final set below its minimum is not passed', async ({ page }) => {
  await openScenario(page, 'ready')
  await pressButton(page, 'Start')
  await tapSets(page, [12, 14, 10, 10, 9])
  await expectHeading(page, 'Not passed')
  await expectText(page, 'Set 5: 9 of 14')
  await pressButton(page, 'Done')
  await expectHeading(page, 'Week 1 · Day 1')
  await expectText(page, '2 free workouts left')
  await expect(getButton(page, 'Start')).toBeEnabled()
})

test('acceptance 5: the fourth workout opens the paywall with three prices', async ({ page }) => {
  await openScenario(page, 'trial-used')
  await pressButton(page, 'Start')
  await expect(page.getByRole('radio')).toHaveText([/Monthly\$2\.99/, /Yearly\$14\.99/, /Lifetime\$29\.99/])
})

test('acceptance 6: buying Lifetime closes the paywall and starts the workout', async ({ page }) => {
  await openScenario(page, 'trial-used')
  await pressButton(page, 'Start')
  await waitForPaywallTotals(page)
  await selectOption(page, /^Lifetime/)
  await pressButton(page, 'Buy Lifetime')
  await expectHeading(page, 'Set 1 of 5')
  await pressButton(page, 'Quit')
  await pressDialogButton(page, 'Quit')
  await openTab(page, 'Settings')
  await expectText(page, 'Pro is active: Lifetime')
})

test('acceptance 7: deleting one of three sessions drops the streak and updates the chart', async ({ page }) => {
  await openScenario(page, 'trial-used')
  await expectGroup(page, 'Streak, 1 week')
  await openTab(page, 'Progress')
  await expectImage(page, 'Tuesday, 60 reps')
  await openTab(page, 'History')
  await swipeLeft(page, getButton(page, /^Week 1 · Day 1, 60 reps/))
  await expect(page.getByRole('dialog')).toContainText(/Tuesday, .* · 60 reps/)
  await pressDialogButton(page, 'Delete')
  await openTab(page, 'Progress')
  await expectImage(page, 'Tuesday, 0 reps')
  await openTab(page, 'Today')
  await expectGroup(page, 'Streak, 0 weeks')
})

test('acceptance 8: a denied microphone shows a banner and stays in tap mode', async ({ page, context }) => {
  // Granting an empty list denies every other permission, so the real recognizer adapter meets a real refusal.
  await context.grantPermissions([])
  await openScenario(page, 'ready')
  await pressButton(page, 'Start')
  await tapReps(page, 2)
  await switchCountMode(page, 'Voice')
  await expect(page.getByRole('alert')).toContainText('Microphone access is off')
  await expect(getButton(page, 'Counting mode, Tap')).toBeVisible()
  await tapReps(page, 1)
  await expectRepCount(page, 3)
})

test('acceptance 9: a workout is saved and synced while offline', async ({ page, context }) => {
  await openScenario(page, 'ready')
  await openTab(page, 'Settings')
  await toggleSwitch(page, 'Health sync')
  await openTab(page, 'Today')
  // On a phone the sounds are part of the app; here they come from the page's origin.
  await context.route('**/*.wav', async route => route.fulfill({ response: await route.fetch() }))
  await context.setOffline(true)
  await pressButton(page, 'Start')
  await tapSets(page, DAY_ONE_SETS)
  await expectText(page, /^Saved to Health/)
  await pressButton(page, 'Done')
  await openTab(page, 'History')
  await expect(getButton(page, /^Week 1 · Day 1, 60 reps.*Passed/)).toBeVisible()
})

test('acceptance 10: 60 reps on top of 1,950 give level 7', async ({ page }) => {
  await openScenario(page, 'total-1950')
  await openTab(page, 'Progress')
  await selectOption(page, 'All time')
  await expectGroup(page, 'Total reps, 1,950')
  await expectImage(page, '1,000 total reps, earned')
  await openTab(page, 'Today')
  await pressButton(page, 'Start')
  await tapSets(page, DAY_ONE_SETS)
  await expect(page.getByRole('group', { name: 'New badge' })).toHaveText([/First workout/])
  await pressButton(page, 'Done')
  await expectGroup(page, 'Level, 7')
  await openTab(page, 'Progress')
  await expectGroup(page, 'Total reps, 2,010')
})

test('acceptance 11: every screen follows the system into the dark palette', async ({ page }) => {
  const expectBackground = color => expect(page.getByRole('main')).toHaveCSS('background-color', color)
  await openScenario(page, 'ready')
  await expectBackground('rgb(244, 243, 239)')
  await setColorScheme(page, 'dark')
  for (const tabName of ['Plan', 'Progress', 'History', 'Settings', 'Today']) {
    await openTab(page, tabName)
    await expect(page.getByRole('heading', { level: 1, name: tabName })).toHaveCSS('color', 'rgb(255, 255, 255)')
    await expectBackground('rgb(18, 18, 18)')
  }
  await pressButton(page, 'Start')
  await expectRepCount(page, 0)
  await expectBackground('rgb(18, 18, 18)')
})

test('acceptance 12: the widget shows done after today’s session', async ({ page }) => {
  const readWidget = () => window.upfoldDev.services.widgetPublisher.getEntries()[0]
  await openScenario(page, 'ready')
  await pollPage(page, readWidget).toMatchObject({ status: 'ready', weekReps: 25 })
  await pressButton(page, 'Start')
  await tapSets(page, DAY_ONE_SETS)
  await pollPage(page, readWidget).toMatchObject({ status: 'done', weekReps: 85 })
})
