import { defineState, press, tap, type ScreenState } from './state-steps'

export const SUMMARY_STATES: Record<string, ScreenState> = {
  summary: defineState('last-set', 'Turn on sync', tap(3), press('Finish set')),
  'summary-failed': defineState('last-set', 'Not passed', press('Undo'), press('Finish set')),
}
