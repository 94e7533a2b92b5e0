import { expect, it, vi } from 'vitest'

import { findComparisonRange, getAllTimePeriod, getCalendarPeriod } from '@/mobile/domain/progress/periods'
import { getWeekIndex } from '@/mobile/domain/time/local-date'

it.each([
  ['America/New_York', '2027-03-08', '2027-03-14'],
  ['America/New_York', '2027-11-01', '2027-11-07'],
  // Daylight saving skips this Sunday's midnight.
  ['America/Santiago', '2027-08-30', '2027-09-05'],
  ['Pacific/Kiritimati', '2026-12-28', '2027-01-03'],
])('has seven days in %s from Monday %s', (timeZone, startDate, endDate) => {
  vi.stubEnv('TZ', timeZone)
  for (const time of [`${startDate}T00:00`, `${endDate}T23:59`]) {
    const period = getCalendarPeriod('week', 0, Date.parse(time))
    expect(period).toMatchObject({ startDate, endDate })
    expect([...new Set(period.bucketStartDates)].map(getWeekIndex)).toEqual(Array(7).fill(getWeekIndex(startDate)))
  }
})

it('steps back to earlier weeks, months and years', () => {
  const now = Date.parse('2028-03-31T12:00')
  expect(getCalendarPeriod('week', 1, now)).toMatchObject({ startDate: '2028-03-20', endDate: '2028-03-26' })
  expect(getCalendarPeriod('month', 1, now)).toMatchObject({ startDate: '2028-02-01', endDate: '2028-02-29' })
  expect(getCalendarPeriod('year', 1, now)).toMatchObject({ startDate: '2027-01-01', bucketStartDates: { length: 12 } })
})

it('spans the whole history for all time, with sessions dated in the future', () => {
  const period = getAllTimePeriod({ startDate: '2025-06-15', endDate: '2028-02-01' }, Date.parse('2027-01-04T12:00'))
  expect(period).toMatchObject({ startDate: '2025-06-01', endDate: '2028-02-01', bucketUnit: 'year' })
  expect(period.bucketStartDates).toEqual(['2025-01-01', '2026-01-01', '2027-01-01', '2028-01-01'])
})

it.each([
  ['week', '2027-01-07', '2027-01-06', { startDate: '2026-12-28', endDate: '2026-12-30' }],
  ['week', '2027-01-07', '2027-01-03', null],
  ['week', '2027-01-07', '2027-02-01', { startDate: '2026-12-28', endDate: '2027-01-03' }],
  ['month', '2027-03-30', '2027-03-30', { startDate: '2027-02-01', endDate: '2027-02-28' }],
  ['month', '2027-02-28', '2027-02-28', { startDate: '2027-01-01', endDate: '2027-01-31' }],
  ['year', '2028-02-29', '2028-02-29', { startDate: '2027-01-01', endDate: '2027-02-28' }],
] as const)('compares the %s of %s, counted up to %s, with %j', (type, date, lastCountedDate, expectedRange) => {
  const period = getCalendarPeriod(type, 0, Date.parse(`${date}T12:00`))
  expect(findComparisonRange(type, period, lastCountedDate)).toEqual(expectedRange)
})
