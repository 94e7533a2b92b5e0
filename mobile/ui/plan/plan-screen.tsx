import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'

import { ColumnGuide } from './column-guide'
import { DayTimeline } from './day-timeline'
import { GoalCard } from './goal-card'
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
            <GoalCard
              bestSetReps={bestSetReps}
              initialTestReps={plan.initialTestReps ?? bestSetReps}
              forecast={forecast}
            />
            <RoundHeader plan={plan} />
            <DayTimeline plan={plan} days={days} />
            <ColumnGuide />
          </>
        )}
      </QueryGate>
    </Page>
  )
}
