import { t } from '@lingui/core/macro'
import { addDays } from 'date-fns/addDays'
import { daysInWeek } from 'date-fns/constants'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { toLocalDate, type LocalDate } from '@/mobile/domain/time/local-date'
import { formatWeekdayInitial } from '@/mobile/text/locale-format'
import { SPACING } from '@/mobile/theme/tokens'
import { Fill } from '@/mobile/ui/ds/layout'
import { Overline } from '@/mobile/ui/ds/typography'

import { DayCell, type CalendarDay } from './day-cell'

export type DateSelection = { selectedDate: LocalDate | null; onSelectDate: (localDate: LocalDate) => void }

type MonthGridProps = DateSelection & { monthStart: Date; today: LocalDate; days: CalendarDay[] }

/** Weeks run from Monday to Sunday in every locale, as they do for the streak. */
const listWeeks = (monthStart: Date): Date[][] =>
  eachWeekOfInterval({ start: monthStart, end: endOfMonth(monthStart) }, { weekStartsOn: 1 }).map(monday =>
    Array.from({ length: daysInWeek }, (_, dayIndex) => addDays(monday, dayIndex))
  )

export const MonthGrid = ({ monthStart, today, days, selectedDate, onSelectDate }: MonthGridProps): ReactElement => {
  const weeks = listWeeks(monthStart)
  const renderDate = (date: Date): ReactElement => {
    const localDate = toLocalDate(date)
    if (date.getMonth() !== monthStart.getMonth()) return <Fill key={localDate} />
    const day = days.find(calendarDay => calendarDay.localDate === localDate)
    return (
      <DayCell
        key={localDate}
        date={date}
        day={day}
        isToday={localDate === today}
        isFuture={localDate > today && !day}
        isSelected={localDate === selectedDate}
        onPress={() => onSelectDate(localDate)}
      />
    )
  }
  return (
    <View role="radiogroup" aria-label={t`Day`} testID="month-grid">
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {getElementAt(weeks, 0).map(date => (
          <Fill key={date.getDay()}>
            <Overline isCentered>{formatWeekdayInitial(date)}</Overline>
          </Fill>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map(renderDate)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
})
