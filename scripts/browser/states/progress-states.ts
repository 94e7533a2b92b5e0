import { pickImportFile } from '../import-driver'
import {
  chooseOption,
  clickButton,
  defineState,
  evaluateInPage,
  showTab,
  type ScreenState,
  type Step,
} from './state-steps'

const openProgress = showTab('Progress')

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
    showTab('History'),
    clickButton('Import history'),
    page => pickImportFile(page, 'strong-ios.csv'),
    clickButton('Import 3 workouts'),
    clickButton('Done'),
    openProgress
  ),
  'progress-week': defineState('week-3', 'Last week', openProgress, clickButton('Previous week'), scrollToPeriod),
  'progress-month': defineState(
    'beginner-week-12',
    'Badges',
    openProgress,
    chooseOption('Month'),
    clickButton('Previous month'),
    scrollToPeriod,
    pressLastBar
  ),
  'progress-year': defineState('week-4', 'Badges', openProgress, chooseOption('Year'), scrollToPeriod),
  'progress-all-time': defineState('week-4', 'Badges', openProgress, chooseOption('All time'), scrollToPeriod),
  'progress-error': defineState(
    'ready',
    'couldn’t be loaded',
    evaluateInPage(() => window.upfoldDev.services.sqlDriver.fault.setValue('failing')),
    openProgress
  ),
}
