import { millisecondsInMinute } from 'date-fns/constants'

import { getActiveLocale } from './active-locale'
import { replaceMissingGlyphs } from './missing-glyphs'

type Formatter = (value: number) => string
type TimeFormatter = (time: number | Date) => string

/** Constructing an `Intl` formatter is slow on Hermes, so each is built once per locale, on first use. */
const createFormatter = (createFormat: (formatTag: string) => { format: Formatter }): Formatter => {
  const formats = new Map<string, { format: Formatter }>()
  return value => {
    const { formatTag } = getActiveLocale()
    const intlFormat = formats.get(formatTag) ?? createFormat(formatTag)
    formats.set(formatTag, intlFormat)
    return replaceMissingGlyphs(intlFormat.format(value))
  }
}

export const formatNumber = createFormatter(formatTag => new Intl.NumberFormat(formatTag))

/** `currency` is an ISO 4217 code. */
export const formatCurrency = (amount: number, currency: string): string =>
  replaceMissingGlyphs(amount.toLocaleString(getActiveLocale().formatTag, { style: 'currency', currency }))

/**
 * A cached `Intl.DateTimeFormat` keeps the time zone of its construction. Formatting the local wall-clock time as UTC
 * keeps the cache valid when the device changes zone.
 */
const createTimeFormatter = (options: Intl.DateTimeFormatOptions): TimeFormatter => {
  const formatUtc = createFormatter(formatTag => new Intl.DateTimeFormat(formatTag, { ...options, timeZone: 'UTC' }))
  return time => {
    const date = new Date(time)
    return formatUtc(date.getTime() - date.getTimezoneOffset() * millisecondsInMinute)
  }
}

export const formatTime = createTimeFormatter({ hour: 'numeric', minute: '2-digit' })
export const formatTimeWithSeconds = createTimeFormatter({ hour: 'numeric', minute: '2-digit', second: '2-digit' })
export const formatDate = createTimeFormatter({ day: 'numeric', month: 'short', year: 'numeric' })
export const formatFullDate = createTimeFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' })
export const formatDayAndMonth = createTimeFormatter({ day: 'numeric', month: 'short' })
export const formatWeekdayAndDate = createTimeFormatter({ weekday: 'short', day: 'numeric', month: 'short' })
export const formatDayOfMonth = createTimeFormatter({ day: 'numeric' })
export const formatWeekday = createTimeFormatter({ weekday: 'long' })
export const formatShortWeekday = createTimeFormatter({ weekday: 'short' })
export const formatWeekdayInitial = createTimeFormatter({ weekday: 'narrow' })
export const formatMonthAndYear = createTimeFormatter({ month: 'long', year: 'numeric' })
export const formatMonthInitial = createTimeFormatter({ month: 'narrow' })
export const formatYear = createTimeFormatter({ year: 'numeric' })
