import { defineState, enterReps, passIntroCards, pressButton, tapReps, type ScreenState } from './state-steps'

const openTestEntry = [passIntroCards(3), pressButton('Type my result')]

export const ONBOARDING_STATES: Record<string, ScreenState> = {
  'onboarding-goal': defineState('fresh', 'The goal'),
  'onboarding-counting': defineState('fresh', 'does the counting', passIntroCards(1)),
  'onboarding-trial': defineState('fresh', 'Three workouts free', passIntroCards(2)),
  'test-briefing': defineState('fresh', 'Your first test', passIntroCards(3)),
  'form-guide': defineState('fresh', 'The movement', passIntroCards(3), pressButton('Form and safety')),
  'test-counter': defineState('fresh', 'Your max', passIntroCards(3), pressButton('Start test'), tapReps(3)),
  'test-entry-error': defineState('fresh', 'Enter a whole number', ...openTestEntry, enterReps(301)),
  'test-result': defineState('fresh', 'You start in column 2', ...openTestEntry, enterReps(25)),
  'test-result-goal': defineState('fresh', 'New badge', ...openTestEntry, enterReps(200)),
}
