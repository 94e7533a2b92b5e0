import { pressDialogButton, selectOption } from '../app-driver'
import { defineState, press, select, showTab, type ScreenState, type Step } from './state-steps'

const openNewestSession = [showTab('History'), press(/^Week 3 · Day 1/)]

const openCalendar = [showTab('History'), select('Calendar')]
const openForm: Step[] = [...openCalendar, page => selectOption(page, / 1, \d{4}/), press('Add a past workout')]

const typeSet =
  (setNumber: number, text: string): Step =>
  page =>
    page.getByRole('textbox', { name: `Set ${setNumber} reps` }).fill(text)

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
  'history-calendar': defineState('week-4', 'Add a past workout', ...openCalendar, press('Previous month')),
  'past-workout-date': defineState('week-3', 'Choose the day', showTab('History'), press('Add a past workout')),
  'past-workout-error': defineState(
    'ready',
    'Enter a whole number',
    ...openForm,
    typeSet(1, '340'),
    press('Add a set'),
    typeSet(2, '2.5'),
    press('Save workout')
  ),
  'past-workout-discard-dialog': defineState('ready', 'isn’t saved yet', ...openForm, typeSet(1, '20'), press('Back')),
  'past-workout-detail': defineState(
    'ready',
    'Edit date or sets',
    ...openForm,
    typeSet(1, '20'),
    press('Save workout'),
    press(/^Added workout/)
  ),
  'session-detail': defineState('week-3', 'Total reps', ...openNewestSession),
  'session-delete-dialog': defineState('week-3', 'Badges stay', ...openNewestSession, press('Delete session')),
}
