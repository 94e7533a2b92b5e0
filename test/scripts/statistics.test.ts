import { describe, expect, it } from 'vitest'

import { getTrimmedMean } from '@/scripts/statistics'

describe('getTrimmedMean', () => {
  it('excludes the same number of values at each end, in numeric order', () =>
    expect(getTrimmedMean([60, 900, 80, 60, 9, 60, 80, 80], 1 / 8)).toBe(70))

  it('keeps every value when trimmedFraction covers less than one', () =>
    expect(getTrimmedMean([10, 20, 60], 1 / 8)).toBe(30))
})
