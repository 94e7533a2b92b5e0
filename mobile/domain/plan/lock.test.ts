import { beforeEach, expect, it, vi } from 'vitest'

import { getLock, LOCK_DURATION_MS } from './lock'

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'))

it.each([
  ['2027-01-09T18:00', '2027-01-10T18:00'],
  ['2027-03-13T18:00', '2027-03-14T19:00'],
  ['2027-11-06T18:00', '2027-11-07T17:00'],
])('locks from %s until %s', (endedAt, expectedEnd) => {
  const endsAt = Date.parse(endedAt) + LOCK_DURATION_MS
  const midnight = Date.parse(`${expectedEnd.slice(0, 10)}T00:00`)
  expect(getLock(endsAt, midnight - 1)).toEqual({ status: 'done', endsAt: Date.parse(expectedEnd) })
  expect(getLock(endsAt, midnight)).toEqual({ status: 'restDay', endsAt })
  expect(getLock(endsAt, endsAt - 1)).not.toBeNull()
  expect(getLock(endsAt, endsAt)).toBeNull()
})

it('locks for at most 24 h after the clock was set back', () => {
  const lock = getLock(Date.parse('2028-01-01T00:00'), Date.parse('2027-01-09T18:00'))
  expect(lock?.endsAt).toBe(Date.parse('2027-01-10T18:00'))
})
