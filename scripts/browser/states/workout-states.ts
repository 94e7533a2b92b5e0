import {
  advanceClock,
  defineState,
  emitTranscript,
  enableSimulatedInput,
  openSettings,
  pressButton,
  selectOption,
  setStorageFault,
  switchCountMode,
  tapReps,
  waitForText,
  type ScreenState,
  type Step,
} from './state-steps'

const hideBody: Step = page => page.evaluate(() => window.upfoldDev.simulatedCamera.setBodyVisible(false))

/** Skips from prompt to prompt until `text` is visible. */
const skipPromptsUntil =
  (text: string): Step =>
  async page => {
    while (!(await page.getByText(text, { exact: true }).isVisible())) {
      await advanceClock(15_000)(page)
      await page.waitForTimeout(150)
    }
  }

const startCheck = (label: string): Step[] => [
  enableSimulatedInput,
  openSettings,
  selectOption(label),
  pressButton('Start check'),
]

export const WORKOUT_STATES: Record<string, ScreenState> = {
  workout: defineState('resume', 'Set 3 of 5', pressButton('Resume')),
  'workout-target': defineState('last-set', 'Keep going if you can'),
  'workout-mode-dialog': defineState('last-set', 'Close', pressButton(/^Counting mode/)),
  'workout-quit-dialog': defineState('last-set', 'Quit this session?', pressButton('Quit')),
  'workout-camera': defineState(
    'resume',
    'in view',
    enableSimulatedInput,
    pressButton('Resume'),
    switchCountMode('Camera')
  ),
  'workout-chest': defineState('resume', 'Slide to unlock', pressButton('Resume'), switchCountMode('Chest')),
  'workout-voice': defineState(
    'resume',
    'Heard “eight”',
    enableSimulatedInput,
    pressButton('Resume'),
    switchCountMode('Voice'),
    waitForText('Listening'),
    emitTranscript('eight')
  ),
  'workout-hint': defineState(
    'last-set',
    'Count by tap',
    enableSimulatedInput,
    hideBody,
    switchCountMode('Camera'),
    skipPromptsUntil('Count by tap')
  ),
  'workout-paused': defineState(
    'last-set',
    'Paused',
    enableSimulatedInput,
    hideBody,
    switchCountMode('Camera'),
    skipPromptsUntil('Paused')
  ),
  'workout-empty-finish-dialog': defineState(
    'resume',
    'Finish with 0 reps?',
    ...['Resume', 'Finish set', 'Skip', 'Finish set', 'Skip', 'Finish set'].map(pressButton)
  ),
  'workout-denied': defineState(
    'last-set',
    'Microphone access is off',
    enableSimulatedInput,
    page => page.evaluate(() => window.upfoldDev.simulatedRecognizer.setFailure('microphoneDenied')),
    switchCountMode('Voice')
  ),
  'workout-unsaved': defineState('last-set', 'Not saved yet', setStorageFault('full'), tapReps(1)),
  'workout-leave-dialog': defineState(
    'last-set',
    'Leave without saving?',
    setStorageFault('full'),
    pressButton('Finish set'),
    pressButton('Quit')
  ),
  'counting-check': defineState('ready', 'in view', ...startCheck('Camera')),
  'counting-check-failed': defineState('ready', 'Try Voice', ...startCheck('Chest'), skipPromptsUntil('Try Voice')),
  rest: defineState('resume', 'Allow alerts', pressButton('Resume'), tapReps(3), pressButton('Finish set')),
  'rest-correction': defineState(
    'resume',
    'Correct set 3',
    pressButton('Resume'),
    pressButton('Finish set'),
    pressButton(/Change$/)
  ),
}
