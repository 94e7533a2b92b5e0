import { expect, it } from 'vitest'

import { formatForecastRange } from '@/mobile/text/forecast-text'

it.each([
  [1, 3, '1–3 weeks'],
  [22, 60, '5–14 months'],
  [90, null, '20 months or more'],
  [null, null, 'More than 3 years'],
])('formats %s to %s weeks as "%s"', (minWeeks, maxWeeks, expectedText) => {
  expect(formatForecastRange({ reps: 200, minWeeks, expectedWeeks: minWeeks, maxWeeks })).toBe(expectedText)
})
