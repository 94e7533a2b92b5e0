import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { COLUMN_COUNT } from '@/mobile/domain/plan/plan'
import { formatColumnRange } from '@/mobile/ui/components/plan-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Footnote } from '@/mobile/ui/ds/typography'

import { DayTimeline } from './day-timeline'
import { PlanOverviewCard } from './plan-overview-card'

const COLUMN_OPTIONS = Array.from({ length: COLUMN_COUNT }, (_, index) => ({
  value: index + 1,
  label: `Column ${index + 1}`,
}))

const PlanContent = ({ plan, passedPositions }: ApiOutputs['plan']['getPlan']): ReactElement => {
  const [column, setColumn] = useState(plan.column)
  return (
    <>
      <PlanOverviewCard plan={plan} />
      <RadioGroup label="Plan column" options={COLUMN_OPTIONS} value={column} onChange={setColumn} />
      <Footnote>
        {column === plan.column ? 'Your column. It' : 'This column'} starts from a test of {formatColumnRange(column)}.
        Take as many tries at each day as you need.
      </Footnote>
      <DayTimeline column={column} plan={plan} passedPositions={passedPositions} />
    </>
  )
}

export const PlanScreen = (): ReactElement => {
  const query = useQuery({ ...useApi().plan.getPlan.queryOptions(), subscribed: useIsFocused() })
  return (
    <Page>
      <PageHeader title="Plan" subtitle="Your way to 200" />
      <QueryGate query={query}>{data => <PlanContent key={data.plan.column} {...data} />}</QueryGate>
    </Page>
  )
}
