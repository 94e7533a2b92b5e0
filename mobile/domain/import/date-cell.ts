import { millisecondsInSecond, secondsInDay } from 'date-fns/constants'
import { isValid } from 'date-fns/isValid'
import { de } from 'date-fns/locale/de'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { fr } from 'date-fns/locale/fr'
import { it } from 'date-fns/locale/it'
import { pt } from 'date-fns/locale/pt'
import { parse } from 'date-fns/parse'

import { MAX_LABEL_LENGTH } from './vocabulary'

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst'

/** `fields` are the day, month and year in the cell's order. `time` is as `parse` reads it with `timeFormat`. */
type DateTokens = { fields: [string, string, string]; time: string; timeFormat: string }

/** The languages of month names. Each adds about 6 kB to the bundle. */
const MONTH_LOCALES = [enUS, de, es, fr, it, pt]

const TIME_PATTERN =
  /t?(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b\.?)?(?: ?(?:gmt|utc)?[+-]\d\d?(?::?\d\d)?| ?(z|utc)\b)?/
const CONNECTIVE_PATTERN = /^(st|nd|rd|th|er|o|of|de|del)$/
/** Days since 30 December 1899, as a spreadsheet stores a date. The pattern covers 1982 to 2064. */
const SERIAL_PATTERN = /^[345]\d{4}([.,]\d+)?$/
const SERIAL_EPOCH = Date.UTC(1899, 11, 30)

const isDigits = (token: string): boolean => /^\d+$/.test(token)

/** Rewrites a serial number, or `yyyyMMdd`, in ISO 8601. */
const expandNumericDate = (text: string): string => {
  if (!SERIAL_PATTERN.test(text)) return text.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
  const seconds = Math.round(Number(text.replace(',', '.')) * secondsInDay)
  return new Date(SERIAL_EPOCH + seconds * millisecondsInSecond).toISOString().slice(0, -'.000Z'.length)
}

const splitTime = (text: string): Omit<DateTokens, 'fields'> => {
  const [, hours = '0', minutes = '0', seconds = '0', dayPeriod, utcMarker] = TIME_PATTERN.exec(text) ?? []
  // Spreadsheets write midnight for a date without a time.
  const isMidnight = Number(hours) === (dayPeriod === 'a' ? 12 : 0) && Number(minutes) + Number(seconds) === 0
  if (isMidnight) return { time: '', timeFormat: '' }
  // A numeric offset is ignored: the time before it is already the trainee's local time.
  return {
    time: ` ${hours}:${minutes}:${seconds}${dayPeriod ? ` ${dayPeriod}m` : ''}${utcMarker ? ' Z' : ''}`,
    timeFormat: `${dayPeriod ? ' h:m:s a' : ' H:m:s'}${utcMarker ? ' X' : ''}`,
  }
}

/** Drops separators, weekdays and ordinal suffixes. Null when `cell` does not have the shape of a date. */
const tokenizeDate = (cell: string): DateTokens | null => {
  if (cell.length > MAX_LABEL_LENGTH) return null
  const text = expandNumericDate(cell.normalize('NFKC')).toLowerCase()
  const tokens = (text.replace(TIME_PATTERN, ' ').match(/\d+|[a-z\u00e0-\u04ff]+/g) ?? []).filter(
    token => !CONNECTIVE_PATTERN.test(token)
  )
  const numbers = tokens.filter(isDigits)
  const endIndex = tokens.findLastIndex(isDigits) + 1
  const [first, second, third] = tokens.slice(Math.max(0, endIndex - 3), endIndex)
  if (!first || !second || !third || numbers.length < 2 || endIndex > 5) return null
  const fields: DateTokens['fields'] = [first, second, third]
  const hasYear = /^\d{4}$/.test(first) || third.length === 2 || third.length === 4
  return hasYear && fields.filter(isDigits).length === numbers.length ? { fields, ...splitTime(text) } : null
}

const selectDateFormat = ([first, second, third]: DateTokens['fields'], order: DateOrder): string => {
  const year = third.length === 2 ? 'yy' : 'y'
  if (!isDigits(first)) return `MMMM d ${year}`
  if (first.length === 4) return isDigits(second) ? 'y M d' : 'y MMMM d'
  if (!isDigits(second)) return `d MMMM ${year}`
  return { dayFirst: `d M ${year}`, monthFirst: `M d ${year}`, yearFirst: 'yy M d' }[order]
}

export type CellDate = { time: number; hasTimeOfDay: boolean }

/** `order` applies only when `cell` is ambiguous. `now` gives the century of a two-digit year. */
export const parseDateCell = (cell: string, order: DateOrder, now: number): CellDate | null => {
  const tokens = tokenizeDate(cell)
  if (!tokens) return null
  const format = selectDateFormat(tokens.fields, order) + tokens.timeFormat
  for (const locale of format.includes('MMMM') ? MONTH_LOCALES : [enUS]) {
    const date = parse(tokens.fields.join(' ') + tokens.time, format, now, { locale })
    if (isValid(date)) return { time: date.getTime(), hasTimeOfDay: tokens.time !== '' }
  }
  return null
}

/** A number or a list, such as "12, 10, 10", is a date only in a column whose heading says so. */
export const isNumberList = (cell: string): boolean => /^[\d,+ ]*(\.\d+)?$/.test(cell)

const REFERENCE_TIME = Date.UTC(2020, 0)

export const isDateCell = (cell: string): boolean =>
  (['dayFirst', 'monthFirst'] as const).some(order => parseDateCell(cell, order, REFERENCE_TIME))

export const isDateWithoutYear = (cell: string): boolean => !isNumberList(cell) && isDateCell(`${cell} 2020`)

export type DateOrderEvidence = {
  /** More than one when the cells do not settle the order, or contradict each other. */
  dateOrders: [DateOrder, ...DateOrder[]]
  /** A cell that those orders read differently. */
  exampleCell: string
}

export const inferDateOrders = (distinctCells: readonly string[]): DateOrderEvidence => {
  const dates = distinctCells.flatMap(cell => {
    const fields = tokenizeDate(cell)?.fields
    if (!fields?.every(isDigits) || fields[0].length > 2) return []
    const [first, second] = [Number(fields[0]), Number(fields[1])]
    return Math.min(first, second) <= 12 && Math.max(first, second) <= 31 ? { cell, fields, first, second } : []
  })
  const countDistinctFields = (index: number): number => new Set(dates.map(({ fields }) => fields[index])).size
  const hasDayFirstDate = dates.some(({ first }) => first > 12)
  const hasMonthFirstDate = dates.some(({ second }) => second > 12)
  const ambiguousDate = dates.find(({ first, second }) => first !== second && first <= 12 && second <= 12)

  const dateOrders: DateOrderEvidence['dateOrders'] = [
    hasMonthFirstDate && !hasDayFirstDate ? 'monthFirst' : 'dayFirst',
  ]
  if (hasDayFirstDate === hasMonthFirstDate && (hasDayFirstDate || ambiguousDate)) dateOrders.push('monthFirst')
  // In a log, the day changes more often than the year.
  const isTwoDigitPadded = dates.every(({ fields }) => fields.every(field => field.length === 2))
  if (isTwoDigitPadded && !hasMonthFirstDate && countDistinctFields(0) < countDistinctFields(2)) {
    dateOrders.push('yearFirst')
  }
  return { dateOrders, exampleCell: (ambiguousDate ?? dates[0])?.cell ?? '' }
}
