import { expect, it, vi } from 'vitest'

import { getWeekIndex } from '../time/local-date'
import { getAllTimePeriod, getCalendarPeriod, splitDateRange } from './periods'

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

it('splits a range without a gap or an overlap', () => {
  vi.stubEnv('TZ', 'America/New_York')
  expect(splitDateRange({ startDate: '2027-03-12', endDate: '2027-03-17' }, 2)).toEqual([
    { startDate: '2027-03-12', endDate: '2027-03-14' },
    { startDate: '2027-03-15', endDate: '2027-03-17' },
  ])
})
