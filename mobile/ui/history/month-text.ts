import { plural } from '@lingui/core/macro'

export type MonthTotals = { sessionCount: number; totalReps: number }

export const formatMonthTotals = ({ sessionCount, totalReps }: MonthTotals): string =>
  `${plural(sessionCount, { one: '# session', other: '# sessions' })} · ${plural({ reps: totalReps }, { one: '# rep', other: '# reps' })}`
