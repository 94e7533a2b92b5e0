import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Heading, RichParagraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { SitUpDemo } from './sit-up-demo'

const getGuideSections = (): { heading: string; paragraphs: string[] }[] => [
  {
    heading: t`The movement`,
    paragraphs: [
      t`Lie on a mat with your knees bent and your feet flat. Cross your arms over your chest, and **never pull on your neck**.`,
      t`Breathe out and curl up until your chest nears your thighs. Breathe in and lower yourself under control.`,
      t`No full sit-up yet? **Lift your shoulders** off the floor and count that.`,
    ],
  },
  {
    heading: t`Stop if it hurts`,
    paragraphs: [
      t`Tired stomach muscles are normal. Pain in your back, neck or hips is not, so **stop straight away**. If you feel dizzy or have chest pain, stop and get medical help.`,
    ],
  },
  {
    heading: t`Ask a doctor first`,
    paragraphs: [
      t`Check **before you start** if you are pregnant or have recently given birth, have had abdominal surgery or a hernia, or have back or neck problems, osteoporosis, a heart condition or high blood pressure.`,
    ],
  },
]

export const FormGuideScreen = ({ navigation }: RootScreenProps<'FormGuide'>): ReactElement => (
  <Page>
    <PageHeader title={t`Form and safety`} subtitle={t`One good sit-up`} onBack={navigation.goBack} />
    <SitUpDemo />
    {getGuideSections().map(({ heading, paragraphs }) => (
      <Card key={heading}>
        <Heading>{heading}</Heading>
        {paragraphs.map(paragraph => (
          <RichParagraph key={paragraph} text={paragraph} />
        ))}
      </Card>
    ))}
  </Page>
)
