import { beforeEach, expect, it, vi } from 'vitest'

import { COOLDOWN_DURATION_MS, getCooldown, getReadyTime } from '@/mobile/domain/plan/cooldown'

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'))

it.each([
  ['2027-01-09T18:00', '2027-01-10T18:00'],
  ['2027-03-13T18:00', '2027-03-14T19:00'],
  ['2027-11-06T18:00', '2027-11-07T17:00'],
])('lasts from %s until %s', (endedAt, expectedEnd) => {
  const endsAt = Date.parse(endedAt) + COOLDOWN_DURATION_MS
  const midnight = Date.parse(`${expectedEnd.slice(0, 10)}T00:00`)
  expect(getCooldown(endsAt, midnight - 1)).toEqual({ status: 'done', endsAt: Date.parse(expectedEnd) })
  expect(getCooldown(endsAt, midnight)).toEqual({ status: 'restDay', endsAt })
  expect(getCooldown(endsAt, endsAt - 1)).not.toBeNull()
  expect(getCooldown(endsAt, endsAt)).toBeNull()
})

it.each([
  ['18:04:00', '18:04'],
  ['18:04:01', '18:05'],
])('rounds the end time %s to %s', (endTime, expectedTime) => {
  expect(getReadyTime(Date.parse(`2027-01-09T${endTime}`))).toBe(Date.parse(`2027-01-09T${expectedTime}`))
})
