import { t } from '@lingui/core/macro'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { match } from 'ts-pattern'

import { getUnlockTime, type Lock } from '@/mobile/domain/plan/lock'

import { formatTime, formatWeekday } from './locale-format'

/** Around a change of daylight saving, a lock can end on the date on which it starts, or two dates later. */
export const formatLockTitle = ({ status, endsAt }: Lock, now: number): string => {
  if (status === 'restDay') return t`Rest day`
  const unlockTime = getUnlockTime(endsAt)
  return match(differenceInCalendarDays(unlockTime, now))
    .with(0, () => t`Done — next session tonight`)
    .with(1, () => t`Done — next session tomorrow`)
    .otherwise(() => t`Done — next session ${{ weekday: formatWeekday(unlockTime) }}`)
}

export const describeUnlock = ({ endsAt }: Lock, now: number): string => {
  const unlockTime = getUnlockTime(endsAt)
  const time = formatTime(unlockTime)
  return differenceInCalendarDays(unlockTime, now) === 0
    ? t`Your next session opens today at ${time}.`
    : t`Your next session opens ${{ weekday: formatWeekday(unlockTime) }} at ${time}.`
}
