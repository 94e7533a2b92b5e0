import type { ReactElement } from 'react'
import { View } from 'react-native'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { MilestoneTrack } from '@/mobile/ui/components/milestone-track'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral, Numeral, Overline } from '@/mobile/ui/ds/typography'

type GoalCardProps = { bestSetReps: number; initialTestReps: number }

export const GoalCard = ({ bestSetReps, initialTestReps }: GoalCardProps): ReactElement => {
  const gainedReps = bestSetReps - initialTestReps
  return (
    <Card>
      <SpreadRow>
        <View accessible role="group" aria-label={`Best set, ${bestSetReps} of ${GOAL_REPS}`}>
          <Overline>Best set</Overline>
          <HeroNumeral>
            {bestSetReps}
            <Numeral color="textMuted"> / {GOAL_REPS}</Numeral>
          </HeroNumeral>
        </View>
        {gainedReps > 0 && (
          <View accessible role="group" aria-label={`${gainedReps} more than your first test`}>
            <Numeral color="success">+{gainedReps}</Numeral>
            <Footnote>since your first test</Footnote>
          </View>
        )}
      </SpreadRow>
      <MilestoneTrack bestSetReps={bestSetReps} />
    </Card>
  )
}
