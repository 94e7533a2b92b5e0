import { t } from '@lingui/core/macro'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { match } from 'ts-pattern'

import { getReadyTime, type Cooldown } from '@/mobile/domain/plan/cooldown'

import { formatTime, formatWeekday } from './locale-format'

/** Around a change of daylight saving, a cooldown can end on the date on which it starts, or two dates later. */
export const formatCooldownTitle = ({ status, endsAt }: Cooldown, now: number): string => {
  if (status === 'restDay') return t`Rest day`
  const readyTime = getReadyTime(endsAt)
  return match(differenceInCalendarDays(readyTime, now))
    .with(0, () => t`Done — next session tonight`)
    .with(1, () => t`Done — next session tomorrow`)
    .otherwise(() => t`Done — next session ${{ weekday: formatWeekday(readyTime) }}`)
}

export const describeReadyTime = ({ endsAt }: Cooldown, now: number): string => {
  const readyTime = getReadyTime(endsAt)
  const time = formatTime(readyTime)
  return differenceInCalendarDays(readyTime, now) === 0
    ? t`Your next workout opens today at ${time}.`
    : t`Your next workout opens ${{ weekday: formatWeekday(readyTime) }} at ${time}.`
}
