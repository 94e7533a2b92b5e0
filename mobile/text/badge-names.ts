import { plural, t } from '@lingui/core/macro'

import type { BadgeCode } from '@/mobile/domain/progress/badges'

const formatTotalReps = (reps: number): string => plural(reps, { one: '# total rep', other: '# total reps' })

export const getBadgeNames = (): Record<BadgeCode, string> => ({
  firstSession: t`First workout`,
  total100: formatTotalReps(100),
  total1000: formatTotalReps(1000),
  streak4: t`4-week streak`,
  bestSet50: t`Best set of 50`,
  bestSet100: t`Best set of 100`,
  bestSet150: t`Best set of 150`,
  goal200: t`200 in a row`,
})
