import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { canHaveHealthSample } from '@/mobile/domain/health/health-span'
import type { Offer } from '@/mobile/domain/recommendation/offer'
import { getTotalReps, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { canRateEffort, type SummaryQuestion } from '@/mobile/domain/session/summary-question'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { HealthStatus } from '@/mobile/ui/components/health/health-status'
import { OfferCard } from '@/mobile/ui/components/plan/offer-card'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { NextMilestone } from '@/mobile/ui/components/progress/next-milestone'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { ResultCards, SingleSetAwardsCard } from '@/mobile/ui/components/session-report/result-card'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSessionReport, type SessionReport } from '@/mobile/ui/data/use-session-report'
import { useToday } from '@/mobile/ui/data/use-today'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader, Stack } from '@/mobile/ui/ds/layout'
import { Footnote, Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { NextWorkoutCard } from './next-workout-card'
import { EffortQuestion, HealthQuestion, ScheduleQuestion } from './questions'
import { useDueQuestion } from './use-due-question'

/** Any other offer waits on Today, until the trainee has rested. */
const isOfferDue = (offer: Offer, session: Session): boolean =>
  getKindRules(session).isTest || offer.reason.type === 'goalReached'

type SummaryContentProps = { report: SessionReport; offer: Offer | null; question: SummaryQuestion | null }

const SummaryContent = ({ report, offer, question }: SummaryContentProps): ReactElement => {
  const { session, highlights } = report
  const { plan, bestSetReps, forecast } = useToday()
  const { displayName } = useServices().healthStore
  const { isTest, testEffect } = getKindRules(session)
  const showsNextMilestone = forecast.status !== 'goalReached' && (isTest || highlights[0]?.type === 'bestSet')
  // An answered effort question stays, so that the answer can be changed.
  const hasEffortQuestion = question === 'effort' || (session.effort !== null && canRateEffort(session, plan))
  return (
    <>
      <ResultCards report={report}>
        {showsNextMilestone && (
          <Stack gap="sm">
            <View>
              {isTest && getTotalReps(session) < bestSetReps && (
                <Paragraph>{t`Your best set is still ${bestSetReps}.`}</Paragraph>
              )}
              <NextMilestone bestSetReps={bestSetReps} isFirst={testEffect === 'place'} />
            </View>
            {isTest && <ForecastFigures forecast={forecast} />}
          </Stack>
        )}
      </ResultCards>
      {offer && <OfferCard key={offer.key} offer={offer} hasSetChips />}
      <SingleSetAwardsCard report={report} />
      {hasEffortQuestion && <EffortQuestion session={session} />}
      {question === 'schedule' && <ScheduleQuestion />}
      {question === 'health' && <HealthQuestion session={session} />}
      <NextWorkoutCard session={session} hasOffer={offer !== null} />
      <HealthStatus session={session} />
      {question !== 'health' && session.health.state === 'off' && canHaveHealthSample(session) && (
        <Footnote isCentered>{t`${displayName} sync is off. You can turn it on in Settings.`}</Footnote>
      )}
    </>
  )
}

export const SummaryScreen = ({ route, navigation }: RootScreenProps<'Summary'>): ReactElement => {
  const query = useSessionReport(route.params.sessionId)
  const session = query.data?.session
  const { offer } = useToday()
  const question = useDueQuestion(query.data)
  const dueOffer = offer && session && isOfferDue(offer, session) ? offer : null
  const DoneButton = dueOffer ? BorderedButton : FilledButton
  return (
    <Page footer={<DoneButton label={t`Done`} onPress={() => navigation.popTo('Home', { screen: 'Today' })} />}>
      <PageHeader title={t`Summary`} subtitle={session ? formatSessionTitle(session) : t`Your session`} />
      <QueryGate query={query}>
        {report => <SummaryContent report={report} offer={dueOffer} question={question} />}
      </QueryGate>
      {session && getKindRules(session).testEffect === 'adjust' && (
        <LinkButton
          label={t`Test again`}
          onPress={() => navigation.navigate('TestBriefing', { kind: 'weekEndTest' })}
        />
      )}
    </Page>
  )
}
