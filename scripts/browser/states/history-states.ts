import { pressDialogButton } from '../app-driver'
import { defineState, press, showTab, type ScreenState } from './state-steps'

const openNewestSession = [showTab('History'), press(/^Week 3 · Day 1/)]

export const HISTORY_STATES: Record<string, ScreenState> = {
  history: defineState('week-3', 'End-of-week test', showTab('History')),
  'history-empty': defineState(
    'ready',
    'No sessions yet',
    showTab('History'),
    press(/^First test/),
    press('Delete session'),
    page => pressDialogButton(page, 'Delete')
  ),
  'session-detail': defineState('week-3', 'Total reps', ...openNewestSession),
  'session-delete-dialog': defineState('week-3', 'Badges stay', ...openNewestSession, press('Delete session')),
}
