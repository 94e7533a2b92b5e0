import type { ReactElement } from 'react'

import { COLUMNS, getColumnForTest, GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getBestSetReps, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatColumnRange, getColumnName } from '@/mobile/ui/components/plan-text'
import { useToday } from '@/mobile/ui/data/use-today'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { Card, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Heading, Paragraph } from '@/mobile/ui/ds/typography'
import { OfferCard } from '@/mobile/ui/offers/offer-card'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { NextSets } from './next-sets'

const PlacementCard = ({ column }: { column: number }): ReactElement => (
  <Card>
    <Heading>You start in column {column}</Heading>
    <Paragraph>The plan has three columns, from gentle to hard. Your test result picks yours.</Paragraph>
    <StatisticGrid>
      {COLUMNS.map(candidate => (
        <Statistic
          key={candidate}
          label={`${candidate} ${getColumnName(candidate)}`}
          value={formatColumnRange(candidate)}
          color={candidate === column ? 'accentText' : 'textMuted'}
        />
      ))}
    </StatisticGrid>
  </Card>
)

/** What a test means for the plan. Renders nothing for any other session. */
export const TestOutcome = ({ session }: { session: Session }): ReactElement | null => {
  const navigation = useRootNavigation()
  const { offer, plan } = useToday()
  const { kind } = session
  if (!getKindRules(session).isTest) return null
  const testReps = getBestSetReps(session)
  return (
    <>
      {kind === 'initialTest' && testReps < GOAL_REPS && !plan.isFitted && (
        <PlacementCard column={getColumnForTest(testReps)} />
      )}
      {offer ? (
        <OfferCard key={offer.key} offer={offer} plan={plan} />
      ) : (
        <Card>
          <NextSets />
        </Card>
      )}
      {kind === 'weekEndTest' && (
        <LinkButton label="Test again" onPress={() => navigation.navigate('TestBriefing', { kind })} />
      )}
    </>
  )
}
