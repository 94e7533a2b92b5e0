import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

const formatChange = (repChange: number): string => {
  if (repChange === 0) return t`No change`
  return repChange > 0 ? `+${repChange}` : `−${-repChange}`
}

type ChangeFigureProps = {
  repChange: number
  caption: string
  /** Replaces the figure and `caption` for a screen reader. */
  spokenLabel?: string
}

export const ChangeFigure = ({ repChange, caption, spokenLabel }: ChangeFigureProps): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={spokenLabel ?? `${formatChange(repChange)} ${caption}`}
    style={styles.figure}
  >
    <Numeral color={repChange > 0 ? 'success' : 'textMuted'}>{formatChange(repChange)}</Numeral>
    <Footnote>{caption}</Footnote>
  </View>
)

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } })
