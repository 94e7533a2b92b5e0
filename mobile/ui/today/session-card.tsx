import type { ReactElement } from 'react'

import type { Lock } from '@/mobile/domain/plan/lock'
import { getCurrentSet, getTotalReps, type Session } from '@/mobile/domain/session/session'
import { formatCount } from '@/mobile/text/locale-format'
import { describeUnlock, formatLockTitle } from '@/mobile/text/lock-text'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { CelebrationIllustration } from '@/mobile/ui/art/celebration-illustration'
import { describeFit, formatPlanSource, formatPlanTitle, formatSetsTotal } from '@/mobile/ui/components/plan-text'
import { SetChips } from '@/mobile/ui/components/set-chips'
import { useStartSession } from '@/mobile/ui/components/use-start-session'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Card, HighlightCard, IllustrationFrame, InfoBanner, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, LargeHeading, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { describeAccess } from '@/mobile/ui/paywall/product-text'
import { useRootNavigation } from '@/mobile/ui/root/routes'

const ResumeCard = ({ session }: { session: Session }): ReactElement => {
  const navigation = useRootNavigation()
  const setText = `set ${session.currentSetIndex + 1}`
  return (
    <HighlightCard>
      <Stack gap="xs">
        <Overline color="accentText">Under way</Overline>
        <LargeHeading>{formatSessionTitle(session)}</LargeHeading>
      </Stack>
      <Paragraph>
        {session.rest
          ? `You were resting before ${setText}`
          : `You stopped at ${setText}, rep ${getCurrentSet(session).actualReps}`}
        {`, with ${formatCount(getTotalReps(session), 'rep')} saved.`}
      </Paragraph>
      <FilledButton label="Resume" onPress={() => navigation.navigate('Workout', { sessionId: session.id })} />
    </HighlightCard>
  )
}

const PlanCompleteCard = (): ReactElement => (
  <Card>
    <IllustrationFrame maxWidth={260}>
      <CelebrationIllustration />
    </IllustrationFrame>
    <LargeHeading isCentered>Plan complete</LargeHeading>
    <Paragraph isCentered>You did 200 sit-ups in a row.</Paragraph>
  </Card>
)

const LockBanner = ({ lock, now }: { lock: Lock; now: number }): ReactElement => {
  const Banner = lock.status === 'done' ? SuccessBanner : InfoBanner
  return <Banner title={formatLockTitle(lock, now)} message={describeUnlock(lock, now)} />
}

const NextSessionCard = ({ today }: { today: TodayOverview }): ReactElement => {
  const { plan, sets, lock, failureCount } = today
  const { startSession, isStarting } = useStartSession()
  const fitText = describeFit(plan)
  return (
    <>
      {lock && <LockBanner lock={lock} now={today.computedAt} />}
      <Card>
        <Stack gap="xs">
          <SpreadRow>
            <Overline color="accentText">{lock ? 'Next session' : 'Today’s sets'}</Overline>
            {plan.phase === 'training' && <Overline>{formatPlanSource(plan)}</Overline>}
          </SpreadRow>
          <LargeHeading>{formatPlanTitle(plan)}</LargeHeading>
        </Stack>
        <SetChips sets={sets} />
        <SpreadRow>
          <Emphasis>{formatSetsTotal(sets)}</Emphasis>
          <Footnote>About {today.estimatedMinutes} min</Footnote>
        </SpreadRow>
        {fitText && <Footnote>{fitText}</Footnote>}
        {failureCount > 0 && <Footnote>Same day again. Repeating a day is a normal part of the plan.</Footnote>}
        {!lock && <FilledButton label="Start" isBusy={isStarting} onPress={() => startSession('plan')} />}
        {today.access.proStatus !== 'active' && <Footnote isCentered>{describeAccess(today.access)}</Footnote>}
      </Card>
    </>
  )
}

export const SessionCard = ({ today }: { today: TodayOverview }): ReactElement => {
  if (today.activeSession) return <ResumeCard session={today.activeSession} />
  return today.plan.phase === 'complete' ? <PlanCompleteCard /> : <NextSessionCard today={today} />
}
