import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { EFFORTS, type Effort } from '@/mobile/domain/plan/fitted-sets'
import { hasStoppedAtMinimum, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { describeFit } from '@/mobile/ui/components/plan-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { useToday } from '@/mobile/ui/data/use-today'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Card, Divider } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

import { NextSets } from './next-sets'

const EFFORT_LABELS: Record<Effort, string> = { tooEasy: 'Too easy', right: 'Just right', tooHard: 'Too hard' }
const EFFORT_OPTIONS = EFFORTS.map(value => ({ value, label: EFFORT_LABELS[value] }))

const EffortQuestion = ({ session }: { session: Session }): ReactElement => {
  const { mutate } = useMutation(useApi().plan.rateEffort.mutationOptions())
  return (
    <>
      <Heading>How did that feel?</Heading>
      <RadioGroup
        label="How did that feel?"
        options={EFFORT_OPTIONS}
        value={session.effort}
        onChange={effort => effort && mutate({ sessionId: session.id, effort })}
      />
      <Footnote>This is optional. Your answer adjusts your next sets.</Footnote>
      <Divider />
    </>
  )
}

/** What a completed workout means for fitted sets. Renders nothing for any other session. */
export const FittedOutcome = ({ session }: { session: Session }): ReactElement | null => {
  const { plan } = useToday()
  const isCompletedWorkout = getKindRules(session).isPlanWorkout && session.status === 'completed'
  if (!isCompletedWorkout || session.sizing !== 'fitted' || !plan.isFitted || plan.phase === 'complete') return null
  const fitText = describeFit(plan)
  return (
    <Card>
      {hasStoppedAtMinimum(session) && <EffortQuestion session={session} />}
      <NextSets />
      {fitText && <Footnote>{fitText}</Footnote>}
    </Card>
  )
}
