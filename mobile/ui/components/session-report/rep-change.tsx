import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SessionReport } from '@/mobile/ui/data/use-session-report'
import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

const formatChange = (repChange: number): string => {
  if (repChange === 0) return t`No change`
  return repChange > 0 ? `+${repChange}` : `−${-repChange}`
}

const ChangeFigure = ({ repChange, caption }: { repChange: number; caption: string }): ReactElement => (
  <View accessible role="group" aria-label={`${formatChange(repChange)} ${caption}`} style={styles.change}>
    <Numeral color={repChange > 0 ? 'success' : 'textMuted'}>{formatChange(repChange)}</Numeral>
    <Footnote>{caption}</Footnote>
  </View>
)

/** The change since last time. A single set without one, such as an extra set, shows the gain of its record. */
export const RepChange = ({
  report: { session, repChange, highlights },
}: {
  report: SessionReport
}): ReactElement | null => {
  if (repChange !== null) {
    return (
      <ChangeFigure
        repChange={repChange}
        caption={t({ message: 'since last time', comment: 'Under a change in reps, such as +4.' })}
      />
    )
  }
  const [record] = highlights
  if (session.sets.length > 1 || record?.type !== 'bestSet' || record.previousReps === 0) return null
  return (
    <ChangeFigure
      repChange={record.reps - record.previousReps}
      caption={t({ message: 'on your old record', comment: 'Under a gain in reps, such as +4.' })}
    />
  )
}

const styles = StyleSheet.create({ change: { maxWidth: '100%' } })
