import { defineState, evaluate, press, select, showTab, type ScreenState } from './state-steps'

export const PROGRESS_STATES: Record<string, ScreenState> = {
  progress: defineState('week-3', 'Last week', showTab('Progress'), press('Previous week')),
  'progress-month': defineState('week-4', 'Badges', showTab('Progress'), select('Month')),
  'progress-year': defineState('week-4', 'Badges', showTab('Progress'), select('Year')),
  'progress-all-time': defineState('week-4', 'Badges', showTab('Progress'), select('All time')),
  'progress-error': defineState(
    'ready',
    'couldn’t be loaded',
    evaluate(() => window.upfoldDev.services.sqlDriver.fault.setValue('failing')),
    showTab('Progress')
  ),
}
