import type { LucideIcon } from 'lucide-react-native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import FileDown from 'lucide-react-native/icons/file-down'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { parseLocalDate, toLocalDate, type LocalDate } from '@/mobile/domain/time/local-date'
import { formatFullDate } from '@/mobile/text/locale-format'
import { SPACING } from '@/mobile/theme/tokens'
import { EmptyHistoryIllustration } from '@/mobile/ui/art/empty-history-illustration'
import { useToday } from '@/mobile/ui/data/use-today'
import { BorderedButton, FilledButton, Touchable } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { PageFrame, PageHeader, Row, SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Icon, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { MonthCalendar } from './calendar/month-calendar'
import { SessionList } from './session-list'

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const

const ADD_LABEL = 'Add a past workout'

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
      <Paragraph isCentered>No sessions yet — start today’s workout.</Paragraph>
      <FilledButton label="Go to Today" onPress={() => navigation.navigate('Home', { screen: 'Today' })} />
    </Stack>
  )
}

export const HistoryScreen = (): ReactElement => {
  const navigation = useRootNavigation()
  const today = toLocalDate(useToday().computedAt)
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('list')
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null)
  const localDate = view === 'calendar' ? (chosenDate ?? today) : undefined
  const addWorkout = (): void => navigation.navigate('AddWorkout', localDate ? { localDate } : undefined)

  const header = (
    <Stack>
      <PageHeader title="History" subtitle="Every session you’ve done" />
      <RadioGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {localDate ? (
        <>
          <MonthCalendar selectedDate={localDate} onSelectDate={setChosenDate} />
          <Overline aria-live="polite">{formatFullDate(parseLocalDate(localDate))}</Overline>
        </>
      ) : (
        <SpreadRow style={styles.actions}>
          <HistoryAction glyph={CalendarPlus} label={ADD_LABEL} onPress={addWorkout} />
          <HistoryAction glyph={FileDown} label="Import history" onPress={() => navigation.navigate('Import')} />
        </SpreadRow>
      )}
    </Stack>
  )
  return (
    <PageFrame>
      <SessionList
        localDate={localDate}
        header={header}
        emptyState={
          localDate ? <Footnote style={styles.emptyDay}>No sessions on this day.</Footnote> : <EmptyHistory />
        }
        footer={
          localDate && (
            <View style={styles.footer}>
              <BorderedButton label={ADD_LABEL} onPress={addWorkout} />
            </View>
          )
        }
      />
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACING.xs },
  action: { maxWidth: '100%' },
  emptyHistory: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg },
  emptyDay: { paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.md },
})
