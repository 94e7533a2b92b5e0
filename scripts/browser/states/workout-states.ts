import { enableSimulatedInput } from '../app-driver'
import { defineState, evaluate, press, switchMode, tap, type ScreenState } from './state-steps'

const fillStorage = evaluate(() => window.upfoldDev.services.sqlDriver.fault.setValue('full'))

export const WORKOUT_STATES: Record<string, ScreenState> = {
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
}
