import { match } from 'ts-pattern'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import {
  formatCount,
  formatDate,
  formatDayAndMonth,
  formatDayOfMonth,
  formatMonthAndYear,
  formatMonthInitial,
  formatShortWeekday,
  formatWeekday,
  formatWeekdayAndDate,
  formatYear,
} from '@/mobile/text/locale-format'

export type PeriodReport = ApiOutputs['progress']['getPeriod']
type Bucket = PeriodReport['buckets'][number]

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
      formatName: formatWeekdayAndDate,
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

/** "Monday, 60 reps". */
export const describeBucket = (report: PeriodReport, { date, reps }: Bucket): string =>
  `${getBucketFormat(report).formatName(parseLocalDate(date))}, ${formatCount(reps, 'rep')}`

const EMPTY_PERIOD_TEXTS = { week: 'No reps that week.', month: 'No reps that month.', year: 'No reps that year.' }

/** `peak` is the bucket with the most reps, or undefined when the period has none. */
export const describePeak = (report: PeriodReport, peak: Bucket | undefined): string => {
  const { type, periodsAgo, bucketUnit } = report
  if (!peak) {
    return type === 'allTime' || periodsAgo === 0
      ? 'No reps yet. Your next session will show here.'
      : EMPTY_PERIOD_TEXTS[type]
  }
  const bucketText = describeBucket(report, peak)
  return match(bucketUnit)
    .with('day', () => `Best day: ${bucketText}`)
    .with('month', () => `Best month: ${bucketText}`)
    .with('year', () => `Best year: ${bucketText}`)
    .exhaustive()
}

export const describeComparison = (comparison: NonNullable<PeriodReport['comparison']>): string => {
  const end = parseLocalDate(comparison.endDate)
  return match(comparison)
    .with({ type: 'week', isPartial: true }, () => `Compared with last week up to ${formatWeekday(end)}`)
    .with({ type: 'month', isPartial: true }, () => `Compared with last month up to ${formatDayAndMonth(end)}`)
    .with({ type: 'year', isPartial: true }, () => `Compared with last year up to ${formatDayAndMonth(end)}`)
    .with({ type: 'week' }, () => 'Compared with the week before')
    .with({ type: 'month' }, () => 'Compared with the month before')
    .with({ type: 'year' }, () => 'Compared with the year before')
    .exhaustive()
}
