import { formatCount } from '@/mobile/text/locale-format'

export type MonthTotals = { sessionCount: number; totalReps: number }

export const formatMonthTotals = ({ sessionCount, totalReps }: MonthTotals): string =>
  `${formatCount(sessionCount, 'session')} · ${formatCount(totalReps, 'rep')}`
