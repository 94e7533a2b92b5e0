import { match } from 'ts-pattern'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import {
  formatDate,
  formatDayAndMonth,
  formatDayOfMonth,
  formatMonthAndYear,
  formatMonthInitial,
  formatShortWeekday,
  formatWeekday,
  formatYear,
} from '@/mobile/text/locale-format'

export type PeriodReport = ApiOutputs['progress']['getPeriod']

export const formatPeriodTitle = ({ type, periodsAgo, startDate, endDate }: PeriodReport): string => {
  const [start, end] = [parseLocalDate(startDate), parseLocalDate(endDate)]
  return match(type)
    .with('week', () => ['This week', 'Last week'][periodsAgo] ?? `${formatDayAndMonth(start)} – ${formatDate(end)}`)
    .with('month', () => formatMonthAndYear(start))
    .with('year', () => formatYear(start))
    .with('allTime', () => 'All time')
    .exhaustive()
}

type BucketFormat = { formatName: (date: Date) => string; formatTick: (date: Date) => string; maxTickCount: number }

export const getBucketFormat = (report: PeriodReport): BucketFormat =>
  match(report)
    .with({ type: 'week' }, () => ({ formatName: formatWeekday, formatTick: formatShortWeekday, maxTickCount: 7 }))
    .with({ bucketUnit: 'day' }, () => ({
      formatName: formatDayAndMonth,
      formatTick: formatDayOfMonth,
      maxTickCount: 5,
    }))
    .with({ bucketUnit: 'month' }, () => ({
      formatName: formatMonthAndYear,
      formatTick: formatMonthInitial,
      maxTickCount: 12,
    }))
    .with({ bucketUnit: 'year' }, () => ({ formatName: formatYear, formatTick: formatYear, maxTickCount: 4 }))
    .exhaustive()
