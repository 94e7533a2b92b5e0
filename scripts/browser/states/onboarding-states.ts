import { clickButton, defineState, passCards, tapCounter, typeReps, type ScreenState } from './state-steps'

const typeFirstTest = [passCards(3), clickButton('Type my result')]

export const ONBOARDING_STATES: Record<string, ScreenState> = {
  'onboarding-goal': defineState('fresh', 'The goal'),
  'onboarding-counting': defineState('fresh', 'does the counting', passCards(1)),
  'onboarding-trial': defineState('fresh', 'Three workouts free', passCards(2)),
  'test-briefing': defineState('fresh', 'Your first test', passCards(3)),
  'form-guide': defineState('fresh', 'The movement', passCards(3), clickButton('Form and safety')),
  'test-counter': defineState('fresh', 'Your max', passCards(3), clickButton('Start test'), tapCounter(3)),
  'test-entry-error': defineState('fresh', 'Enter a whole number', ...typeFirstTest, typeReps(301)),
  'test-result': defineState('fresh', 'You start in column 2', ...typeFirstTest, typeReps(25)),
  'test-result-goal': defineState('fresh', 'New badge', ...typeFirstTest, typeReps(200)),
}
