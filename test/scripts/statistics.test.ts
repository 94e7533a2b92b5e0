import { describe, expect, it } from 'vitest'

import { getMedianPair, getTrimmedMean } from '@/scripts/statistics'

describe('getTrimmedMean', () => {
  it('excludes the same number of values at each end, in numeric order', () =>
    expect(getTrimmedMean([60, 900, 80, 60, 9, 60, 80, 80], 1 / 8)).toBe(70))

  it('keeps every value when trimmedFraction covers less than one', () =>
    expect(getTrimmedMean([10, 20, 60], 1 / 8)).toBe(30))
})

describe('getMedianPair', () => {
  it('ignores a round during which the speed of the machine changed', () => {
    const pairs = [
      { measured: 30, baseline: 20 },
      { measured: 20, baseline: 20 },
      { measured: 33, baseline: 30 },
    ]
    expect(getMedianPair(pairs)).toEqual({ measured: 33, baseline: 30 })
  })
})
