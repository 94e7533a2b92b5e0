import type { ReactElement } from 'react'
import { View } from 'react-native'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import type { Forecast } from '@/mobile/domain/progress/forecast'
import { describeForecastBasis, formatForecastRange } from '@/mobile/text/forecast-text'
import { MilestoneTrack } from '@/mobile/ui/components/milestone-track'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, Divider, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral, Numeral, Overline } from '@/mobile/ui/ds/typography'

const ForecastFigures = ({ forecast }: { forecast: Forecast }): ReactElement | null => {
  if (forecast.status !== 'projected') return null
  const { milestone, goal } = forecast
  return (
    <StatisticGrid>
      {milestone.reps < goal.reps && (
        <Statistic
          label={`Time to ${milestone.reps}`}
          value={formatForecastRange(milestone)}
          color="accentText"
          isHalfWidth
        />
      )}
      <Statistic label={`Time to ${goal.reps}`} value={formatForecastRange(goal)} isHalfWidth />
    </StatisticGrid>
  )
}

type GoalCardProps = { bestSetReps: number; initialTestReps: number; forecast: Forecast }

export const GoalCard = ({ bestSetReps, initialTestReps, forecast }: GoalCardProps): ReactElement => {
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
      <Divider />
      <ForecastFigures forecast={forecast} />
      <Footnote>{describeForecastBasis(forecast)}</Footnote>
    </Card>
  )
}
