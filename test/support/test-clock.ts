import type { Duration } from 'date-fns'
import { milliseconds } from 'date-fns/milliseconds'

import type { Clock } from '@/mobile/services/clock/clock'

/** A Monday morning. */
export const START_TIME = Date.parse('2027-01-04T09:00Z')

type TestClock = Clock & {
  /** A string without an offset is a time in the current zone. */
  setTime: (time: number | string) => void
  advanceTime: (duration: Duration) => void
}

export const createTestClock = (): TestClock => {
  let currentTime = START_TIME
  return {
    getTime: () => currentTime,
    getMonotonicTime: () => performance.now(),
    setTime: time => {
      currentTime = new Date(time).getTime()
    },
    advanceTime: duration => {
      currentTime += milliseconds(duration)
    },
  }
}
