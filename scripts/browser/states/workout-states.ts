import { advanceClock, enableSimulatedInput } from '../app-driver'
import {
  chooseOption,
  clickButton,
  defineState,
  evaluateInPage,
  openSettings,
  switchMode,
  tapCounter,
  waitForText,
  type ScreenState,
  type Step,
} from './state-steps'

const fillStorage = evaluateInPage(() => window.upfoldDev.services.sqlDriver.fault.setValue('full'))

const hideBody = evaluateInPage(() => window.upfoldDev.simulatedCamera.setBodyVisible(false))

/** Skips from prompt to prompt until `text` is visible. */
const skipPromptsUntil =
  (text: string): Step =>
  async page => {
    while (!(await page.getByText(text, { exact: true }).isVisible())) {
      await advanceClock(page, 15_000)
      await page.waitForTimeout(150)
    }
  }

const startCheck = (label: string): Step[] => [
  enableSimulatedInput,
  openSettings,
  chooseOption(label),
  clickButton('Start check'),
]

export const WORKOUT_STATES: Record<string, ScreenState> = {
  workout: defineState('resume', 'Set 3 of 5', clickButton('Resume')),
  'workout-target': defineState('last-set', 'Keep going if you can'),
  'workout-mode-dialog': defineState('last-set', 'Close', clickButton(/^Counting mode/)),
  'workout-quit-dialog': defineState('last-set', 'Quit this session?', clickButton('Quit')),
  'workout-camera': defineState('resume', 'in view', enableSimulatedInput, clickButton('Resume'), switchMode('Camera')),
  'workout-chest': defineState('resume', 'Slide to unlock', clickButton('Resume'), switchMode('Chest')),
  'workout-voice': defineState(
    'resume',
    'Heard “eight”',
    enableSimulatedInput,
    clickButton('Resume'),
    switchMode('Voice'),
    waitForText('Listening'),
    evaluateInPage(() => window.upfoldDev.simulatedRecognizer.emitTranscript('eight'))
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
    ...['Resume', 'Finish set', 'Skip', 'Finish set', 'Skip', 'Finish set'].map(clickButton)
  ),
  'workout-denied': defineState(
    'last-set',
    'Microphone access is off',
    enableSimulatedInput,
    evaluateInPage(() => window.upfoldDev.simulatedRecognizer.setFailure('microphoneDenied')),
    switchMode('Voice')
  ),
  'workout-unsaved': defineState('last-set', 'Not saved yet', fillStorage, tapCounter(1)),
  'workout-leave-dialog': defineState(
    'last-set',
    'Leave without saving?',
    fillStorage,
    clickButton('Finish set'),
    clickButton('Quit')
  ),
  'counting-check': defineState('ready', 'in view', ...startCheck('Camera')),
  'counting-check-failed': defineState('ready', 'Try Voice', ...startCheck('Chest'), skipPromptsUntil('Try Voice')),
  rest: defineState('resume', 'Allow alerts', clickButton('Resume'), tapCounter(3), clickButton('Finish set')),
  'rest-correction': defineState(
    'resume',
    'Correct set 3',
    clickButton('Resume'),
    clickButton('Finish set'),
    clickButton(/Change$/)
  ),
}
