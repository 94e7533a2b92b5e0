import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { computeBestSetPlot, prependInitialTest } from '@/mobile/domain/progress/best-set-plot'
import { toLocalDate } from '@/mobile/domain/time/local-date'
import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { useToday } from '@/mobile/ui/data/use-today'
import { Divider, HeroCard } from '@/mobile/ui/ds/surfaces'
import { Footnote } from '@/mobile/ui/ds/typography'

import { BestSetChart } from './best-set-chart'

type BestSetCardProps = Pick<ApiOutputs['progress']['getAchievements'], 'bestSets' | 'metrics'>

export const BestSetCard = ({ bestSets, metrics }: BestSetCardProps): ReactElement => {
  const { plan, forecast, computedAt } = useToday()
  const today = toLocalDate(computedAt)
  const plot = computeBestSetPlot(prependInitialTest(bestSets, plan.initialTestReps), forecast, today)
  return (
    <HeroCard>
      <BestSetGain bestSetReps={metrics.bestSetReps} initialTestReps={plan.initialTestReps} />
      {metrics.bestSetReps === 0 && metrics.totalReps > 0 && (
        <Footnote>{t`Added and imported workouts count for the totals below. Your best set comes from a plan workout, a test or an extra set.`}</Footnote>
      )}
      <BestSetChart plot={plot} today={today} />
      <Divider />
      <ForecastFigures forecast={forecast} />
    </HeroCard>
  )
}
