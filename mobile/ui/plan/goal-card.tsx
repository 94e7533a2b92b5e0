import type { ReactElement } from 'react'

import type { Forecast } from '@/mobile/domain/progress/forecast'
import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { MilestoneTrack } from '@/mobile/ui/components/progress/milestone-track'
import { Divider, HeroCard } from '@/mobile/ui/ds/surfaces'

type GoalCardProps = { bestSetReps: number; initialTestReps: number; forecast: Forecast }

export const GoalCard = ({ bestSetReps, initialTestReps, forecast }: GoalCardProps): ReactElement => (
  <HeroCard>
    <BestSetGain bestSetReps={bestSetReps} initialTestReps={initialTestReps} />
    <MilestoneTrack bestSetReps={bestSetReps} />
    <Divider />
    <ForecastFigures forecast={forecast} />
  </HeroCard>
)
