import { z } from 'zod/v3'

import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { insertHealthRemoval } from '@/mobile/db/health.dao'
import { listHistoryEntries } from '@/mobile/db/history.dao'
import { deleteSession, findSessionById } from '@/mobile/db/session.dao'
import { getTotalsBeforeSession } from '@/mobile/db/statistics.dao'
import { decideDeletionEvents } from '@/mobile/domain/plan/advancement'
import { getSessionGains } from '@/mobile/domain/progress/session-gains'
import { idSchema, integerSchema, timeSchema } from '@/mobile/domain/schemas'

import { createRouter, transactionProcedure } from '../trpc'
import { commitPlanEvents } from '../use-cases/commit-plan-events'
import { loadProfile, loadSession } from '../use-cases/loaders'

const PAGE_SIZE = 30

const cursorSchema = z.object({ localDate: z.string().date(), startedAt: timeSchema, sequence: integerSchema })
const sessionInputSchema = z.object({ sessionId: idSchema })

export const historyRouter = createRouter({
  listSessions: transactionProcedure
    .input(z.object({ cursor: cursorSchema.nullish() }))
    .query(async ({ ctx, input }) => {
      const rows = await listHistoryEntries(ctx.work.transaction, input.cursor ?? null, PAGE_SIZE + 1)
      const entries = rows.slice(0, PAGE_SIZE)
      return { entries, nextCursor: rows.length > PAGE_SIZE ? cursorSchema.parse(entries.at(-1)) : null }
    }),

  getReport: transactionProcedure.input(sessionInputSchema).query(async ({ ctx: { work }, input: { sessionId } }) => {
    const session = await loadSession(work, sessionId)
    const awards = await listBadgeAwards(work.transaction)
    const { plan } = await loadProfile(work)
    return {
      session,
      ...getSessionGains(session, await getTotalsBeforeSession(work.transaction, sessionId)),
      badgeCodes: awards.filter(award => award.sessionId === sessionId).map(({ badgeCode }) => badgeCode),
      deletionRevertsPlan: decideDeletionEvents(plan, session).length > 0,
    }
  }),

  deleteSession: transactionProcedure.input(sessionInputSchema).mutation(async ({ ctx: { work }, input }) => {
    const session = await findSessionById(work.transaction, input.sessionId)
    if (!session) return
    const profile = await loadProfile(work)
    await deleteSession(work.transaction, session.id)
    await commitPlanEvents(work, profile, decideDeletionEvents(profile.plan, session))
    // A write that is pending or marked failed can still have reached the store.
    if (session.health.state !== 'off') await insertHealthRemoval(work.transaction, session.id)
  }),
})
