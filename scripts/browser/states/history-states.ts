import {
  defineState,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
  type ScreenState,
  type Step,
} from './state-steps'

const openNewestSession = [openTab('History'), pressButton(/^Week 3 · Day 1/)]

const openCalendar = [openTab('History'), selectOption('Calendar')]
const openForm = [...openCalendar, selectOption(/ 1, \d{4}/), pressButton('Add a past workout')]

const enterSetReps =
  (setNumber: number, text: string): Step =>
  page =>
    page.getByRole('textbox', { name: `Set ${setNumber} reps` }).fill(text)

export const HISTORY_STATES: Record<string, ScreenState> = {
  history: defineState('week-3', 'End-of-week test', openTab('History')),
  'history-empty': defineState(
    'ready',
    'No sessions yet',
    openTab('History'),
    pressButton(/^First test/),
    pressButton('Delete session'),
    pressDialogButton('Delete')
  ),
  'history-calendar': defineState('week-4', 'Add a past workout', ...openCalendar, pressButton('Previous month')),
  'past-workout-date': defineState('week-3', 'Choose the day', openTab('History'), pressButton('Add a past workout')),
  'past-workout-error': defineState(
    'ready',
    'Enter a whole number',
    ...openForm,
    enterSetReps(1, '340'),
    pressButton('Add a set'),
    enterSetReps(2, '2.5'),
    pressButton('Save workout')
  ),
  'past-workout-discard-dialog': defineState(
    'ready',
    'isn’t saved yet',
    ...openForm,
    enterSetReps(1, '20'),
    pressButton('Back')
  ),
  'past-workout-detail': defineState(
    'ready',
    'Edit date or sets',
    ...openForm,
    enterSetReps(1, '20'),
    pressButton('Save workout'),
    pressButton(/^Added workout/)
  ),
  'session-detail': defineState('week-3', 'Total reps', ...openNewestSession),
  'session-delete-dialog': defineState('week-3', 'Badges stay', ...openNewestSession, pressButton('Delete session')),
}
