import { defineState, openSettings, pressButton, toggleSwitch, type ScreenState } from './state-steps'

export const SETTINGS_STATES: Record<string, ScreenState> = {
  settings: defineState('ready', 'Rest length', openSettings),
  'settings-reminders': defineState('week-3', 'Remind me at', openSettings, toggleSwitch('Reminders')),
  'settings-language-dialog': defineState('ready', 'Português', openSettings, pressButton('Counting language')),
  'settings-reset-dialog': defineState('ready', 'Reset your plan?', openSettings, pressButton('Reset plan')),
  'settings-delete-dialog': defineState('ready', 'not cancelled', openSettings, pressButton('Delete all data')),
  privacy: defineState('ready', 'Crash reports', openSettings, pressButton('Privacy')),
  terms: defineState('ready', 'Refunds', openSettings, pressButton('Terms of use')),
}
