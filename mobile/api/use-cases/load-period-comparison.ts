import { subDays } from 'date-fns/subDays'

import { getRangeTotals, type Totals } from '@/mobile/db/statistics.dao'
import { findComparisonRange, type CalendarPeriodType, type DateRange } from '@/mobile/domain/progress/periods'
import { toLocalDate, type LocalDate } from '@/mobile/domain/time/local-date'

import type { UnitOfWork } from '../unit-of-work'

type ComparisonRequest = { type: CalendarPeriodType; period: DateRange; historyStartDate: LocalDate }

/** With `isPartial`, `totals` cover the preceding period only up to `endDate`. */
export type PeriodComparison = { type: CalendarPeriodType; isPartial: boolean; endDate: LocalDate; totals: Totals }

/**
 * Today counts only once it has reps, so that a workout still to come does not read as a loss. Null when the history
 * starts after the days to compare with.
 */
export const loadPeriodComparison = async (
  { transaction, now }: UnitOfWork,
  { type, period, historyStartDate }: ComparisonRequest
): Promise<PeriodComparison | null> => {
  const today = toLocalDate(now)
  const todayTotals = await getRangeTotals(transaction, { startDate: today, endDate: today })
  const lastCountedDate = todayTotals.totalReps > 0 ? today : toLocalDate(subDays(now, 1))
  const range = findComparisonRange(type, period, lastCountedDate)
  if (!range || range.endDate < historyStartDate) return null
  const totals = await getRangeTotals(transaction, range)
  return { type, isPartial: lastCountedDate < period.endDate, endDate: range.endDate, totals }
}
