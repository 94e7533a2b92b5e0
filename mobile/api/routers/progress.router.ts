import { z } from 'zod/v3'

import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { listFirstAttainments } from '@/mobile/db/history.dao'
import { findHistoryRange, getRangeTotals, listBucketReps } from '@/mobile/db/statistics.dao'
import { BADGE_RULES } from '@/mobile/domain/progress/badges'
import { getLevelProgress } from '@/mobile/domain/progress/level'
import { getAllTimePeriod, getCalendarPeriod, PERIOD_TYPES } from '@/mobile/domain/progress/periods'
import { listBestSets } from '@/mobile/domain/progress/record-chain'
import { integerSchema } from '@/mobile/domain/schemas'
import { toLocalDate } from '@/mobile/domain/time/local-date'

import { createRouter, transactionProcedure } from '../trpc'
import { loadPeriodComparison } from '../use-cases/load-period-comparison'
import { loadBadgeMetrics } from '../use-cases/loaders'

/** The bounds keep the year of every period positive. */
const MAX_PERIODS_AGO = { week: 10_000, month: 10_000, year: 1000, allTime: 10_000 }

const periodInputSchema = z
  .object({ type: z.enum(PERIOD_TYPES), periodsAgo: integerSchema.min(0) })
  .refine(({ type, periodsAgo }) => periodsAgo <= MAX_PERIODS_AGO[type])

export const progressRouter = createRouter({
  getPeriod: transactionProcedure.input(periodInputSchema).query(async ({ ctx, input }) => {
    const { transaction, now } = ctx.work
    const today = toLocalDate(now)
    const historyRange = (await findHistoryRange(transaction)) ?? { startDate: today, endDate: today }
    const period =
      input.type === 'allTime'
        ? getAllTimePeriod(historyRange, now)
        : getCalendarPeriod(input.type, input.periodsAgo, now)
    const { bucketStartDates, ...bounds } = period
    return {
      ...input,
      ...bounds,
      today,
      hasEarlierPeriod: historyRange.startDate < period.startDate,
      totals: await getRangeTotals(transaction, period),
      comparison:
        input.type === 'allTime'
          ? null
          : await loadPeriodComparison(ctx.work, {
              type: input.type,
              period,
              historyStartDate: historyRange.startDate,
            }),
      buckets: await listBucketReps(transaction, period),
    }
  }),

  getAchievements: transactionProcedure.query(async ({ ctx: { work } }) => {
    const { transaction } = work
    const metrics = await loadBadgeMetrics(work)
    const awards = await listBadgeAwards(transaction)
    return {
      metrics,
      level: getLevelProgress(metrics.totalReps),
      bestSets: listBestSets(await listFirstAttainments(transaction)).map(({ date, reps }) => ({ date, reps })),
      badges: BADGE_RULES.map(({ code, metric, threshold }) => ({
        code,
        threshold,
        progress: Math.min(metrics[metric], threshold),
        earnedAt: awards.find(({ badgeCode }) => badgeCode === code)?.earnedAt ?? null,
      })),
    }
  }),
})
