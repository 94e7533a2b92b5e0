import { rethrowAs } from '@/mobile/domain/app-error'

import { baseProcedure, createRouter, transactionProcedure } from '../trpc'
import { applyDeadlines } from '../use-cases/apply-deadlines'

export const lifecycleRouter = createRouter({
  /** Called at launch, on return to the foreground and as time passes. Like every mutation, it triggers the effects. */
  applyDeadlines: transactionProcedure.mutation(({ ctx }) => applyDeadlines(ctx.work)),

  /** The flags go first: clearing them alone loses nothing. */
  deleteAllData: baseProcedure.mutation(async ({ ctx }) => {
    await ctx.services.flagStorage.clearFlags().catch(rethrowAs('storageFailed'))
    await ctx.copies.deleteAllFiles()
  }),
})
