import { z } from 'zod/v3'

import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { getMonthTotals, listCalendarDays, listFirstAttainments, listHistoryEntries } from '@/mobile/db/history.dao'
import { findPreviousResult, findSessionById } from '@/mobile/db/session.dao'
import { getTotalsBeforeSession } from '@/mobile/db/statistics.dao'
import { pastWorkoutSchema } from '@/mobile/domain/import/past-workout'
import { listRecordSequences } from '@/mobile/domain/progress/record-chain'
import { getRepChange, listHighlights } from '@/mobile/domain/progress/session-highlights'
import { idSchema, integerSchema, localDateSchema, timeSchema } from '@/mobile/domain/schemas'
import { toMonthKey } from '@/mobile/domain/time/local-date'

import { createRouter, transactionProcedure } from '../trpc'
import { commitSessionDeletion, loadPlanAfterDeletion } from '../use-cases/delete-session'
import { loadSession } from '../use-cases/loaders'
import { savePastWorkout } from '../use-cases/log-workouts'

const PAGE_SIZE = 30

const cursorSchema = z.object({ localDate: localDateSchema, startedAt: timeSchema, sequence: integerSchema })
const monthKeySchema = z.string().regex(/^\d{4}-\d\d$/)
const sessionInputSchema = z.object({ sessionId: idSchema })

export const historyRouter = createRouter({
  /** `localDate` or `monthKey` limits the list. `monthTotals` covers whole months, also beyond the page. */
  listSessions: transactionProcedure
    .input(
      z.object({
        cursor: cursorSchema.nullish(),
        localDate: localDateSchema.optional(),
        monthKey: monthKeySchema.optional(),
      })
    )
    .query(async ({ ctx, input }) => {
      const { transaction } = ctx.work
      const rows = await listHistoryEntries(transaction, input, PAGE_SIZE + 1)
      const recordSequences = listRecordSequences(await listFirstAttainments(transaction))
      const entries = rows
        .slice(0, PAGE_SIZE)
        .map(row => ({ ...row, isRecord: recordSequences.includes(row.sequence) }))
      const monthKeys = entries.map(({ localDate }) => toMonthKey(localDate))
      return {
        entries,
        monthTotals: await getMonthTotals(transaction, monthKeys),
        nextCursor: rows.length > PAGE_SIZE ? cursorSchema.parse(entries.at(-1)) : null,
      }
    }),

  listCalendarDays: transactionProcedure.input(z.object({ monthKey: monthKeySchema })).query(async ({ ctx, input }) => {
    const { transaction } = ctx.work
    return listCalendarDays(transaction, input.monthKey, listRecordSequences(await listFirstAttainments(transaction)))
  }),

  /** `id` is chosen by the caller, so that a double press stores one workout. */
  savePastWorkout: transactionProcedure
    .input(pastWorkoutSchema)
    .mutation(({ ctx, input }) => savePastWorkout(ctx.work, input)),

  getReport: transactionProcedure.input(sessionInputSchema).query(async ({ ctx: { work }, input: { sessionId } }) => {
    const session = await loadSession(work, sessionId)
    const awards = await listBadgeAwards(work.transaction)
    const badgeCodes = awards.filter(award => award.sessionId === sessionId).map(({ badgeCode }) => badgeCode)
    return {
      session,
      badgeCodes,
      highlights: listHighlights(session, await getTotalsBeforeSession(work.transaction, sessionId), badgeCodes),
      repChange: getRepChange(session, await findPreviousResult(work.transaction, session)),
      planAfterDeletion: await loadPlanAfterDeletion(work, session),
    }
  }),

  deleteSession: transactionProcedure.input(sessionInputSchema).mutation(async ({ ctx: { work }, input }) => {
    const session = await findSessionById(work.transaction, input.sessionId)
    if (session) await commitSessionDeletion(work, session)
  }),
})
