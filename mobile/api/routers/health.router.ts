import { z } from 'zod/v3'

import { requeueFailedHealthWrites, saveHealthSync } from '@/mobile/db/health.dao'
import { saveProfile } from '@/mobile/db/profile.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { canHaveHealthSample } from '@/mobile/domain/health/health-span'
import { queueHealthWrite } from '@/mobile/domain/health/health-sync'
import { idSchema } from '@/mobile/domain/schemas'

import { baseProcedure, createRouter, transactionProcedure } from '../trpc'
import type { ApiRuntime, UnitOfWork } from '../unit-of-work'
import { loadProfile, loadSession } from '../use-cases/loaders'

const saveSyncEnabled = async (work: UnitOfWork, healthSyncEnabled: boolean): Promise<void> =>
  saveProfile(work.transaction, { ...(await loadProfile(work)), healthSyncEnabled })

const requestAccess = async ({ services }: ApiRuntime): Promise<void> => {
  const access = await services.healthStore.requestAccess().catch((error: unknown) => {
    services.crashReporter.reportError(error, 'health.requestAccess')
    return rethrowAs('healthUnavailable')(error)
  })
  if (access !== 'granted') {
    throw new AppError(access === 'denied' ? 'healthDenied' : 'healthUnavailable', `health access is "${access}"`)
  }
}

const queueSession = async (work: UnitOfWork, sessionId: string): Promise<void> => {
  const session = await loadSession(work, sessionId)
  const { health } = session
  if (!canHaveHealthSample(session) || health.state === 'synced') return
  const queuedHealth = health.state === 'off' ? queueHealthWrite(health, work.now) : health
  await saveHealthSync(work.transaction, sessionId, { ...queuedHealth, state: 'pending' })
}

export const healthRouter = createRouter({
  /** Opts in and queues `sessionId`, if given: the session on whose summary the trainee opted in. */
  enableSync: baseProcedure.input(z.object({ sessionId: idSchema.optional() })).mutation(async ({ ctx, input }) => {
    await requestAccess(ctx)
    await ctx.runUnitOfWork(async work => {
      await saveSyncEnabled(work, true)
      // These include the sessions that a restore has brought from another phone.
      await requeueFailedHealthWrites(work.transaction)
      if (input.sessionId) await queueSession(work, input.sessionId)
    })
  }),

  /** Writes this one session, and leaves the opt-in as it is. */
  retryWrite: baseProcedure.input(z.object({ sessionId: idSchema })).mutation(async ({ ctx, input: { sessionId } }) => {
    await requestAccess(ctx)
    await ctx.runUnitOfWork(async work => {
      const { health } = await loadSession(work, sessionId)
      if (health.state !== 'failed') return
      await saveHealthSync(work.transaction, sessionId, { ...health, state: 'pending' })
      ctx.effects.permitHealthWrite(sessionId)
    })
  }),

  disableSync: transactionProcedure.mutation(({ ctx }) => saveSyncEnabled(ctx.work, false)),
})
