import type { Page } from '@playwright/test'

import {
  advanceClock,
  downloadExport,
  enableSimulatedInput,
  enterReps,
  openScenario,
  openTab,
  passIntroCards,
  pickBackupFile,
  pressButton,
  pressDialogButton,
  selectOption,
  switchCountMode,
  tapReps,
} from './app-driver'

type Step = (page: Page) => Promise<unknown>

/** `readyText` is visible once the state is fully shown. */
type ScreenState = { scenario: string; steps: Step[]; readyText: string }

const defineState = (scenario: string, readyText: string, ...steps: Step[]): ScreenState => ({
  scenario,
  readyText,
  steps,
})

const bindStep =
  <Argument>(action: (page: Page, argument: Argument) => Promise<unknown>) =>
  (argument: Argument): Step =>
  page =>
    action(page, argument)

const press = bindStep<string | RegExp>(pressButton)
const select = bindStep<string>(selectOption)
const showTab = bindStep(openTab)
const tap = bindStep(tapReps)
const passCards = bindStep<number>(passIntroCards)
const switchMode = bindStep(switchCountMode)
const enter = bindStep(enterReps)
const evaluate = bindStep<() => void>((page, pageFunction) => page.evaluate(pageFunction))
const waitForText = bindStep<string>((page, text) => page.getByText(text).filter({ visible: true }).first().waitFor())

const disconnectStore = evaluate(() => window.upfoldDev.services.billing.setMode('unreachable'))
const fillStorage = evaluate(() => window.upfoldDev.services.sqlDriver.fault.setValue('full'))
const reloadWithFailingStorage: Step = async page => {
  await page.addInitScript(
    `Object.defineProperty(window, 'upfoldDev', { set: dev => dev.services.sqlDriver.fault.setValue('failing') })`
  )
  await page.reload()
}
const typeFirstTest = [passCards(3), press('Type my result')]
const openSettings = showTab('Settings')
const openNewestSession = [showTab('History'), press(/^Week 3 · Day 1/)]

/** Every screen and dialog, for the screenshots and the accessibility tests. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'startup-failure': defineState('ready', 'can’t be opened', reloadWithFailingStorage),
  'onboarding-goal': defineState('fresh', 'The goal'),
  'onboarding-counting': defineState('fresh', 'does the counting', passCards(1)),
  'onboarding-trial': defineState('fresh', 'Three workouts free', passCards(2)),
  'test-briefing': defineState('fresh', 'Your first test', passCards(3)),
  'form-guide': defineState('fresh', 'The movement', passCards(3), press('Form and safety')),
  'test-counter': defineState('fresh', 'Your max', passCards(3), press('Start test'), tap(3)),
  'test-entry-error': defineState('fresh', 'Enter a whole number', ...typeFirstTest, enter(301)),
  'test-result': defineState('fresh', 'You start in column 2', ...typeFirstTest, enter(25)),
  'test-result-goal': defineState('fresh', 'New badge', ...typeFirstTest, enter(200)),
  'today-ready': defineState('week-3', 'Week 3 · Day 2'),
  'today-camera': defineState('ready', 'two metres', select('Camera')),
  'today-resume': defineState('resume', 'set 3, rep 7'),
  'today-done': defineState('done', 'next session tomorrow'),
  'today-rest-day': defineState('rest-day', 'Rest day'),
  'today-retest': defineState('two-failures', 'Time for a retest?'),
  'today-lighter-sets': defineState('three-failures', 'Make this day fit you'),
  'today-week-ended': defineState('week-ended', 'Week 1 done'),
  'today-ahead': defineState('test-120', 'ahead of the plan'),
  'today-last-day': defineState('last-day', 'More to build'),
  'today-absence': defineState('long-absence', 'Welcome back'),
  'today-streak-deadline': defineState('week-3', 'Just enough time', page => advanceClock(page, 40 * 3_600_000)),
  'today-complete': defineState('plan-complete', 'Plan complete'),
  workout: defineState('resume', 'Set 3 of 5', press('Resume')),
  'workout-target': defineState('last-set', 'Keep going if you can'),
  'workout-mode-dialog': defineState('last-set', 'Close', press(/^Counting mode/)),
  'workout-quit-dialog': defineState('last-set', 'Quit this session?', press('Quit')),
  'workout-camera': defineState('resume', 'in view', enableSimulatedInput, press('Resume'), switchMode('Camera')),
  'workout-chest': defineState('resume', 'hold to unlock', press('Resume'), switchMode('Chest')),
  'workout-denied': defineState(
    'last-set',
    'Microphone access is off',
    enableSimulatedInput,
    evaluate(() => window.upfoldDev.simulatedRecognizer.setFailure('microphoneDenied')),
    switchMode('Voice')
  ),
  'workout-unsaved': defineState('last-set', 'Not saved yet', fillStorage, tap(1)),
  'workout-leave-dialog': defineState(
    'last-set',
    'Leave without saving?',
    fillStorage,
    press('Finish set'),
    press('Quit')
  ),
  rest: defineState('resume', 'Allow alerts', press('Resume'), tap(3), press('Finish set')),
  'rest-correction': defineState(
    'resume',
    'Correct set 3',
    press('Resume'),
    press('Finish set'),
    press('Correct count')
  ),
  summary: defineState('last-set', 'Turn on sync', tap(3), press('Finish set')),
  'summary-failed': defineState('last-set', 'Not passed', press('Undo'), press('Finish set')),
  plan: defineState('week-3', 'Sessions left', showTab('Plan')),
  progress: defineState('week-3', 'Last week', showTab('Progress'), press('Previous week')),
  'progress-month': defineState('week-4', 'Badges', showTab('Progress'), select('Month')),
  'progress-year': defineState('week-4', 'Badges', showTab('Progress'), select('Year')),
  'progress-all-time': defineState('week-4', 'Badges', showTab('Progress'), select('All time')),
  'progress-error': defineState(
    'ready',
    'couldn’t be loaded',
    evaluate(() => window.upfoldDev.services.sqlDriver.fault.setValue('failing')),
    showTab('Progress')
  ),
  history: defineState('week-3', 'End-of-week test', showTab('History')),
  'history-empty': defineState(
    'ready',
    'No sessions yet',
    showTab('History'),
    press(/^First test/),
    press('Delete session'),
    page => pressDialogButton(page, 'Delete')
  ),
  'session-detail': defineState('week-3', 'Total reps', ...openNewestSession),
  'session-delete-dialog': defineState('week-3', 'Badges stay', ...openNewestSession, press('Delete session')),
  paywall: defineState('trial-used', 'Buy Yearly', press('Start')),
  'paywall-pending': defineState(
    'trial-used',
    'Waiting for approval',
    evaluate(() => window.upfoldDev.services.billing.setMode('pending')),
    press('Start'),
    press('Buy Yearly')
  ),
  'paywall-unavailable': defineState('trial-used', 'Prices unavailable', disconnectStore, press('Start')),
  'paywall-unconfirmed': defineState(
    'week-3',
    'Check now',
    openSettings,
    waitForText('Pro is active'),
    disconnectStore,
    page => advanceClock(page, 8 * 86_400_000),
    press('Confirm purchase')
  ),
  settings: defineState('ready', 'Rest length', openSettings),
  'settings-reminders': defineState('week-3', 'Remind me at', openSettings, page =>
    page.getByRole('switch', { name: 'Reminders' }).click()
  ),
  'settings-reset-dialog': defineState('ready', 'Reset your plan?', openSettings, press('Reset plan')),
  'settings-delete-dialog': defineState('ready', 'not cancelled', openSettings, press('Delete all data')),
  'restore-dialog': defineState('week-4', 'It replaces', openSettings, async page =>
    pickBackupFile(page, await downloadExport(page, 'Export backup'))
  ),
  'restore-error': defineState('fresh', 'isn’t an Upfold backup', page =>
    pickBackupFile(page, Buffer.from('date,reps'))
  ),
  privacy: defineState('ready', 'Crash reports', openSettings, press('Privacy')),
  terms: defineState('ready', 'Refunds', openSettings, press('Terms of use')),
}

export const showScreenState = async (page: Page, { scenario, steps, readyText }: ScreenState): Promise<void> => {
  await openScenario(page, scenario)
  for (const runStep of [...steps, waitForText(readyText)]) await runStep(page)
}
