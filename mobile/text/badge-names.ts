import type { BadgeCode } from '@/mobile/domain/progress/badges'

import { formatNumber } from './locale-format'

export const BADGE_NAMES: Record<BadgeCode, string> = {
  firstSession: 'First workout',
  total100: '100 total reps',
  total1000: `${formatNumber(1000)} total reps`,
  streak4: '4-week streak',
  bestSet50: 'Best set of 50',
  bestSet100: 'Best set of 100',
  bestSet150: 'Best set of 150',
  goal200: '200 in a row',
}
