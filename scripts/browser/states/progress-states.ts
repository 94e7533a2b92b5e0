import {
  defineState,
  openTab,
  pickImportFile,
  pressButton,
  selectOption,
  setStorageFault,
  type ScreenState,
  type Step,
} from './state-steps'

const openProgress = openTab('Progress')

const scrollToPeriod: Step = page =>
  page.getByRole('radiogroup', { name: 'Period' }).evaluate(group => group.scrollIntoView())

const pressLastBar: Step = page =>
  page
    .getByRole('img', { name: /, [1-9][\d,]* reps$/ })
    .last()
    .click()

export const PROGRESS_STATES: Record<string, ScreenState> = {
  progress: defineState('beginner-week-12', 'Next milestone: 30', openProgress),
  'progress-one-result': defineState('ready', 'Next milestone: 30', openProgress),
  'progress-flat': defineState('flat-results', 'holding steady', openProgress),
  'progress-goal': defineState('plan-complete', 'Goal: 200', openProgress),
  'progress-imported': defineState(
    'test-0',
    'count for the totals below',
    openTab('History'),
    pressButton('Import history'),
    pickImportFile('strong-ios.csv'),
    pressButton('Import 3 workouts'),
    pressButton('Done'),
    openProgress
  ),
  'progress-week': defineState('week-3', 'Last week', openProgress, pressButton('Previous week'), scrollToPeriod),
  'progress-month': defineState(
    'beginner-week-12',
    'Badges',
    openProgress,
    selectOption('Month'),
    pressButton('Previous month'),
    scrollToPeriod,
    pressLastBar
  ),
  'progress-year': defineState('week-4', 'Badges', openProgress, selectOption('Year'), scrollToPeriod),
  'progress-all-time': defineState('week-4', 'Badges', openProgress, selectOption('All time'), scrollToPeriod),
  'progress-error': defineState('ready', 'couldn’t be loaded', setStorageFault('failing'), openProgress),
}
