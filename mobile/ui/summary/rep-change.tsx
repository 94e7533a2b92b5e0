import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

const formatChange = (repChange: number): string => {
  if (repChange === 0) return t`No change`
  return repChange > 0 ? `+${repChange}` : `−${-repChange}`
}

export const RepChange = ({ repChange }: { repChange: number }): ReactElement => {
  const caption = t({ message: 'since last time', comment: 'Under a change in reps, such as +4.' })
  return (
    <View accessible role="group" aria-label={`${formatChange(repChange)} ${caption}`} style={styles.change}>
      <Numeral color={repChange > 0 ? 'success' : 'textMuted'}>{formatChange(repChange)}</Numeral>
      <Footnote>{caption}</Footnote>
    </View>
  )
}

const styles = StyleSheet.create({ change: { maxWidth: '100%' } })
