import { defineState, openTab, pressButton, type ScreenState } from './state-steps'

export const PLAN_STATES: Record<string, ScreenState> = {
  plan: defineState('week-3', 'The standard sets', openTab('Plan')),
  'plan-fitted': defineState('beginner-week-12', 'Round 3', openTab('Plan')),
  'plan-earlier-weeks': defineState('beginner-week-12', 'Week 2', openTab('Plan'), pressButton(/^Weeks 1–3/)),
  'plan-complete': defineState('plan-complete', 'The standard sets', openTab('Plan')),
}
