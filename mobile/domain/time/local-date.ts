import { daysInWeek, millisecondsInDay } from 'date-fns/constants'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A calendar date as `yyyy-MM-dd`. It has no time zone, and sorts chronologically as text. */
export type LocalDate = string

/** A calendar month as `yyyy-MM`. */
export type MonthKey = string

/** 1 January 1970 was a Thursday, three days after the Monday that starts week 0. */
const EPOCH_WEEKDAY_OFFSET = 3

/** The date of `time` in the device's current time zone. */
export const toLocalDate = (time: number | Date): LocalDate => lightFormat(time, 'yyyy-MM-dd')

/** The start of `localDate` in the device's current time zone. */
export const parseLocalDate = (localDate: LocalDate): Date => parseISO(localDate)

export const toMonthKey = (localDate: LocalDate): MonthKey => localDate.slice(0, 'yyyy-MM'.length)

/** Numbers Monday-to-Sunday weeks consecutively, independent of locale and time zone. */
export const getWeekIndex = (localDate: LocalDate): number =>
  Math.floor((Date.parse(localDate) / millisecondsInDay + EPOCH_WEEKDAY_OFFSET) / daysInWeek)
