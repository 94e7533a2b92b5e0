import { defineState, showTab, type ScreenState } from './state-steps'

export const PLAN_STATES: Record<string, ScreenState> = {
  plan: defineState('week-3', 'Sessions left', showTab('Plan')),
}
