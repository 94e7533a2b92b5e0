import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

import { toLocalDate } from '../time/local-date'

/** Elapsed time, so daylight saving moves the wall-clock time at which the lock ends. */
export const LOCK_DURATION_MS = millisecondsInDay

export type Lock = { status: 'done' | 'restDay'; endsAt: number }

/** The running lock: `done` on the date on which the passed session ended, and `restDay` after it. */
export const getLock = (endsAt: number | null, now: number): Lock | null => {
  if (endsAt === null || endsAt <= now) return null
  return { status: toLocalDate(endsAt - LOCK_DURATION_MS) === toLocalDate(now) ? 'done' : 'restDay', endsAt }
}

/** `lockEndsAt` rounded up to a whole minute, so that the session is open at the time shown. */
export const getUnlockTime = (lockEndsAt: number): number =>
  Math.ceil(lockEndsAt / millisecondsInMinute) * millisecondsInMinute
