import { lightFormat } from 'date-fns/lightFormat'
import { expect, it, vi } from 'vitest'

import { parseDateCell } from '@/mobile/domain/import/date-cell'

const formatCell = cell => {
  const date = parseDateCell(cell, 'dayFirst', Date.UTC(2027, 0))
  return date && lightFormat(date.time, date.hasTimeOfDay ? 'yyyy-MM-dd HH:mm:ss' : 'yyyy-MM-dd')
}

it.each([
  '2024-03-05',
  '2024/3/5',
  '20240305',
  '2024年3月5日',
  '２０２４-03-05',
  '5.3.2024',
  '05. 03. 2024.',
  '5/3/24',
  'Tue 5/3/2024',
  '2024-03-05 (Tue)',
  '05-Mar-24',
  '5MAR2024',
  'Tuesday, March 5th, 2024',
  '5. März 2024',
  'mar., 5 mars 2024',
  'terça-feira, 5 de março de 2024',
  '45356',
  '2024-03-05T00:00:00Z',
  '5/3/2024 12:00 AM',
])('reads %s as a date', cell => {
  vi.stubEnv('TZ', 'America/New_York')
  expect(formatCell(cell)).toBe('2024-03-05')
})

it.each([
  '2024-03-05 19:30:00',
  '2024-03-05T19:30:00.250+09:00',
  '2024-03-06T00:30:00Z',
  '5 Mar 2024, 19:30',
  'Mar 5, 2024 at 7:30\u202fPM',
  '45356,8125',
])('reads %s as a local time', cell => {
  vi.stubEnv('TZ', 'America/New_York')
  expect(formatCell(cell)).toBe('2024-03-05 19:30:00')
})

it.each(['en-GB', 'en-US', 'de', 'es', 'fr', 'it', 'pt-BR'])('reads every month name in %s', locale => {
  for (const month of ['short', 'long']) {
    const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2024, monthIndex, 9))
    const cells = dates.map(date => date.toLocaleDateString(locale, { day: 'numeric', month, year: 'numeric' }))
    expect(cells.map(formatCell)).toEqual(dates.map(date => lightFormat(date, 'yyyy-MM-dd')))
  }
})

it.each([
  '',
  'Total',
  '17',
  '5 Mar',
  'March 2024',
  '30/02/2024',
  '5/3/202',
  '5 Foo 2024',
  '1-5 Mar 2024',
  '1.2.3.2024',
])('does not read %j', cell => expect(formatCell(cell)).toBeNull())
