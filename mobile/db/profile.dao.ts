import { AppError } from '@/mobile/domain/app-error'
import { planStateSchema } from '@/mobile/domain/plan/plan-state'
import type { Profile } from '@/mobile/domain/profile/profile'
import { settingsSchema } from '@/mobile/domain/settings/settings'

import type { Transaction } from './database'
import { userProfile } from './schema'

export const findProfile = async (transaction: Transaction): Promise<Profile | null> => {
  const row = await transaction.select().from(userProfile).get()
  if (!row) return null
  const { id, createdAt, freeWorkoutsUsed, healthSyncEnabled } = row
  const [plan, settings] = [planStateSchema.safeParse(row), settingsSchema.safeParse(row)]
  if (!plan.success || !settings.success) {
    throw new AppError('databaseCorrupt', 'user_profile does not match its schema', {
      cause: plan.error ?? settings.error,
    })
  }
  return { id, createdAt, freeWorkoutsUsed, healthSyncEnabled, plan: plan.data, settings: settings.data }
}

export const saveProfile = async (transaction: Transaction, { plan, settings, ...fields }: Profile): Promise<void> => {
  const row = { ...fields, ...plan, ...settings }
  await transaction.insert(userProfile).values(row).onConflictDoUpdate({ target: userProfile.id, set: row })
}
