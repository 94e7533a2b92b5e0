import { t } from '@lingui/core/macro'
import { memo, useCallback } from 'react'
import { View } from 'react-native'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatWeekdayAndDate } from '@/mobile/text/locale-format'
import { getSessionStatus } from '@/mobile/text/session-status'
import { formatReps, formatSessionTitle } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { getCardStyle } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'
import { useActiveLocale } from '@/mobile/ui/data/use-active-locale'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { SwipeToDelete } from '@/mobile/ui/ds/controls'
import { Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Icon, Overline } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { getHistoryMarks, LabeledMark } from './history-marks'

type HistoryRowProps = ApiOutputs['history']['listSessions']['entries'][number] & {
  onDelete: (sessionId: string) => void
}

export const HistoryRow = memo(({ onDelete, ...entry }: HistoryRowProps) => {
  useActiveLocale()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const sessionId = entry.id
  const requestDeletion = useCallback(() => onDelete(sessionId), [onDelete, sessionId])
  const status = getSessionStatus(entry)
  const title = formatSessionTitle(entry)
  const dateText = formatWeekdayAndDate(parseLocalDate(entry.localDate))
  const repsText = formatReps(entry.totalReps)
  const labels = [title, repsText, dateText, status.label, entry.isRecord && getHistoryMarks().record.label]
  return (
    <View style={styles.item}>
      <SwipeToDelete onDelete={requestDeletion}>
        <Touchable
          aria-label={labels.filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'delete', label: t`Delete` }]}
          onAccessibilityAction={requestDeletion}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          style={styles.row}
        >
          <SpreadRow>
            <Row gap="sm" style={styles.group}>
              {getKindRules(entry).isTest && <Icon glyph={getHistoryMarks().test.glyph} color="accentText" size={18} />}
              <Emphasis>{title}</Emphasis>
            </Row>
            <Emphasis>{repsText}</Emphasis>
          </SpreadRow>
          <SpreadRow>
            <Footnote>{dateText}</Footnote>
            <SpreadRow style={styles.group}>
              {entry.isRecord && <LabeledMark mark="record" />}
              <Overline color={status.color}>{status.label}</Overline>
            </SpreadRow>
          </SpreadRow>
        </Touchable>
      </SwipeToDelete>
    </View>
  )
})

const useStyles = createStyleHook(palette => ({
  item: { paddingTop: SPACING.sm },
  group: { maxWidth: '100%' },
  row: { ...getCardStyle(palette), padding: SPACING.lg },
}))
