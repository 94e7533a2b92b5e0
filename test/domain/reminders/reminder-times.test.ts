import { format } from 'date-fns/format'
import { expect, it, vi } from 'vitest'

import { listReminderTimes } from '@/mobile/domain/reminders/reminder-times'
import { DEFAULT_SETTINGS } from '@/mobile/domain/settings/settings'

const listReminders = (reminderWeekdays: number[], now: string, state = {}) =>
  listReminderTimes(
    { ...DEFAULT_SETTINGS, reminderWeekdays, reminderMinuteOfDay: 18 * 60 + 30 },
    { blocker: null, cooldownEndsAt: null, lastSessionDate: null, now: Date.parse(now), ...state }
  ).map(time => format(time, 'EEE d HH:mm'))

it('keeps the chosen days and wall-clock time across daylight saving', () => {
  vi.stubEnv('TZ', 'America/New_York')
  expect(listReminders([6, 7], '2027-03-13T09:00').slice(0, 3)).toEqual([
    'Sat 13 18:30',
    'Sun 14 18:30',
    'Sat 20 18:30',
  ])
})

it("has none in the past, during the cooldown, after that day's session or without a day", () => {
  const weekdays = [1, 2, 3]
  expect(listReminders(weekdays, '2027-01-04T18:30')[0]).toBe('Tue 5 18:30')
  expect(listReminders(weekdays, '2027-01-04T19:00', { cooldownEndsAt: Date.parse('2027-01-05T22:00') })[0]).toBe(
    'Wed 6 18:30'
  )
  expect(listReminders(weekdays, '2027-01-04T09:00', { lastSessionDate: '2027-01-04' })[0]).toBe('Tue 5 18:30')
  expect(listReminders([], '2027-01-04T09:00')).toEqual([])
})

it.each([
  ['2027-01-05T18:30:00', 'Tue 5 18:30'],
  ['2027-01-05T18:34:10', 'Tue 5 18:35'],
  ['2027-01-05T21:59:00', 'Tue 5 21:59'],
  ['2027-01-05T21:59:01', 'Wed 6 18:30'],
  ['2027-01-06T07:00:00', 'Wed 6 18:30'],
])('follows a cooldown that ends at %s with a reminder on %s', (cooldownEnd, expectedReminder) => {
  expect(listReminders([2, 3], '2027-01-05T08:00', { cooldownEndsAt: Date.parse(cooldownEnd) })[0]).toBe(
    expectedReminder
  )
})

it('keeps a postponed reminder after its chosen time has passed', () => {
  expect(listReminders([2], '2027-01-05T18:32', { cooldownEndsAt: Date.parse('2027-01-05T18:35') })[0]).toBe(
    'Tue 5 18:35'
  )
})

it.each(['testRequired', 'planComplete', 'proRequired'])('has none with the blocker %s', blocker => {
  expect(listReminders([1, 3, 5], '2027-01-04T09:00', { blocker })).toEqual([])
})
