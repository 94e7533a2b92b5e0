import { memo, useCallback } from 'react'
import { View } from 'react-native'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatCount, formatMonthAndYear, formatWeekdayAndDate } from '@/mobile/text/locale-format'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { getSessionStatus } from '@/mobile/ui/components/session-status'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { SwipeToDelete } from '@/mobile/ui/ds/controls'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Heading, Overline } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

type HistoryRowProps = ApiOutputs['history']['listSessions']['entries'][number] & {
  isFirstOfMonth: boolean
  onDelete: (sessionId: string) => void
}

export const HistoryRow = memo(({ isFirstOfMonth, onDelete, ...entry }: HistoryRowProps) => {
  const styles = useStyles()
  const navigation = useRootNavigation()
  const sessionId = entry.id
  const requestDeletion = useCallback(() => onDelete(sessionId), [onDelete, sessionId])
  const date = parseLocalDate(entry.localDate)
  const status = getSessionStatus(entry)
  const [title, dateText, repsText] = [
    formatSessionTitle(entry),
    formatWeekdayAndDate(date),
    formatCount(entry.totalReps, 'rep'),
  ]
  return (
    <View style={styles.item}>
      {isFirstOfMonth && <Heading style={styles.month}>{formatMonthAndYear(date)}</Heading>}
      <SwipeToDelete onDelete={requestDeletion}>
        <Touchable
          aria-label={`${title}, ${repsText}, ${dateText}, ${status.label}`}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={requestDeletion}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          style={styles.row}
        >
          <SpreadRow>
            <Emphasis>{title}</Emphasis>
            <Emphasis>{repsText}</Emphasis>
          </SpreadRow>
          <SpreadRow>
            <Footnote>{dateText}</Footnote>
            <Overline color={status.color}>{status.label}</Overline>
          </SpreadRow>
        </Touchable>
      </SwipeToDelete>
    </View>
  )
})

const useStyles = createStyleHook(palette => ({
  item: { paddingTop: SPACING.sm },
  month: { paddingVertical: SPACING.sm },
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    userSelect: 'none',
  },
}))
