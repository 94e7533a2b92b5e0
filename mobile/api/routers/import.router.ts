import { z } from 'zod/v3'

import { listImports } from '@/mobile/db/import.dao'
import { fileWorkoutSchema, summarizeWorkouts } from '@/mobile/domain/import/file-workout'
import { OVERLAP_CHOICES } from '@/mobile/domain/import/match-workouts'
import type { ProgressListener } from '@/mobile/domain/import/progress'
import { idSchema } from '@/mobile/domain/schemas'

import { createRouter, transactionProcedure } from '../trpc'
import { assertHistoryCapacity, importWorkouts, loadWorkoutMatch, undoImport } from '../use-cases/log-workouts'

const workoutsInputSchema = z.object({
  /** In date order. */
  workouts: z.array(fileWorkoutSchema),
  onProgress: z.custom<ProgressListener>(value => typeof value === 'function').optional(),
})

export const importRouter = createRouter({
  /** What an import of `workouts` would add, for each choice about overlaps. Changes nothing. */
  previewImport: transactionProcedure.input(workoutsInputSchema).query(async ({ ctx: { work }, input }) => {
    const { newWorkouts, ...counts } = await loadWorkoutMatch(work, input.workouts, input.onProgress)
    await assertHistoryCapacity(work, newWorkouts.same)
    const additions = { same: summarizeWorkouts(newWorkouts.same), separate: summarizeWorkouts(newWorkouts.separate) }
    return { ...counts, additions }
  }),

  importWorkouts: transactionProcedure
    .input(workoutsInputSchema.extend({ importId: idSchema, overlapChoice: z.enum(OVERLAP_CHOICES) }))
    .mutation(({ ctx, input }) => importWorkouts(ctx.work, input)),

  listImports: transactionProcedure.query(({ ctx }) => listImports(ctx.work.transaction)),

  undoImport: transactionProcedure
    .input(z.object({ importId: idSchema }))
    .mutation(({ ctx, input }) => undoImport(ctx.work, input.importId)),
})
