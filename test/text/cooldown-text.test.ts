import { expect, it, vi } from 'vitest'

import { COOLDOWN_DURATION_MS, getCooldown } from '@/mobile/domain/plan/cooldown'
import { describeReadyTime, formatCooldownTitle } from '@/mobile/text/cooldown-text'

it.each([
  ['2027-01-09T18:00:20', 'tomorrow', /Sunday at 6:01/],
  ['2027-01-09T23:59:30', 'Monday', /Monday at 12:00/],
  ['2027-03-13T23:17:00', 'Monday', /Monday at 12:17/],
  ['2027-11-07T00:30:00', 'tonight', /today at 11:30/],
])('formats the end of the cooldown after a pass at %s in New York', (endTime, expectedDay, expectedReadyTime) => {
  vi.stubEnv('TZ', 'America/New_York')
  const now = Date.parse(endTime)
  const cooldown = getCooldown(now + COOLDOWN_DURATION_MS, now)
  expect(formatCooldownTitle(cooldown, now)).toBe(`Done — next session ${expectedDay}`)
  expect(describeReadyTime(cooldown, now)).toMatch(expectedReadyTime)
})
