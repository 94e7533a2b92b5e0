import { expect, it, vi } from 'vitest'

import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatTime, formatWeekday } from '@/mobile/text/locale-format'

it.each(['America/Los_Angeles', 'Asia/Tokyo', 'Asia/Kathmandu'])('follows a time zone change to %s', timeZone => {
  vi.stubEnv('TZ', timeZone)
  for (const date of [new Date('2027-03-14T09:59Z'), new Date('2027-03-14T10:00Z')]) {
    expect(formatTime(date)).toBe(
      new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit', timeZone })
        .format(date)
        .replace('\u202f', '\u00a0')
    )
  }
  expect(formatWeekday(parseLocalDate('2027-01-17'))).toBe('Sunday')
})
