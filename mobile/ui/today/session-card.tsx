import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CelebrationIllustration } from '@/mobile/ui/art/celebration-illustration'
import { AccessNote } from '@/mobile/ui/components/billing/access-note'
import { NextSets } from '@/mobile/ui/components/plan/next-sets'
import { useStartSession } from '@/mobile/ui/data/use-start-session'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Row } from '@/mobile/ui/ds/layout'
import { Card, IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Footnote, LargeHeading, RichParagraph } from '@/mobile/ui/ds/typography'

import { CountModeButton } from './count-mode-button'
import { ResumeCard } from './resume-card'

const PlanCompleteCard = (): ReactElement => (
  <Card>
    <IllustrationFrame maxWidth={220}>
      <CelebrationIllustration />
    </IllustrationFrame>
    <LargeHeading isCentered>{t`Plan complete`}</LargeHeading>
    <RichParagraph isCentered text={t`You did **200 sit-ups in a row**.`} />
  </Card>
)

const StartCard = ({ today }: { today: TodayOverview }): ReactElement => {
  const { startSession, isStarting } = useStartSession()
  // An offer's recommended choice is the screen's one filled button.
  const StartButton = today.offer ? BorderedButton : FilledButton
  return (
    <Card>
      <NextSets isDue />
      {today.plan.failureCount > 0 && !today.offer && (
        <Footnote>{t`Same day again. Repeating a day is a normal part of the plan.`}</Footnote>
      )}
      <Row gap="sm" style={styles.actions}>
        <View style={styles.start}>
          <StartButton label={t`Start`} isBusy={isStarting} onPress={() => startSession('plan')} />
        </View>
        <CountModeButton />
      </Row>
      <AccessNote />
    </Card>
  )
}

export const SessionCard = ({ today }: { today: TodayOverview }): ReactElement => {
  if (today.activeSession) return <ResumeCard session={today.activeSession} />
  return today.plan.phase === 'complete' ? <PlanCompleteCard /> : <StartCard today={today} />
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', justifyContent: 'center' },
  start: { flexGrow: 1, maxWidth: '100%' },
})
