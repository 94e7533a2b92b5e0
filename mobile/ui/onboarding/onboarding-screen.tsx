import { t } from '@lingui/core/macro'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII } from '@/mobile/theme/tokens'
import { LogoMark } from '@/mobile/ui/art/logo-mark'
import { TestBriefing } from '@/mobile/ui/components/test-briefing/test-briefing'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { useRestoreFlow } from '@/mobile/ui/data/use-restore-flow'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Pager } from '@/mobile/ui/ds/controls'
import { Page, Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { useAnnouncement } from '@/mobile/ui/ds/surfaces'
import { Numeral, stripMarkup } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { IntroCard } from './intro-card'
import { getIntroCards } from './intro-content'

const ExistingDataLinks = (): ReactElement => {
  const navigation = useRootNavigation()
  const { pickBackup } = useRestoreFlow()
  return (
    <SpreadRow style={useStyles().links}>
      <LinkButton keepsCase label={t`Restore a backup`} onPress={pickBackup} />
      <LinkButton keepsCase label={t`Import history`} onPress={() => navigation.navigate('Import')} />
    </SpreadRow>
  )
}

type IntroPageProps = { cardIndex: number; onStepChange: (stepIndex: number) => void }

const IntroPage = ({ cardIndex, onStepChange }: IntroPageProps): ReactElement => {
  const styles = useStyles()
  const cards = getIntroCards()
  const { title, body } = getElementAt(cards, cardIndex)
  useAnnouncement(`${title}. ${stripMarkup(body)}`)
  return (
    <Page
      footer={
        <>
          <FilledButton label={t`Next`} onPress={() => onStepChange(cardIndex + 1)} />
          {cardIndex === 0 ? (
            <ExistingDataLinks />
          ) : (
            <LinkButton keepsCase label={t`Back`} onPress={() => onStepChange(cardIndex - 1)} />
          )}
        </>
      }
    >
      <SpreadRow>
        <Row gap="sm">
          <LogoMark size={32} />
          <Numeral>Upfold</Numeral>
        </Row>
        <Row
          accessible
          role="img"
          aria-label={t`Card ${{ cardNumber: cardIndex + 1 }} of ${{ cardCount: cards.length }}`}
          gap="sm"
        >
          {cards.map((card, index) => (
            <View key={card.title} style={[styles.dot, index === cardIndex && styles.currentDot]} />
          ))}
        </Row>
      </SpreadRow>
      <View role="status" style={styles.cards}>
        <Pager pageIndex={cardIndex} onPageChange={onStepChange}>
          {cards.map(card => (
            <IntroCard key={card.title} {...card} />
          ))}
        </Pager>
      </View>
    </Page>
  )
}

export const OnboardingScreen = (): ReactElement => {
  const cardCount = getIntroCards().length
  const introFlag = useFlag('introSeen')
  const [chosenStepIndex, setChosenStepIndex] = useState<number | null>(null)
  const stepIndex = chosenStepIndex ?? (introFlag.isSet ? cardCount : 0)
  const markIntroSeen = useEffectEvent(() => introFlag.setFlag())
  useEffect(() => {
    if (chosenStepIndex === cardCount) markIntroSeen()
  }, [cardCount, chosenStepIndex])

  return stepIndex === cardCount ? (
    <TestBriefing kind="initialTest" onBack={() => setChosenStepIndex(stepIndex - 1)} />
  ) : (
    <IntroPage cardIndex={stepIndex} onStepChange={setChosenStepIndex} />
  )
}

const useStyles = createStyleHook(palette => ({
  cards: { flexGrow: 1 },
  links: { justifyContent: 'space-around' },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: palette.outline },
  currentDot: { width: 24, borderWidth: 1, borderColor: palette.accentGraphic, backgroundColor: palette.accent },
}))
