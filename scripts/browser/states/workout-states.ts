import { advanceClock, enableSimulatedInput } from '../app-driver'
import {
  defineState,
  evaluate,
  openSettings,
  press,
  select,
  switchMode,
  tap,
  waitForText,
  type ScreenState,
  type Step,
} from './state-steps'

const fillStorage = evaluate(() => window.upfoldDev.services.sqlDriver.fault.setValue('full'))

const hideBody = evaluate(() => window.upfoldDev.simulatedCamera.setBodyVisible(false))

/** Skips from prompt to prompt until `text` is visible. */
const skipPromptsUntil =
  (text: string): Step =>
  async page => {
    while (!(await page.getByText(text, { exact: true }).isVisible())) {
      await advanceClock(page, 15_000)
      await page.waitForTimeout(150)
    }
  }

const startCheck = (label: string): Step[] => [enableSimulatedInput, openSettings, select(label), press('Start check')]

export const WORKOUT_STATES: Record<string, ScreenState> = {
  workout: defineState('resume', 'Set 3 of 5', press('Resume')),
  'workout-target': defineState('last-set', 'Keep going if you can'),
  'workout-mode-dialog': defineState('last-set', 'Close', press(/^Counting mode/)),
  'workout-quit-dialog': defineState('last-set', 'Quit this session?', press('Quit')),
  'workout-camera': defineState('resume', 'in view', enableSimulatedInput, press('Resume'), switchMode('Camera')),
  'workout-chest': defineState('resume', 'Slide to unlock', press('Resume'), switchMode('Chest')),
  'workout-voice': defineState(
    'resume',
    'Heard “eight”',
    enableSimulatedInput,
    press('Resume'),
    switchMode('Voice'),
    waitForText('Listening'),
    evaluate(() => window.upfoldDev.simulatedRecognizer.emitTranscript('eight'))
  ),
  'workout-hint': defineState(
    'last-set',
    'Count by tap',
    enableSimulatedInput,
    hideBody,
    switchMode('Camera'),
    skipPromptsUntil('Count by tap')
  ),
  'workout-paused': defineState(
    'last-set',
    'Paused',
    enableSimulatedInput,
    hideBody,
    switchMode('Camera'),
    skipPromptsUntil('Paused')
  ),
  'workout-empty-finish-dialog': defineState(
    'resume',
    'Finish with 0 reps?',
    ...['Resume', 'Finish set', 'Skip', 'Finish set', 'Skip', 'Finish set'].map(press)
  ),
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
  'counting-check': defineState('ready', 'in view', ...startCheck('Camera')),
  'counting-check-failed': defineState('ready', 'Try Voice', ...startCheck('Chest'), skipPromptsUntil('Try Voice')),
  rest: defineState('resume', 'Allow alerts', press('Resume'), tap(3), press('Finish set')),
  'rest-correction': defineState('resume', 'Correct set 3', press('Resume'), press('Finish set'), press(/Change$/)),
}
