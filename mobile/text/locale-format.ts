type TimeFormatter = (time: number | Date) => string

/** Constructing an `Intl` formatter is slow on Hermes, so each is built once, on first use. */
let numberFormat: Intl.NumberFormat | undefined

export const formatNumber = (value: number): string => (numberFormat ??= new Intl.NumberFormat()).format(value)

/** `currencyCode` is an ISO 4217 code. */
export const formatCurrency = (amount: number, currencyCode: string): string =>
  new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(amount)

/** "1 rep", "1,200 reps". */
export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`

/**
 * A cached `Intl.DateTimeFormat` keeps the time zone of its construction. Formatting the local wall-clock time as UTC
 * keeps the cache valid when the device changes zone.
 */
const createTimeFormatter = (options: Intl.DateTimeFormatOptions): TimeFormatter => {
  let timeFormat: Intl.DateTimeFormat | undefined
  return time => {
    timeFormat ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' })
    const date = new Date(time)
    return timeFormat.format(date.getTime() - date.getTimezoneOffset() * 60_000)
  }
}

export const formatTime = createTimeFormatter({ hour: 'numeric', minute: '2-digit' })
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
