import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Footnote, HeroNumeral, Numeral, Overline } from '@/mobile/ui/ds/typography'

type BestSetGainProps = { bestSetReps: number; initialTestReps: number | null }

/** The best set against the goal, and its gain over the first test when there is one. */
export const BestSetGain = ({ bestSetReps, initialTestReps }: BestSetGainProps): ReactElement => {
  const gainedReps = bestSetReps - (initialTestReps ?? bestSetReps)
  return (
    <SpreadRow>
      <View accessible role="group" aria-label={t`Best set, ${bestSetReps} of ${GOAL_REPS}`} style={styles.figure}>
        <Overline>{t`Best set`}</Overline>
        <HeroNumeral>
          {bestSetReps}
          <Numeral color="textMuted"> / {GOAL_REPS}</Numeral>
        </HeroNumeral>
      </View>
      {gainedReps > 0 && (
        <View
          accessible
          role="group"
          aria-label={plural(gainedReps, { one: '# more than your first test', other: '# more than your first test' })}
          style={styles.figure}
        >
          <Numeral color="success">+{gainedReps}</Numeral>
          <Footnote>{t({ message: 'since your first test', comment: 'Under a gain such as +15.' })}</Footnote>
        </View>
      )}
    </SpreadRow>
  )
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } })
