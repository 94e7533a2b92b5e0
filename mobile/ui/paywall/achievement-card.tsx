import { plural, t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { MilestoneTrack } from '@/mobile/ui/components/progress/milestone-track'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { HeroCard } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'

/** Three free workouts rarely beat the first test, so the card also totals the work done. */
export const AchievementCard = (): ReactElement => {
  const { bestSetReps, plan, forecast } = useToday()
  const metrics = useQuery(useApi().progress.getAchievements.queryOptions()).data?.metrics
  return (
    <HeroCard>
      <View>
        <BestSetGain bestSetReps={bestSetReps} initialTestReps={plan.initialTestReps} />
        <MilestoneTrack bestSetReps={bestSetReps} />
      </View>
      {metrics && metrics.planSessionCount > 0 && (
        <RichParagraph
          text={t`So far: **${plural({ workoutCount: metrics.planSessionCount }, { one: '# workout', other: '# workouts' })}** and **${plural({ reps: metrics.totalReps }, { one: '# rep', other: '# reps' })}**.`}
        />
      )}
      <ForecastFigures forecast={forecast} />
    </HeroCard>
  )
}
