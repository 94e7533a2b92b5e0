import { millisecondsInHour } from 'date-fns/constants'
import { describe, expect, it, vi } from 'vitest'

import { buildWidgetEntries, getWidgetEntry } from '@/mobile/domain/widget/widget-entries'
import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

const createDoneSnapshot = (localTime: string, overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot => ({
  streakWeeks: 3,
  todayDone: true,
  blocker: null,
  weekReps: 180,
  weekSessionCount: 3,
  cooldownEndsAt: Date.parse(localTime) + 24 * millisecondsInHour,
  updatedAt: Date.parse(localTime),
  ...overrides,
})

/** Selects an entry as WidgetKit does. */
const findEntry = (snapshot: WidgetSnapshot, localTime: string) =>
  buildWidgetEntries(snapshot).findLast(entry => entry.startsAt <= Date.parse(localTime))

describe('buildWidgetEntries', () => {
  it.each([
    ['2027-01-10T23:59:59', { status: 'done', weekReps: 180, weekSessionCount: 3, streakWeeks: 3 }],
    ['2027-01-11T00:00:00', { status: 'restDay', weekReps: 0, weekSessionCount: 0, streakWeeks: 3 }],
    ['2027-01-11T17:59:59', { status: 'restDay', cooldownEndsAt: Date.parse('2027-01-11T18:00') }],
    ['2027-01-11T18:00:00', { status: 'ready', cooldownEndsAt: null, streakWeeks: 3 }],
    ['2027-01-17T23:59:59', { status: 'ready', streakWeeks: 3 }],
    ['2027-01-18T00:00:00', { status: 'ready', streakWeeks: 0 }],
    ['2028-01-01T00:00:00', { status: 'ready', weekReps: 0, streakWeeks: 0 }],
  ])('projects a session finished on Sunday at 18:00 to %s', (localTime, expected) => {
    expect(findEntry(createDoneSnapshot('2027-01-10T18:00'), localTime)).toMatchObject(expected)
  })

  it('ends the streak on the first Monday when the open week is not full', () => {
    const snapshot = createDoneSnapshot('2027-01-07T09:00', { weekSessionCount: 2 })
    expect(findEntry(snapshot, '2027-01-10T23:59')).toMatchObject({ streakWeeks: 3, weekReps: 180 })
    expect(findEntry(snapshot, '2027-01-11T00:00')).toMatchObject({ streakWeeks: 0, weekReps: 0 })
  })

  it('measures the cooldown in elapsed time when daylight saving starts', () => {
    vi.stubEnv('TZ', 'America/New_York')
    const snapshot = createDoneSnapshot('2027-03-13T18:00')
    expect(findEntry(snapshot, '2027-03-14T18:59')?.status).toBe('restDay')
    expect(findEntry(snapshot, '2027-03-14T19:00')?.status).toBe('ready')
    expect(findEntry(snapshot, '2027-03-15T00:00')).toMatchObject({ startsAt: Date.UTC(2027, 2, 15, 4), weekReps: 0 })
  })

  it('is ready when the cooldown ends within a 25-hour day', () => {
    vi.stubEnv('TZ', 'America/New_York')
    const snapshot = createDoneSnapshot('2027-11-07T00:30')
    expect(findEntry(snapshot, '2027-11-07T23:29')?.status).toBe('done')
    expect(findEntry(snapshot, '2027-11-07T23:30')?.status).toBe('ready')
  })

  it('is done after the last free workout, and never ready afterwards', () => {
    const entries = buildWidgetEntries(createDoneSnapshot('2027-01-07T09:00', { blocker: 'proRequired' }))
    expect([...new Set(entries.map(({ status }) => status))]).toEqual(['done', 'restDay', 'proRequired'])
  })

  it('emits one entry for a cooldown that ends at midnight', () => {
    const startTimes = buildWidgetEntries(createDoneSnapshot('2027-01-04T00:00')).map(entry => entry.startsAt)
    expect(startTimes).toEqual(Array.from({ length: 16 }, (_, offset) => Date.UTC(2027, 0, 4 + offset)))
  })

  // Santiago has no midnight on 5 September 2027.
  it.each(['UTC', 'America/Santiago', 'Asia/Kathmandu'])('agrees with getWidgetEntry for 30 days in %s', timeZone => {
    vi.stubEnv('TZ', timeZone)
    const snapshot = createDoneSnapshot('2027-08-30T07:15')
    const entries = buildWidgetEntries(snapshot)
    for (
      let time = snapshot.updatedAt;
      time < snapshot.updatedAt + 720 * millisecondsInHour;
      time += millisecondsInHour
    ) {
      const entry = entries.findLast(({ startsAt }) => startsAt <= time)
      expect({ ...entry, startsAt: time }).toEqual(getWidgetEntry(snapshot, time))
    }
  })
})

describe('getWidgetEntry', () => {
  it('keeps the streak when the clock is set back', () => {
    expect(getWidgetEntry(createDoneSnapshot('2027-01-11T09:00'), Date.parse('2026-12-01T09:00')).streakWeeks).toBe(3)
  })
})
