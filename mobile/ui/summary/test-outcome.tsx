import type { ReactElement } from 'react'

import { COLUMN_COUNT, getColumnForTest, GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getBestSetReps, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatColumnRange, formatPlanTitle } from '@/mobile/ui/components/plan-text'
import { SetChips } from '@/mobile/ui/components/set-chips'
import { useToday } from '@/mobile/ui/data/use-today'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { Card, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Heading, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { OfferCard } from '@/mobile/ui/offers/offer-card'
import { useRootNavigation } from '@/mobile/ui/root/routes'

const PlacementCard = ({ column }: { column: number }): ReactElement => (
  <Card>
    <Heading>You start in column {column}</Heading>
    <Paragraph>The plan has three columns, from gentle to hard. Your test result picks yours.</Paragraph>
    <StatisticGrid>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <Statistic
          key={index}
          label={`Column ${index + 1}`}
          value={formatColumnRange(index + 1)}
          color={index + 1 === column ? 'accentText' : 'textMuted'}
        />
      ))}
    </StatisticGrid>
  </Card>
)

/** What a test means for the plan. Renders nothing for any other session. */
export const TestOutcome = ({ session }: { session: Session }): ReactElement | null => {
  const navigation = useRootNavigation()
  const { offer, plan, sets } = useToday()
  const { kind } = session
  if (!getKindRules(session).isTest) return null
  const testReps = getBestSetReps(session)
  return (
    <>
      {kind === 'initialTest' && testReps < GOAL_REPS && <PlacementCard column={getColumnForTest(testReps)} />}
      {offer ? (
        <OfferCard key={offer.key} offer={offer} plan={plan} />
      ) : (
        <Card>
          <Overline color="accentText">
            {plan.phase === 'training' ? `Up next in column ${plan.column}` : 'Up next'}
          </Overline>
          <Heading>{formatPlanTitle(plan)}</Heading>
          <SetChips sets={sets} />
        </Card>
      )}
      {kind === 'weekEndTest' && (
        <LinkButton label="Test again" onPress={() => navigation.navigate('TestBriefing', { kind })} />
      )}
    </>
  )
}
