import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { formatCount } from '@/mobile/text/locale-format'
import { BestSetGain } from '@/mobile/ui/components/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/forecast-figures'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { Divider, HeroCard } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'

/** Three free workouts rarely beat the first test, so the card also totals the work done. */
export const AchievementCard = (): ReactElement => {
  const { bestSetReps, plan, forecast } = useToday()
  const metrics = useQuery(useApi().progress.getAchievements.queryOptions()).data?.metrics
  return (
    <HeroCard>
      <BestSetGain bestSetReps={bestSetReps} initialTestReps={plan.initialTestReps} />
      {metrics && metrics.planSessionCount > 0 && (
        <RichParagraph
          text={`So far: **${formatCount(metrics.planSessionCount, 'workout')}** and **${formatCount(metrics.totalReps, 'rep')}**.`}
        />
      )}
      <Divider />
      <ForecastFigures forecast={forecast} />
    </HeroCard>
  )
}
