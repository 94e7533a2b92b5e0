import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import type { TestKind } from '@/mobile/domain/session/session-kinds'
import { FormIllustration } from '@/mobile/ui/art/form-illustration'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { useStartSession } from '@/mobile/ui/data/use-start-session'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, Divider, HeroCard, IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { TypedResultDialog } from './typed-result-dialog'

const getHeading = (kind: TestKind): { title: string; subtitle: string } =>
  ({
    initialTest: { title: t`Your first test`, subtitle: t`Find your starting point` },
    weekEndTest: { title: t`End-of-week test`, subtitle: t`See how far you’ve come` },
    retest: { title: t`Retake the test`, subtitle: t`Check that your plan fits` },
  })[kind]

type TestBriefingProps = { kind: TestKind; onBack: () => void }

export const TestBriefing = ({ kind, onBack }: TestBriefingProps): ReactElement => {
  const navigation = useRootNavigation()
  const { startSession, isStarting } = useStartSession()
  const [isTyping, setIsTyping] = useState(false)
  const startLabel = useToday().activeSession?.kind === kind && !isStarting ? t`Resume test` : t`Start test`
  return (
    <Page footer={<FilledButton label={startLabel} isBusy={isStarting} onPress={() => startSession(kind)} />}>
      <PageHeader {...getHeading(kind)} onBack={onBack} />
      <HeroCard>
        <IllustrationFrame maxWidth={180}>
          <FormIllustration />
        </IllustrationFrame>
        <RichParagraph
          text={t`Do **as many sit-ups in a row as you can**. Stop when you can’t do another with good form. Any result is fine, even 0.`}
        />
      </HeroCard>
      <Card>
        <DefaultCountModePicker />
      </Card>
      <Card>
        <ActionRow
          label={t`Form and safety`}
          description={t`How to move, and when not to`}
          onPress={() => navigation.navigate('FormGuide')}
        />
        <Divider />
        <ActionRow
          label={t`Type my result`}
          description={t`If you already know your number`}
          onPress={() => setIsTyping(true)}
        />
      </Card>
      {isTyping && <TypedResultDialog kind={kind} onClose={() => setIsTyping(false)} />}
    </Page>
  )
}
