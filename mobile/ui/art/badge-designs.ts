import type { BadgeCode } from '@/mobile/domain/progress/badges'

import { createCirclePath, createStarPath } from './geometry'

export const BADGE_VIEW_BOX_SIZE = 96

/** Paths are centered on the origin. */
type BadgeDesign = { platePath: string; emblemPath: string; caption: string }

// The plate identifies the badge's category, and the emblem identifies the badge.
const CIRCLE_PLATE = createCirclePath([0, 0, 42])
const HEXAGON_PLATE = createStarPath([0, 0, 45], 3, 0)
const SHIELD_PLATE = 'M0 -44L36 -35V4Q36 32 0 45Q-36 32 -36 4V-35Z'
const SQUARE_PLATE = 'M-28 -39H28Q39 -39 39 -28V28Q39 39 28 39H-28Q-39 39 -39 28V-28Q-39 -39 -28 -39Z'
const ROSETTE_PLATE = createStarPath([0, 0, 45], 12, 5)

export const BADGE_DESIGNS: Record<BadgeCode, BadgeDesign> = {
  firstSession: { platePath: CIRCLE_PLATE, emblemPath: 'M-13 -27H17L11 -18L17 -9H-9V3H-13Z', caption: '1' },
  total100: {
    platePath: HEXAGON_PLATE,
    emblemPath:
      'M0 -29L17 -21L0 -13L-17 -21ZM-17 -13L-12.5 -15L0 -9.5L12.5 -15L17 -13L0 -5ZM-17 -5L-12.5 -7L0 -1.5L12.5 -7L17 -5L0 3Z',
    caption: '100',
  },
  total1000: {
    platePath: HEXAGON_PLATE,
    emblemPath: 'M-23 1L-3 -29L7 -13L11 -18L24 1ZM-3 -22L-9 -13L-5 -15L-2 -11L2 -14Z',
    caption: '1K',
  },
  bestSet50: {
    platePath: SHIELD_PLATE,
    emblemPath: 'M0 -29L16 -18V-10L0 -21L-16 -10V-18ZM0 -16L16 -5V3L0 -8L-16 3V-5Z',
    caption: '50',
  },
  bestSet100: { platePath: SHIELD_PLATE, emblemPath: 'M6 -32L-13 -10H-2L-6 4L13 -18H2Z', caption: '100' },
  bestSet150: {
    platePath: SHIELD_PLATE,
    emblemPath:
      'M0 -32C2 -23 13 -20 13 -9C13 -3 9 1 4 2C8 -4 2 -7 0 -12C-2 -7 -8 -4 -4 2C-9 1 -13 -3 -13 -9C-13 -14 -11 -18 -8 -21L-6 -16C-3 -21 -5 -26 0 -32Z',
    caption: '150',
  },
  streak4: {
    platePath: SQUARE_PLATE,
    emblemPath:
      'M-17 -24H-11V-28H-7V-24H7V-28H11V-24H17V-19H-17ZM-17 -17H17V3H-17ZM-8 -7L-2 -1L8 -11L5 -14L-2 -7L-5 -10Z',
    caption: '4',
  },
  goal200: {
    platePath: ROSETTE_PLATE,
    emblemPath: 'M-19 -21L-9 -14L0 -28L9 -14L19 -21L15 -4H-15ZM-15 -1.5H15V2.5H-15Z',
    caption: '200',
  },
}
