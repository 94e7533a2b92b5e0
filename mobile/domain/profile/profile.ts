import { createPlanState, type PlanState } from '../plan/plan-state'
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings'

export type Profile = {
  id: string
  createdAt: number
  freeWorkoutsUsed: number
  healthSyncEnabled: boolean
  plan: PlanState
  settings: Settings
}

export const createProfile = (id: string, now: number): Profile => ({
  id,
  createdAt: now,
  freeWorkoutsUsed: 0,
  healthSyncEnabled: false,
  plan: createPlanState(id),
  settings: DEFAULT_SETTINGS,
})
