import { addDays } from 'date-fns/addDays'
import { minutesInHour } from 'date-fns/constants'
import { getISODay } from 'date-fns/getISODay'
import { set } from 'date-fns/set'

import type { Settings } from '../settings/settings'
import { toLocalDate, type LocalDate } from '../time/local-date'

/** Reminders are one-off notifications, renewed whenever the app runs. iOS holds at most 64 pending ones. */
export const REMINDER_HORIZON_DAYS = 28

type TrainingState = { lockEndsAt: number | null; lastSessionDate: LocalDate | null; now: number }

/** The coming reminder times, without those during the lock or on the date of the last completed plan session. */
export const listReminderTimes = (
  settings: Settings,
  { lockEndsAt, lastSessionDate, now }: TrainingState
): number[] => {
  const hours = Math.floor(settings.reminderMinuteOfDay / minutesInHour)
  const minutes = settings.reminderMinuteOfDay % minutesInHour
  return Array.from({ length: REMINDER_HORIZON_DAYS }, (_, dayOffset) =>
    set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime()
  ).filter(
    time =>
      time > now &&
      time >= (lockEndsAt ?? now) &&
      settings.reminderWeekdays.includes(getISODay(time)) &&
      toLocalDate(time) !== lastSessionDate
  )
}
