import { millisecondsInDay } from 'date-fns/constants'

import { toLocalDate } from '../time/local-date'

/** Elapsed time, so daylight saving moves the wall-clock time at which the lock ends. */
export const LOCK_DURATION_MS = millisecondsInDay

export type Lock = { status: 'done' | 'restDay'; endsAt: number }

/** The running lock: `done` on the date on which the passed session ended, and `restDay` after it. */
export const getLock = (storedLockEndsAt: number | null, now: number): Lock | null => {
  if (storedLockEndsAt === null || storedLockEndsAt <= now) return null
  // The limit applies after the clock was set back.
  const endsAt = Math.min(storedLockEndsAt, now + LOCK_DURATION_MS)
  return { status: toLocalDate(endsAt - LOCK_DURATION_MS) === toLocalDate(now) ? 'done' : 'restDay', endsAt }
}
