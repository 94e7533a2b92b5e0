import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { addMonths } from 'date-fns/addMonths'
import { clamp } from 'date-fns/clamp'
import { daysInWeek, monthsInYear } from 'date-fns/constants'
import { startOfMonth } from 'date-fns/startOfMonth'
import type { LucideIcon } from 'lucide-react-native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { sumValues } from '@/mobile/domain/arrays'
import { MIN_WORKOUT_DATE } from '@/mobile/domain/import/past-workout'
import { parseLocalDate, toLocalDate, toMonthKey, type MonthKey } from '@/mobile/domain/time/local-date'
import { formatMonthAndYear } from '@/mobile/text/locale-format'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { getCardStyle } from '@/mobile/theme/shared-styles'
import { MIN_TARGET_SIZE, SPACING } from '@/mobile/theme/tokens'
import { QueryFallback } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { IconButton } from '@/mobile/ui/ds/buttons'
import { Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

import { LabeledMark } from '../history-marks'
import { formatMonthTotals } from '../month-text'
import { MonthGrid, type DateSelection } from './month-grid'

const getStepButtons = (): { label: string; glyph: LucideIcon; monthCount: number }[] => [
  { label: t`Previous year`, glyph: ChevronsLeft, monthCount: -monthsInYear },
  { label: t`Previous month`, glyph: ChevronLeft, monthCount: -1 },
  { label: t`Next month`, glyph: ChevronRight, monthCount: 1 },
  { label: t`Next year`, glyph: ChevronsRight, monthCount: monthsInYear },
]

const CARD_INSET = SPACING.xs + 1
/** In a narrower window the card spans the screen, so that each day stays as wide as it can be. */
const MIN_INSET_WINDOW_WIDTH = daysInWeek * MIN_TARGET_SIZE + 2 * (SPACING.xl + CARD_INSET)

type MonthCalendarProps = DateSelection & { onMonthChange?: (monthKey: MonthKey) => void }

/** A month of reps, records and tests. It is also the date picker, and opens on the month of `selectedDate`. */
export const MonthCalendar = ({ onMonthChange, ...selection }: MonthCalendarProps): ReactElement => {
  const styles = useStyles()
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH
  const today = toLocalDate(useToday().computedAt)
  const [monthStart, setMonthStart] = useState(() => startOfMonth(parseLocalDate(selection.selectedDate ?? today)))
  const query = useQuery({
    ...useApi().history.listCalendarDays.queryOptions({ monthKey: toMonthKey(toLocalDate(monthStart)) }),
    subscribed: useIsFocused(),
  })
  const days = query.data ?? []
  const totals = {
    sessionCount: sumValues(days.map(day => day.sessionCount)),
    totalReps: sumValues(days.map(day => day.totalReps)),
  }
  const monthRange = { start: parseLocalDate(MIN_WORKOUT_DATE), end: startOfMonth(parseLocalDate(today)) }

  const showMonth = (start: Date): void => {
    setMonthStart(start)
    onMonthChange?.(toMonthKey(toLocalDate(start)))
  }

  return (
    <View style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <SpreadRow style={styles.header}>
        <Heading aria-live="polite">{formatMonthAndYear(monthStart)}</Heading>
        <View style={styles.steps}>
          {getStepButtons().map(({ monthCount, ...button }) => {
            const targetStart = clamp(startOfMonth(addMonths(monthStart, monthCount)), monthRange)
            const isDisabled = targetStart.getTime() === monthStart.getTime()
            return (
              <IconButton key={monthCount} {...button} isDisabled={isDisabled} onPress={() => showMonth(targetStart)} />
            )
          })}
        </View>
      </SpreadRow>
      <MonthGrid {...selection} monthStart={monthStart} today={today} days={days} />
      {query.isError ? (
        <QueryFallback query={query} />
      ) : (
        <SpreadRow style={styles.footer}>
          <Footnote color="text">{query.data ? formatMonthTotals(totals) : t`Loading…`}</Footnote>
          <Row aria-hidden>
            <LabeledMark mark="test" />
            <LabeledMark mark="record" />
          </Row>
        </SpreadRow>
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  card: { ...getCardStyle(palette), padding: SPACING.xs },
  fullWidthCard: {
    marginHorizontal: -SPACING.xl,
    paddingHorizontal: 0,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { paddingLeft: SPACING.sm, columnGap: 0 },
  steps: { flexDirection: 'row', marginLeft: 'auto' },
  footer: { padding: SPACING.sm },
}))
