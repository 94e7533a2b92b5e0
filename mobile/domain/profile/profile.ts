import { DEFAULT_SETTINGS, type Settings } from '../settings/settings'

export type Profile = {
  id: string
  createdAt: number
  freeWorkoutsUsed: number
  healthSyncEnabled: boolean
  settings: Settings
}

export const createProfile = (id: string, now: number): Profile => ({
  id,
  createdAt: now,
  freeWorkoutsUsed: 0,
  healthSyncEnabled: false,
  settings: DEFAULT_SETTINGS,
})
