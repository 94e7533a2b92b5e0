import { getTableColumns, sql } from 'drizzle-orm'

import { FREE_WORKOUT_LIMIT } from '@/mobile/domain/entitlement/entitlement'
import type { Profile } from '@/mobile/domain/profile/profile'
import { integerSchema } from '@/mobile/domain/schemas'
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/mobile/domain/settings/settings'

import type { Transaction } from './database'
import { userProfile } from './schema'

type DeviceState = Pick<Profile, 'freeWorkoutsUsed' | 'healthSyncEnabled'>

const PROFILE_COLUMNS = {
  ...getTableColumns(userProfile),
  // Drizzle's decoder throws for text that is not JSON.
  reminderWeekdays: sql`iif(json_valid(reminder_weekdays), reminder_weekdays, null)`.mapWith(
    userProfile.reminderWeekdays
  ),
}

const storedFreeCountSchema = integerSchema.min(0).max(FREE_WORKOUT_LIMIT).catch(FREE_WORKOUT_LIMIT)

/** An invalid setting becomes its default, and leaves the others as they are. */
const parseStoredSettings = (row: Record<keyof Settings, unknown>): Settings => {
  const { data, error } = settingsSchema.safeParse(row)
  if (data) return data
  const invalidNames = error.issues.map(({ path }) => path[0])
  const defaults = Object.entries(DEFAULT_SETTINGS).filter(([name]) => invalidNames.includes(name))
  return settingsSchema.parse({ ...row, ...Object.fromEntries(defaults) })
}

const parseDeviceState = (row: DeviceState): DeviceState => ({
  freeWorkoutsUsed: storedFreeCountSchema.parse(row.freeWorkoutsUsed),
  healthSyncEnabled: row.healthSyncEnabled,
})

/** Reads only columns that every release has, so it also works on a damaged file that cannot be migrated. */
export const findDeviceState = async (transaction: Transaction): Promise<DeviceState | null> => {
  const { freeWorkoutsUsed, healthSyncEnabled } = userProfile
  const row = await transaction.select({ freeWorkoutsUsed, healthSyncEnabled }).from(userProfile).get()
  return row ? parseDeviceState(row) : null
}

export const findProfile = async (transaction: Transaction): Promise<Profile | null> => {
  const row = await transaction.select(PROFILE_COLUMNS).from(userProfile).get()
  if (!row) return null
  return { id: row.id, createdAt: row.createdAt, ...parseDeviceState(row), settings: parseStoredSettings(row) }
}

export const saveProfile = async (transaction: Transaction, { settings, ...fields }: Profile): Promise<void> => {
  const row = { ...fields, ...settings }
  await transaction.insert(userProfile).values(row).onConflictDoUpdate({ target: userProfile.id, set: row })
}
