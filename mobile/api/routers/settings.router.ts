import { saveProfile } from '@/mobile/db/profile.dao'
import { AppError } from '@/mobile/domain/app-error'
import { settingsSchema, type Settings } from '@/mobile/domain/settings/settings'

import { baseProcedure, createRouter, transactionProcedure } from '../trpc'
import type { UnitOfWork } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'

const settingsChangesSchema = settingsSchema
  .partial()
  .strict()
  .refine(changes => Object.values(changes).every(value => value !== undefined), 'a setting cannot be undefined')

const updateSettings = async (work: UnitOfWork, changes: Partial<Settings>): Promise<void> => {
  const profile = await loadProfile(work)
  await saveProfile(work.transaction, { ...profile, settings: { ...profile.settings, ...changes } })
}

export const settingsRouter = createRouter({
  getSettings: transactionProcedure.query(async ({ ctx }) => {
    const { settings, healthSyncEnabled } = await loadProfile(ctx.work)
    return { ...settings, healthSyncEnabled }
  }),

  updateSettings: transactionProcedure
    .input(settingsChangesSchema)
    .mutation(({ ctx, input }) => updateSettings(ctx.work, input)),

  getNotificationPermission: baseProcedure.query(({ ctx }) => ctx.services.notifier.getPermissionStatus()),

  /** A mutation, so that alerts that failed for lack of permission are scheduled afterwards. */
  requestNotificationPermission: baseProcedure.mutation(async ({ ctx }) => {
    const status = await ctx.services.notifier.requestPermission()
    if (status !== 'granted') throw new AppError('notificationsDenied', `permission status is "${status}"`)
  }),
})
