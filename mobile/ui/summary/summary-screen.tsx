import type { ReactElement } from 'react'

import { formatSessionTitle } from '@/mobile/text/session-text'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import type { RootScreenProps } from '@/mobile/ui/root/routes'

import { FittedOutcome } from './fitted-outcome'
import { GainsCard } from './gains-card'
import { HealthOffer, HealthStatus } from './health-status'
import { ResultCard } from './result-card'
import { TestOutcome } from './test-outcome'
import { useSessionReport } from './use-session-report'

export const SummaryScreen = ({ route, navigation }: RootScreenProps<'Summary'>): ReactElement => {
  const query = useSessionReport(route.params.sessionId)
  const showToday = (): void => navigation.popTo('Home', { screen: 'Today' })
  return (
    <Page footer={<FilledButton label="Done" onPress={showToday} />}>
      <PageHeader title="Summary" subtitle={query.data ? formatSessionTitle(query.data.session) : 'Your session'} />
      <QueryGate query={query}>
        {report => {
          const hasReachedGoal = report.badgeCodes.includes('goal200')
          return (
            <>
              {hasReachedGoal && <GainsCard report={report} />}
              <ResultCard session={report.session} />
              <TestOutcome session={report.session} />
              {!hasReachedGoal && <GainsCard report={report} />}
              <FittedOutcome session={report.session} />
              <HealthStatus session={report.session} />
              <HealthOffer session={report.session} />
            </>
          )
        }}
      </QueryGate>
    </Page>
  )
}
