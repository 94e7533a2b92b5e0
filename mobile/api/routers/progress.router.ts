import { z } from 'zod/v3'

import { listBadgeAwards } from '@/mobile/db/badge.dao'
import {
  findBestSetRange,
  findHistoryRange,
  getRangeTotals,
  listBestSets,
  listBucketReps,
} from '@/mobile/db/statistics.dao'
import { BADGE_RULES } from '@/mobile/domain/progress/badges'
import { getLevelProgress } from '@/mobile/domain/progress/level'
import { getAllTimePeriod, getCalendarPeriod, PERIOD_TYPES, splitDateRange } from '@/mobile/domain/progress/periods'
import { integerSchema } from '@/mobile/domain/schemas'
import { toLocalDate } from '@/mobile/domain/time/local-date'

import { createRouter, transactionProcedure } from '../trpc'
import { loadBadgeMetrics } from '../use-cases/loaders'

const MAX_BEST_SET_POINTS = 30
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
      buckets: await listBucketReps(transaction, period),
    }
  }),

  getAchievements: transactionProcedure.query(async ({ ctx: { work } }) => {
    const { transaction } = work
    const metrics = await loadBadgeMetrics(work)
    const awards = await listBadgeAwards(transaction)
    const bestSetRange = await findBestSetRange(transaction)
    return {
      metrics,
      level: getLevelProgress(metrics.totalReps),
      bestSets: bestSetRange ? await listBestSets(transaction, splitDateRange(bestSetRange, MAX_BEST_SET_POINTS)) : [],
      badges: BADGE_RULES.map(({ code, metric, threshold }) => ({
        code,
        threshold,
        progress: Math.min(metrics[metric], threshold),
        earnedAt: awards.find(({ badgeCode }) => badgeCode === code)?.earnedAt ?? null,
      })),
    }
  }),
})
