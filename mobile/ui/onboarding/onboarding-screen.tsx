import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { CountingIllustration } from '@/mobile/ui/art/counting-illustration'
import { GoalIllustration } from '@/mobile/ui/art/goal-illustration'
import { LogoMark } from '@/mobile/ui/art/logo-mark'
import { TrialIllustration } from '@/mobile/ui/art/trial-illustration'
import { useRestoreFlow } from '@/mobile/ui/backup/use-restore-flow'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { EqualColumns, Page, PageHeader, Row } from '@/mobile/ui/ds/layout'
import { IllustrationFrame, useAnnouncement } from '@/mobile/ui/ds/surfaces'
import { Numeral, Paragraph } from '@/mobile/ui/ds/typography'
import { ImportHistoryLink } from '@/mobile/ui/import/import-history-link'
import { TestBriefing } from '@/mobile/ui/test-briefing/test-briefing-screen'

const INTRO_CARDS = [
  {
    Illustration: GoalIllustration,
    title: '200 sit-ups in a row',
    subtitle: 'The goal',
    body: 'Three short sessions a week, a few more reps each time. No gym, no equipment, and you move on at your own pace.',
  },
  {
    Illustration: CountingIllustration,
    title: 'Upfold does the counting',
    subtitle: 'Eyes off the screen',
    body: 'Tap, count out loud, use the camera or hold the phone on your chest. Upfold calls out your sets and times your rests.',
  },
  {
    Illustration: TrialIllustration,
    title: 'Three workouts free',
    subtitle: 'No account needed',
    body: 'Everything is unlocked for your first three workouts. After that, Pro keeps the plan going. Your history and tests stay free.',
  },
]

const CardText = ({ title, subtitle, body }: Record<'title' | 'subtitle' | 'body', string>): ReactElement => {
  useAnnouncement(`${title}. ${body}`)
  return (
    <View role="status" style={useStyles().text}>
      <PageHeader title={title} subtitle={subtitle} />
      <Paragraph>{body}</Paragraph>
    </View>
  )
}

export const OnboardingScreen = (): ReactElement => {
  const styles = useStyles()
  const introFlag = useFlag('introSeen')
  const { pickBackup } = useRestoreFlow()
  const [chosenStepIndex, setStepIndex] = useState<number | null>(null)
  const stepIndex = chosenStepIndex ?? (introFlag.isSet ? INTRO_CARDS.length : 0)
  const dataLinks = (
    <View>
      <LinkButton label="Restore a backup" onPress={pickBackup} />
      <ImportHistoryLink />
    </View>
  )

  const showNextStep = (): void => {
    if (stepIndex === INTRO_CARDS.length - 1) introFlag.setFlag()
    setStepIndex(stepIndex + 1)
  }
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1)

  if (stepIndex === INTRO_CARDS.length) {
    return (
      <TestBriefing kind="initialTest" onBack={showPreviousStep}>
        {dataLinks}
      </TestBriefing>
    )
  }

  const { Illustration, ...cardText } = getElementAt(INTRO_CARDS, stepIndex)
  return (
    <Page
      footer={
        <EqualColumns>
          {stepIndex > 0 && <BorderedButton label="Back" onPress={showPreviousStep} />}
          <FilledButton label="Next" onPress={showNextStep} />
        </EqualColumns>
      }
    >
      <Row gap="sm">
        <LogoMark size={32} />
        <Numeral>Upfold</Numeral>
      </Row>
      <View style={styles.card}>
        <IllustrationFrame maxWidth={420}>
          <Illustration />
        </IllustrationFrame>
        <CardText {...cardText} />
        <View accessible role="img" aria-label={`Card ${stepIndex + 1} of ${INTRO_CARDS.length}`} style={styles.dots}>
          {INTRO_CARDS.map((card, index) => (
            <View key={card.title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
          ))}
        </View>
      </View>
      {dataLinks}
    </Page>
  )
}

const useStyles = createStyleHook(palette => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  text: { gap: SPACING.lg, minHeight: 176 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: palette.outline },
  currentDot: { width: 24, backgroundColor: palette.accentGraphic },
}))
