import { describe, expect, it } from 'vitest'

import { createTraineeSelection, selectTraineeRegion } from '@/mobile/services/pose-camera/blazepose/trainee-selection'

const PARTNER = { centerX: 80, centerY: 300, edgeX: 450, edgeY: 0, score: 0.9 }
const LYING_TRAINEE = { centerX: 380, centerY: 260, edgeX: 30, edgeY: 450, score: 0.9 }
const SITTING_TRAINEE = { centerX: 360, centerY: 270, edgeX: 420, edgeY: 50, score: 0.9 }

describe('selectTraineeRegion', () => {
  it.each([
    ['null without a detection', [], null],
    ['the best score when nobody has lain down', [PARTNER, SITTING_TRAINEE], PARTNER],
    ['a reclined body over an upright one', [PARTNER, LYING_TRAINEE], LYING_TRAINEE],
    ['an upright body over a much smaller reclined one', [PARTNER, { ...LYING_TRAINEE, edgeY: 150 }], PARTNER],
  ])('returns %s', (_, regions, expectedRegion) => {
    expect(selectTraineeRegion(regions, createTraineeSelection(), 0)).toBe(expectedRegion)
  })

  it('selects a trainee who sits up for 10 s after they last lay', () => {
    const selection = createTraineeSelection()
    selectTraineeRegion([PARTNER, LYING_TRAINEE], selection, 0)
    expect(selectTraineeRegion([PARTNER], selection, 500)).toBe(PARTNER)
    expect(selectTraineeRegion([PARTNER, SITTING_TRAINEE], selection, 10_000)).toBe(SITTING_TRAINEE)
    expect(selectTraineeRegion([PARTNER, SITTING_TRAINEE], selection, 10_001)).toBe(PARTNER)
  })

  it('accepts a low-confidence detection only where the trainee lay', () => {
    const selection = createTraineeSelection()
    const occludedTrainee = { ...LYING_TRAINEE, score: 0.3 }
    expect(selectTraineeRegion([occludedTrainee], selection, 0)).toBeNull()
    expect(selectTraineeRegion([PARTNER, occludedTrainee], selection, 100)).toBe(PARTNER)
    selectTraineeRegion([LYING_TRAINEE], selection, 200)
    expect(selectTraineeRegion([PARTNER, occludedTrainee], selection, 9000)).toBe(occludedTrainee)
    expect(selectTraineeRegion([occludedTrainee], selection, 11_000)).toBeNull()
  })

  it('replaces a false detection with a reclined body that has a better score', () => {
    const selection = createTraineeSelection()
    const falseDetection = { ...LYING_TRAINEE, centerX: 50 }
    selectTraineeRegion([falseDetection], selection, 0)
    expect(selectTraineeRegion([LYING_TRAINEE, falseDetection], selection, 100)).toBe(LYING_TRAINEE)
    expect(selectTraineeRegion([SITTING_TRAINEE, falseDetection], selection, 900)).toBe(SITTING_TRAINEE)
  })
})
