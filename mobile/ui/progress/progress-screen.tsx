import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { LevelCard } from '@/mobile/ui/components/progress/level-card'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'

import { BadgeGrid } from './badge-grid'
import { BestSetCard } from './best-set-card'
import { PeriodSection } from './period-section'
import { usePeriodReport } from './use-period-report'

export const ProgressScreen = (): ReactElement => {
  const query = useQuery({ ...useApi().progress.getAchievements.queryOptions(), subscribed: useIsFocused() })
  const periodState = usePeriodReport()
  return (
    <Page>
      <PageHeader title={t`Progress`} subtitle={t`How far you’ve come`} />
      <QueryGate query={query}>
        {({ bestSets, metrics, level, badges }) => (
          <>
            <BestSetCard bestSets={bestSets} metrics={metrics} />
            <PeriodSection {...periodState} />
            <LevelCard {...level} />
            <BadgeGrid badges={badges} />
          </>
        )}
      </QueryGate>
    </Page>
  )
}
