import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { MilestoneTrack } from '@/mobile/ui/components/progress/milestone-track'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Divider, HeroCard } from '@/mobile/ui/ds/surfaces'

import { ColumnGuide } from './column-guide'
import { DayTimeline } from './day-timeline'
import { RoundHeader } from './round-header'

export const PlanScreen = (): ReactElement => {
  const query = useQuery({ ...useApi().plan.getPlan.queryOptions(), subscribed: useIsFocused() })
  const { bestSetReps, forecast } = useToday()
  return (
    <Page>
      <PageHeader title={t`Plan`} subtitle={t`Your way to 200`} />
      <QueryGate query={query}>
        {({ plan, days }) => (
          <>
            <HeroCard>
              <BestSetGain bestSetReps={bestSetReps} initialTestReps={plan.initialTestReps} />
              <MilestoneTrack bestSetReps={bestSetReps} />
              <Divider />
              <ForecastFigures forecast={forecast} />
            </HeroCard>
            <RoundHeader plan={plan} />
            <DayTimeline plan={plan} days={days} />
            <ColumnGuide />
          </>
        )}
      </QueryGate>
    </Page>
  )
}
