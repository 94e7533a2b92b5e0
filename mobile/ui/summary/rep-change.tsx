import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

const formatChange = (repChange: number): string => {
  if (repChange === 0) return t`No change`
  return repChange > 0 ? `+${repChange}` : `−${-repChange}`
}

export const RepChange = ({ session, repChange }: { session: Session; repChange: number }): ReactElement => {
  const caption = getKindRules(session).isTest
    ? t({ message: 'since your last test', comment: 'Under a change such as +4.' })
    : t({ message: 'since your last workout', comment: 'Under a change such as +4.' })
  return (
    <View accessible role="group" aria-label={`${formatChange(repChange)} ${caption}`} style={styles.change}>
      <Numeral color={repChange > 0 ? 'success' : 'textMuted'}>{formatChange(repChange)}</Numeral>
      <Footnote>{caption}</Footnote>
    </View>
  )
}

const styles = StyleSheet.create({ change: { maxWidth: '100%' } })
