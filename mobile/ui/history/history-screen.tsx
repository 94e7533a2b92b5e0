import { t } from '@lingui/core/macro'
import type { LucideIcon } from 'lucide-react-native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import FileDown from 'lucide-react-native/icons/file-down'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { parseLocalDate, toLocalDate, toMonthKey, type LocalDate, type MonthKey } from '@/mobile/domain/time/local-date'
import { formatWeekdayAndDate } from '@/mobile/text/locale-format'
import { SPACING } from '@/mobile/theme/tokens'
import { EmptyHistoryIllustration } from '@/mobile/ui/art/empty-history-illustration'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton, Touchable } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { PageFrame, PageHeader, Row, SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Icon, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { MonthCalendar } from './calendar/month-calendar'
import { SessionList } from './session-list'

const getViewOptions = (): { value: 'list' | 'calendar'; label: string }[] => [
  { value: 'list', label: t`List` },
  { value: 'calendar', label: t`Calendar` },
]

type HistoryActionProps = { glyph: LucideIcon; label: string; onPress: () => void }

const HistoryAction = ({ glyph, label, onPress }: HistoryActionProps): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} style={styles.action}>
    <Row gap="sm">
      <Icon glyph={glyph} color="accentText" size={18} />
      <Emphasis color="accentText">{label}</Emphasis>
    </Row>
  </Touchable>
)

const EmptyHistory = (): ReactElement => {
  const navigation = useRootNavigation()
  return (
    <Stack gap="xl" style={styles.emptyHistory}>
      <IllustrationFrame>
        <EmptyHistoryIllustration />
      </IllustrationFrame>
      <Paragraph isCentered>{t`No sessions yet — start today’s workout.`}</Paragraph>
      <FilledButton label={t`Go to Today`} onPress={() => navigation.navigate('Home', { screen: 'Today' })} />
    </Stack>
  )
}

/** What the calendar lists below it: the selected day, else the whole month. */
type CalendarSelection = { monthKey: MonthKey; localDate: LocalDate | null }

export const HistoryScreen = (): ReactElement => {
  const navigation = useRootNavigation()
  const currentMonthKey = toMonthKey(toLocalDate(useToday().computedAt))
  const [calendar, setCalendar] = useState<CalendarSelection | null>(null)
  const localDate = calendar?.localDate
  const selectMonth = (monthKey: MonthKey): void => setCalendar({ monthKey, localDate: null })
  const addAction = (
    <HistoryAction
      glyph={CalendarPlus}
      label={t`Add a past workout`}
      onPress={() => navigation.navigate('AddWorkout', localDate ? { localDate } : undefined)}
    />
  )

  const header = (
    <Stack>
      <PageHeader title={t`History`} subtitle={t`Every session you’ve done`} />
      <RadioGroup
        label={t`View`}
        options={getViewOptions()}
        value={calendar ? 'calendar' : 'list'}
        onChange={view => (view === 'list' ? setCalendar(null) : selectMonth(calendar?.monthKey ?? currentMonthKey))}
      />
      {calendar && (
        <MonthCalendar
          selectedDate={calendar.localDate}
          onSelectDate={date => setCalendar({ ...calendar, localDate: date })}
          onMonthChange={selectMonth}
        />
      )}
      <SpreadRow style={styles.actions}>
        {addAction}
        {localDate ? (
          <Overline>{formatWeekdayAndDate(parseLocalDate(localDate))}</Overline>
        ) : (
          <HistoryAction glyph={FileDown} label={t`Import history`} onPress={() => navigation.navigate('Import')} />
        )}
      </SpreadRow>
    </Stack>
  )
  const emptyText = localDate ? t`No sessions on this day.` : t`No sessions in this month.`
  return (
    <PageFrame>
      <SessionList
        filter={calendar && (localDate ? { localDate } : { monthKey: calendar.monthKey })}
        header={header}
        emptyState={calendar ? <Footnote>{emptyText}</Footnote> : <EmptyHistory />}
      />
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACING.xs },
  action: { maxWidth: '100%' },
  emptyHistory: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg },
})
