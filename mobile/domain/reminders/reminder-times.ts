import { addDays } from 'date-fns/addDays'
import { minutesInHour } from 'date-fns/constants'
import { getHours } from 'date-fns/getHours'
import { getISODay } from 'date-fns/getISODay'
import { isSameDay } from 'date-fns/isSameDay'
import { set } from 'date-fns/set'

import { getAvailability, type StartConditions } from '../plan/availability'
import { getReadyTime } from '../plan/cooldown'
import type { Settings } from '../settings/settings'
import { toLocalDate, type LocalDate } from '../time/local-date'

/** Reminders are one-off notifications, renewed whenever the app runs. iOS holds at most 64 pending ones. */
export const REMINDER_HORIZON_DAYS = 28

/** A reminder is not postponed to this hour or later. */
const QUIET_START_HOUR = 22

type TrainingState = StartConditions & { lastSessionDate: LocalDate | null; now: number }

const postponeToReadyTime = (time: number, cooldownEndsAt: number | null): number => {
  if (cooldownEndsAt === null || cooldownEndsAt <= time) return time
  const readyTime = getReadyTime(cooldownEndsAt)
  return isSameDay(readyTime, time) && getHours(readyTime) < QUIET_START_HOUR ? readyTime : time
}

/** The coming reminder times at which a session can start, except on the date of the last completed plan session. */
export const listReminderTimes = (settings: Settings, state: TrainingState): number[] => {
  const hours = Math.floor(settings.reminderMinuteOfDay / minutesInHour)
  const minutes = settings.reminderMinuteOfDay % minutesInHour
  return Array.from({ length: REMINDER_HORIZON_DAYS }, (_, dayOffset) =>
    set(addDays(state.now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime()
  )
    .map(time => postponeToReadyTime(time, state.cooldownEndsAt))
    .filter(
      time =>
        time > state.now &&
        getAvailability(state, time) === 'ready' &&
        settings.reminderWeekdays.includes(getISODay(time)) &&
        toLocalDate(time) !== state.lastSessionDate
    )
}
