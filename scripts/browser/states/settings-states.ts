import { clickButton, defineState, openSettings, type ScreenState } from './state-steps'

export const SETTINGS_STATES: Record<string, ScreenState> = {
  settings: defineState('ready', 'Rest length', openSettings),
  'settings-reminders': defineState('week-3', 'Remind me at', openSettings, page =>
    page.getByRole('switch', { name: 'Reminders' }).click()
  ),
  'settings-language-dialog': defineState('ready', 'Português', openSettings, clickButton('Counting language')),
  'settings-reset-dialog': defineState('ready', 'Reset your plan?', openSettings, clickButton('Reset plan')),
  'settings-delete-dialog': defineState('ready', 'not cancelled', openSettings, clickButton('Delete all data')),
  privacy: defineState('ready', 'Crash reports', openSettings, clickButton('Privacy')),
  terms: defineState('ready', 'Refunds', openSettings, clickButton('Terms of use')),
}
