import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

import { toLocalDate } from '../time/local-date'

/** Elapsed time, so daylight saving moves the wall-clock time at which the cooldown ends. */
export const COOLDOWN_DURATION_MS = millisecondsInDay

export type Cooldown = { status: 'done' | 'restDay'; endsAt: number }

/** The running cooldown: `done` on the date on which the passed session ended, and `restDay` after it. */
export const getCooldown = (endsAt: number | null, now: number): Cooldown | null => {
  if (endsAt === null || endsAt <= now) return null
  return { status: toLocalDate(endsAt - COOLDOWN_DURATION_MS) === toLocalDate(now) ? 'done' : 'restDay', endsAt }
}

/** `cooldownEndsAt` rounded up to a whole minute, so that the session is open at the time shown. */
export const getReadyTime = (cooldownEndsAt: number): number =>
  Math.ceil(cooldownEndsAt / millisecondsInMinute) * millisecondsInMinute
