import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { match } from 'ts-pattern'

import { getUnlockTime, type Lock } from '@/mobile/domain/plan/lock'

import { formatTime, formatWeekday } from './locale-format'

/** Around a change of daylight saving, a lock can end on the date on which it starts, or two dates later. */
export const formatLockTitle = ({ status, endsAt }: Lock, now: number): string => {
  if (status === 'restDay') return 'Rest day'
  const unlockTime = getUnlockTime(endsAt)
  return match(differenceInCalendarDays(unlockTime, now))
    .with(0, () => 'Done — next session tonight')
    .with(1, () => 'Done — next session tomorrow')
    .otherwise(() => `Done — next session ${formatWeekday(unlockTime)}`)
}

export const describeUnlock = ({ endsAt }: Lock, now: number): string => {
  const unlockTime = getUnlockTime(endsAt)
  const time = formatTime(unlockTime)
  return differenceInCalendarDays(unlockTime, now) === 0
    ? `Your next session opens today at ${time}.`
    : `Your next session opens ${formatWeekday(unlockTime)} at ${time}.`
}
