import { plural } from '@lingui/core/macro'

import { formatReps } from '@/mobile/text/session-text'

export type MonthTotals = { sessionCount: number; totalReps: number }

export const formatMonthTotals = ({ sessionCount, totalReps }: MonthTotals): string =>
  `${plural(sessionCount, { one: '# session', other: '# sessions' })} · ${formatReps(totalReps)}`
