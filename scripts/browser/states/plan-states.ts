import { advanceClock } from '../app-driver'
import {
  chooseOption,
  clickButton,
  defineState,
  openSettings,
  showTab,
  typeReps,
  type ScreenState,
} from './state-steps'

export const PLAN_STATES: Record<string, ScreenState> = {
  plan: defineState('week-3', 'The standard sets', showTab('Plan')),
  'plan-fitted': defineState('beginner-week-12', 'Round 3', showTab('Plan')),
  'plan-earlier-weeks': defineState('beginner-week-12', 'Week 2', showTab('Plan'), clickButton(/^Weeks 1–3/)),
  'plan-complete': defineState('plan-complete', 'The standard sets', showTab('Plan')),
  'today-after-break': defineState('beginner-week-12', 'lighter after the break', page =>
    advanceClock(page, 12 * 86_400_000)
  ),
  'summary-other-column': defineState(
    'ready',
    'Other sets fit',
    openSettings,
    clickButton('Retake test'),
    clickButton('Type my result'),
    typeReps(20)
  ),
  'summary-effort': defineState(
    'fitted-last-set',
    'How did that feel?',
    clickButton('Finish set'),
    clickButton('No reminder'),
    chooseOption('Too easy')
  ),
}
