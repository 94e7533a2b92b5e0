import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { CountUp } from '@/mobile/ui/ds/motion'
import { Numeral, Overline } from '@/mobile/ui/ds/typography'

import { ChangeFigure } from './change-figure'

type BestSetGainProps = { bestSetReps: number; initialTestReps: number | null }

/** The best set against the goal, and its gain over the first test when there is one. */
export const BestSetGain = ({ bestSetReps, initialTestReps }: BestSetGainProps): ReactElement => {
  const gainedReps = bestSetReps - (initialTestReps ?? bestSetReps)
  return (
    <SpreadRow>
      <Row
        accessible
        role="group"
        aria-label={t`Best set, ${bestSetReps} of ${GOAL_REPS}`}
        gap="sm"
        style={[styles.figure, styles.wrapping]}
      >
        <CountUp value={bestSetReps} initialValue={bestSetReps - Math.max(0, gainedReps)} />
        <View style={styles.figure}>
          <Overline>{t`Best set`}</Overline>
          <Numeral color="textMuted">/ {GOAL_REPS}</Numeral>
        </View>
      </Row>
      {gainedReps > 0 && (
        <ChangeFigure
          repChange={gainedReps}
          caption={t({ message: 'since your first test', comment: 'Under a gain such as +15.' })}
          spokenLabel={plural(gainedReps, { one: '# more than your first test', other: '# more than your first test' })}
        />
      )}
    </SpreadRow>
  )
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' }, wrapping: { flexWrap: 'wrap' } })
