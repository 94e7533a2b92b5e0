import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { addYears } from 'date-fns/addYears'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval'
import { endOfISOWeek } from 'date-fns/endOfISOWeek'
import { endOfMonth } from 'date-fns/endOfMonth'
import { endOfYear } from 'date-fns/endOfYear'
import { max } from 'date-fns/max'
import { min } from 'date-fns/min'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfYear } from 'date-fns/startOfYear'

import { parseLocalDate, toLocalDate, type LocalDate } from '../time/local-date'

export const PERIOD_TYPES = ['week', 'month', 'year', 'allTime'] as const
export type PeriodType = (typeof PERIOD_TYPES)[number]
export type CalendarPeriodType = Exclude<PeriodType, 'allTime'>

export type BucketUnit = 'day' | 'month' | 'year'

/** Both dates are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate }

export type Period = DateRange & { bucketUnit: BucketUnit; bucketStartDates: LocalDate[] }

/** How many leading characters of a `LocalDate` identify its bucket. */
export const BUCKET_KEY_LENGTHS: Record<BucketUnit, number> = { day: 10, month: 7, year: 4 }

/** The all-time chart shows months up to this many, and years beyond. */
const MAX_MONTH_BUCKET_COUNT = 18
const MIN_MONTH_BUCKET_COUNT = 6

const BUCKET_ITERATORS = { day: eachDayOfInterval, month: eachMonthOfInterval, year: eachYearOfInterval }

const CALENDAR_PERIODS = {
  week: { addPeriods: addWeeks, getStart: startOfISOWeek, getEnd: endOfISOWeek, bucketUnit: 'day' },
  month: { addPeriods: addMonths, getStart: startOfMonth, getEnd: endOfMonth, bucketUnit: 'day' },
  year: { addPeriods: addYears, getStart: startOfYear, getEnd: endOfYear, bucketUnit: 'month' },
} as const

const createPeriod = (start: Date, end: Date, bucketUnit: BucketUnit): Period => ({
  startDate: toLocalDate(start),
  endDate: toLocalDate(end),
  bucketUnit,
  bucketStartDates: BUCKET_ITERATORS[bucketUnit]({ start, end }).map(toLocalDate),
})

/** The week, month or year that lies `periodsAgo` before the one that holds `now`. */
export const getCalendarPeriod = (type: CalendarPeriodType, periodsAgo: number, now: number): Period => {
  const { addPeriods, getStart, getEnd, bucketUnit } = CALENDAR_PERIODS[type]
  const date = addPeriods(now, -periodsAgo)
  return createPeriod(getStart(date), getEnd(date), bucketUnit)
}

/** A period that holds both `now` and `historyRange`, the dates of the first and last session. */
export const getAllTimePeriod = (historyRange: DateRange, now: number): Period => {
  const end = max([now, parseLocalDate(historyRange.endDate)])
  const start = startOfMonth(
    min([now, addMonths(end, 1 - MIN_MONTH_BUCKET_COUNT), parseLocalDate(historyRange.startDate)])
  )
  return createPeriod(start, end, addMonths(start, MAX_MONTH_BUCKET_COUNT) > end ? 'month' : 'year')
}

/**
 * The part of the preceding period that corresponds to `period` up to `lastCountedDate`: all of it once `period` is
 * over, and null before `period` has a counted day.
 */
export const findComparisonRange = (
  type: CalendarPeriodType,
  period: DateRange,
  lastCountedDate: LocalDate
): DateRange | null => {
  if (lastCountedDate < period.startDate) return null
  const { addPeriods, getEnd } = CALENDAR_PERIODS[type]
  const start = addPeriods(parseLocalDate(period.startDate), -1)
  const end = lastCountedDate < period.endDate ? addPeriods(parseLocalDate(lastCountedDate), -1) : getEnd(start)
  return { startDate: toLocalDate(start), endDate: toLocalDate(end) }
}
