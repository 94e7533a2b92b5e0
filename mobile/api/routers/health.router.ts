import { z } from 'zod/v3'

import { saveHealthSync } from '@/mobile/db/health.dao'
import { saveProfile } from '@/mobile/db/profile.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { queueHealthWrite } from '@/mobile/domain/health/health-sync'
import { idSchema } from '@/mobile/domain/schemas'

import { baseProcedure, createRouter, transactionProcedure } from '../trpc'
import type { UnitOfWork } from '../unit-of-work'
import { loadProfile, loadSession } from '../use-cases/loaders'

const saveSyncEnabled = async (work: UnitOfWork, healthSyncEnabled: boolean): Promise<void> =>
  saveProfile(work.transaction, { ...(await loadProfile(work)), healthSyncEnabled })

export const healthRouter = createRouter({
  /** Opts in and queues `sessionId`, if given: the session on whose summary the trainee opted in, or one to retry. */
  enableSync: baseProcedure.input(z.object({ sessionId: idSchema.optional() })).mutation(async ({ ctx, input }) => {
    const access = await ctx.services.healthStore.requestAccess().catch(rethrowAs('healthUnavailable'))
    if (access !== 'granted') {
      throw new AppError(access === 'denied' ? 'healthDenied' : 'healthUnavailable', `health access is "${access}"`)
    }
    await ctx.runUnitOfWork(async work => {
      await saveSyncEnabled(work, true)
      if (!input.sessionId) return
      const { id, status, health } = await loadSession(work, input.sessionId)
      if (status === 'completed' && health.state !== 'synced') {
        await saveHealthSync(
          work.transaction,
          id,
          health.state === 'off' ? queueHealthWrite(health, work.now) : { ...health, state: 'pending' }
        )
      }
    })
  }),

  disableSync: transactionProcedure.mutation(({ ctx }) => saveSyncEnabled(ctx.work, false)),
})
