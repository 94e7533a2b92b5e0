import { t } from '@lingui/core/macro'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatNumber } from '@/mobile/text/locale-format'
import type { ColorToken } from '@/mobile/theme/palettes'
import { Row } from '@/mobile/ui/ds/layout'
import { Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon } from '@/mobile/ui/ds/typography'

import { describeComparison, type PeriodReport } from './period-text'

/** A decrease is not an error, so it takes `textMuted` instead of `danger`. */
const ChangeLabel = ({ change }: { change: number }): ReactElement => {
  if (change === 0) return <Footnote>{t`No change`}</Footnote>
  const color = change > 0 ? 'success' : 'textMuted'
  const amount = formatNumber(Math.abs(change))
  return (
    <Row gap="xs">
      <Icon glyph={change > 0 ? ArrowUp : ArrowDown} color={color} size={14} />
      <Footnote color={color}>
        {change > 0
          ? t({ message: `${amount} more`, comment: 'Than in the period before.' })
          : t({ message: `${amount} fewer`, comment: 'Than in the period before.' })}
      </Footnote>
    </Row>
  )
}

type TotalKey = keyof PeriodReport['totals']

/** In these totals, 0 means that the period has no value to compare. */
const OPTIONAL_TOTAL_KEYS: TotalKey[] = ['bestSetReps', 'averageReps']

export const PeriodTotals = ({ report: { totals, comparison } }: { report: PeriodReport }): ReactElement => {
  const renderTotal = (key: TotalKey, label: string, color?: ColorToken): ReactElement => {
    const isComparable =
      comparison && (!OPTIONAL_TOTAL_KEYS.includes(key) || (totals[key] > 0 && comparison.totals[key] > 0))
    return (
      <View style={styles.total}>
        <View>
          <Statistic label={label} value={formatNumber(totals[key])} color={color} />
        </View>
        {isComparable && <ChangeLabel change={totals[key] - comparison.totals[key]} />}
      </View>
    )
  }
  return (
    <>
      {comparison && <Footnote>{describeComparison(comparison)}</Footnote>}
      <StatisticGrid>
        {renderTotal('totalReps', t`Total reps`, 'accentText')}
        {renderTotal('sessionCount', t`Sessions`)}
        {renderTotal('bestSetReps', t`Best set`)}
        {renderTotal('averageReps', t`Reps per session`)}
      </StatisticGrid>
    </>
  )
}

const styles = StyleSheet.create({ total: { minWidth: '47%', maxWidth: '100%' } })
