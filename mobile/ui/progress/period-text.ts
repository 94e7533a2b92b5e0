import { t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import type { ApiOutputs } from '@/mobile/api/app-router'
import type { CalendarPeriodType } from '@/mobile/domain/progress/periods'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import {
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
import { formatReps } from '@/mobile/text/session-text'

export type PeriodReport = ApiOutputs['progress']['getPeriod']
type Bucket = PeriodReport['buckets'][number]

export const formatPeriodTitle = ({ type, periodsAgo, startDate, endDate }: PeriodReport): string => {
  const [start, end] = [parseLocalDate(startDate), parseLocalDate(endDate)]
  return match(type)
    .with('week', () => [t`This week`, t`Last week`][periodsAgo] ?? `${formatDayAndMonth(start)} – ${formatDate(end)}`)
    .with('month', () => formatMonthAndYear(start))
    .with('year', () => formatYear(start))
    .with('allTime', () => t`All time`)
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
  `${getBucketFormat(report).formatName(parseLocalDate(date))}, ${formatReps(reps)}`

const getEmptyPeriodTexts = (): Record<CalendarPeriodType, string> => ({
  week: t`No reps that week.`,
  month: t`No reps that month.`,
  year: t`No reps that year.`,
})

/** `peak` is the bucket with the most reps, or undefined when the period has none. */
export const describePeak = (report: PeriodReport, peak: Bucket | undefined): string => {
  const { type, periodsAgo, bucketUnit } = report
  if (!peak) {
    return type === 'allTime' || periodsAgo === 0
      ? t`No reps yet. Your next session will show here.`
      : getEmptyPeriodTexts()[type]
  }
  const dateAndReps = describeBucket(report, peak)
  return match(bucketUnit)
    .with('day', () => t`Best day: ${dateAndReps}`)
    .with('month', () => t`Best month: ${dateAndReps}`)
    .with('year', () => t`Best year: ${dateAndReps}`)
    .exhaustive()
}

export const describeComparison = (comparison: NonNullable<PeriodReport['comparison']>): string => {
  const end = parseLocalDate(comparison.endDate)
  return match(comparison)
    .with({ type: 'week', isPartial: true }, () => t`Compared with last week up to ${{ weekday: formatWeekday(end) }}`)
    .with(
      { type: 'month', isPartial: true },
      () => t`Compared with last month up to ${{ date: formatDayAndMonth(end) }}`
    )
    .with({ type: 'year', isPartial: true }, () => t`Compared with last year up to ${{ date: formatDayAndMonth(end) }}`)
    .with({ type: 'week' }, () => t`Compared with the week before`)
    .with({ type: 'month' }, () => t`Compared with the month before`)
    .with({ type: 'year' }, () => t`Compared with the year before`)
    .exhaustive()
}
