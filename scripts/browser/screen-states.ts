import type { Page } from '@playwright/test'

import { openScenario } from './app-driver'
import { HISTORY_STATES } from './states/history-states'
import { IMPORT_STATES } from './states/import-states'
import { ONBOARDING_STATES } from './states/onboarding-states'
import { PAYWALL_STATES } from './states/paywall-states'
import { PLAN_STATES } from './states/plan-states'
import { PROGRESS_STATES } from './states/progress-states'
import { RECOVERY_STATES } from './states/recovery-states'
import { SETTINGS_STATES } from './states/settings-states'
import { SPEECH_CONSENT_STATES } from './states/speech-consent-states'
import { waitForText, type ScreenState } from './states/state-steps'
import { SUMMARY_STATES } from './states/summary-states'
import { TODAY_STATES } from './states/today-states'
import { WORKOUT_STATES } from './states/workout-states'

/** Every screen and dialog, for the screenshots and `screen-states.spec.ts`. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...WORKOUT_STATES,
  ...SPEECH_CONSENT_STATES,
  ...SUMMARY_STATES,
  ...PLAN_STATES,
  ...PROGRESS_STATES,
  ...HISTORY_STATES,
  ...IMPORT_STATES,
  ...PAYWALL_STATES,
  ...SETTINGS_STATES,
  ...RECOVERY_STATES,
}

export const showScreenState = async (page: Page, { scenario, steps, readyText }: ScreenState): Promise<void> => {
  await openScenario(page, scenario)
  for (const runStep of [...steps, waitForText(readyText)]) await runStep(page)
}
