import { z } from 'zod/v3'

import { deleteSession, findSessionById } from '@/mobile/db/session.dao'
import { AppError } from '@/mobile/domain/app-error'
import { countModeSchema, idSchema, repsSchema, timeSchema } from '@/mobile/domain/schemas'
import { setIndexSchema } from '@/mobile/domain/session/session'
import { TEST_KINDS } from '@/mobile/domain/session/session-kinds'
import { sessionCommandSchema, type SessionCommand } from '@/mobile/domain/session/session.commands'

import { createRouter, transactionProcedure } from '../trpc'
import type { UnitOfWork } from '../unit-of-work'
import { commitSessionCommand } from '../use-cases/commit-session-command'
import { loadProfile, loadResumableSession, loadSession } from '../use-cases/loaders'
import { startSession } from '../use-cases/start-session'
import { loadTraineeRecords } from '../use-cases/trainee-records'

/** `occurredAt` is when the trainee acted. A write that is retried later therefore has the same result. */
const commandTargetSchema = z.object({ sessionId: idSchema, occurredAt: timeSchema })

const commitCommand = async (
  work: UnitOfWork,
  { sessionId, occurredAt }: z.infer<typeof commandTargetSchema>,
  command: SessionCommand
): Promise<void> => {
  await commitSessionCommand(work, await loadSession(work, sessionId), command, occurredAt)
}

export const workoutRouter = createRouter({
  startSession: transactionProcedure
    .input(z.object({ request: z.enum(['plan', 'extraSet', ...TEST_KINDS]) }))
    .mutation(async ({ ctx, input }) => ({ sessionId: await startSession(ctx.work, input.request) })),

  getSession: transactionProcedure
    .input(z.object({ sessionId: idSchema }))
    .query(({ ctx, input }) => loadSession(ctx.work, input.sessionId)),

  /** What the workout screen needs to run a session. */
  getBriefing: transactionProcedure.input(z.object({ sessionId: idSchema })).query(async ({ ctx: { work }, input }) => {
    const session = await loadSession(work, input.sessionId)
    return { session, records: await loadTraineeRecords(work, session) }
  }),

  recordCount: transactionProcedure
    .meta({ isHighFrequency: true })
    .input(commandTargetSchema.extend({ setIndex: setIndexSchema, reps: repsSchema, countMode: countModeSchema }))
    .mutation(({ ctx, input }) => commitCommand(ctx.work, input, { ...input, type: 'recordCount' })),

  sendCommand: transactionProcedure
    .input(commandTargetSchema.extend({ command: sessionCommandSchema }))
    .mutation(({ ctx, input }) => commitCommand(ctx.work, input, input.command)),

  /** The caller chooses `sessionId`, so that a double press stores one test. Replaces a running test of `kind`. */
  enterTestResult: transactionProcedure
    .input(z.object({ sessionId: idSchema, kind: z.enum(TEST_KINDS), reps: repsSchema }))
    .mutation(async ({ ctx: { work }, input }) => {
      const { sessionId, kind } = input
      const existingSession = await findSessionById(work.transaction, sessionId)
      if (existingSession && existingSession.kind !== kind) {
        throw new AppError('invalidInput', `sessionId belongs to a session of kind "${existingSession.kind}"`)
      }
      if (existingSession?.status === 'completed') return { sessionId }
      for (const session of [existingSession, await loadResumableSession(work)]) {
        if (session?.kind === kind) await deleteSession(work.transaction, session.id)
      }
      const target = { sessionId: await startSession(work, kind, sessionId), occurredAt: work.now }
      const { restSeconds } = (await loadProfile(work)).settings
      await commitCommand(work, target, { type: 'recordCount', setIndex: 0, reps: input.reps, countMode: 'tap' })
      await commitCommand(work, target, { type: 'finishSet', setIndex: 0, restSeconds })
      return { sessionId }
    }),
})
