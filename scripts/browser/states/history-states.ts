import { pressDialogButton, selectOption } from '../app-driver'
import { chooseOption, clickButton, defineState, showTab, type ScreenState, type Step } from './state-steps'

const openNewestSession = [showTab('History'), clickButton(/^Week 3 · Day 1/)]

const openCalendar = [showTab('History'), chooseOption('Calendar')]
const openForm: Step[] = [...openCalendar, page => selectOption(page, / 1, \d{4}/), clickButton('Add a past workout')]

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
    clickButton(/^First test/),
    clickButton('Delete session'),
    page => pressDialogButton(page, 'Delete')
  ),
  'history-calendar': defineState('week-4', 'Add a past workout', ...openCalendar, clickButton('Previous month')),
  'past-workout-date': defineState('week-3', 'Choose the day', showTab('History'), clickButton('Add a past workout')),
  'past-workout-error': defineState(
    'ready',
    'Enter a whole number',
    ...openForm,
    typeSet(1, '340'),
    clickButton('Add a set'),
    typeSet(2, '2.5'),
    clickButton('Save workout')
  ),
  'past-workout-discard-dialog': defineState(
    'ready',
    'isn’t saved yet',
    ...openForm,
    typeSet(1, '20'),
    clickButton('Back')
  ),
  'past-workout-detail': defineState(
    'ready',
    'Edit date or sets',
    ...openForm,
    typeSet(1, '20'),
    clickButton('Save workout'),
    clickButton(/^Added workout/)
  ),
  'session-detail': defineState('week-3', 'Total reps', ...openNewestSession),
  'session-delete-dialog': defineState('week-3', 'Badges stay', ...openNewestSession, clickButton('Delete session')),
}
